import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BoundaryRow } from '@/components/boundary/BoundaryRow';
import { CoverageNotice } from '@/components/events/CoverageNotice';
import { SheetSection } from '@/components/eventSheet/SheetSection';
import { useIsInFront, type ContentOverrides } from '@/components/globe/globeContexts';
import { GlobePanel } from '@/components/globe/GlobePanel';
import { PlaceHistorySection } from '@/components/history/PlaceHistorySection';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { getCircleBox } from '@/domain/boundingBox';
import { isInsideCircle, type Coordinates } from '@/domain/geodesy';
import { MIN_MAGNITUDE } from '@/domain/magnitude';
import {
  getRadiusKm,
  RADIUS_CHOICES,
  type RadiusChoice,
  type Site,
} from '@/domain/places/placeActivity';
import { findStrongestEvent, type QuakeEvent } from '@/domain/quakeEvent';
import { usePlaceActivities, useUnlockedEvents } from '@/hooks/places/usePlaceActivities';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetting } from '@/hooks/useSetting';
import { spacing } from '@/theme/tokens';

import { ActivityCard } from './ActivityCard';
import { LastFeltRow } from './LastFeltRow';
import { NearbySection } from './NearbySection';

/** A longer name takes the smaller title. */
const MAX_TITLE_LENGTH = 18;

/** Draws `events` and their circle, and frames the circle. */
function useCircleMap(
  center: Coordinates,
  radiusKm: number,
  events: readonly QuakeEvent[],
): ContentOverrides {
  const label = useFormatters().formatDistance(radiusKm);
  const controller = useAppStore('globe', state => state.controller);
  const isInFront = useIsInFront();
  useEffect(() => {
    controller?.fitBox(getCircleBox({ center, radiusKm }));
  }, [center, controller, radiusKm]);

  // A panel that opened above this one can leave the camera elsewhere.
  const revealCircle = useEffectEvent(() => {
    if (controller && !isInsideCircle(controller.getCameraPose().target, { center, radiusKm })) {
      controller.fitBox(getCircleBox({ center, radiusKm }));
    }
  });
  useEffect(() => {
    if (isInFront) {
      revealCircle();
    }
  }, [isInFront]);

  return useMemo(
    () => ({
      scene: { kind: 'live', events, pulseSinceUtc: null },
      featuredEvent: findStrongestEvent(events),
      outlinedBox: null,
      radiusCircle: { center, radiusKm, label },
    }),
    [center, events, label, radiusKm],
  );
}

interface PlacePanelProps {
  /** Must be memoized. */
  site: Site;
  title: string;
  subtitle: string;
  initialRadiusChoice?: RadiusChoice;
  /** Drawn in addition to the site's events and circle. */
  content?: ContentOverrides;
}

/** The page of a place or of the user's position. `children` are its action buttons. */
export function PlacePanel({
  site,
  title,
  subtitle,
  initialRadiusChoice = 'medium',
  content,
  children,
}: PropsWithChildren<PlacePanelProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDistance, formatMagnitude } = useFormatters();
  const units = useSetting('units');
  const [radiusChoice, setRadiusChoice] = useState(initialRadiusChoice);
  const radiusKm = getRadiusKm(radiusChoice, units);
  const sites = useMemo(() => [site], [site]);
  const { getActivity, coverage } = usePlaceActivities(sites, radiusKm);
  const activity = getActivity(site);
  const unlockedEvents = useUnlockedEvents(activity?.events);
  const mapContent = useCircleMap(site, radiusKm, unlockedEvents);

  return (
    <GlobePanel
      content={{ ...mapContent, ...content }}
      header={
        <SheetHeader>
          <AppText
            role="heading"
            variant={title.length > MAX_TITLE_LENGTH ? 'headline' : 'title'}
            isCompact
          >
            {title}
          </AppText>
          {subtitle !== '' && (
            <AppText color="secondaryText" isCompact>
              {subtitle}
            </AppText>
          )}
        </SheetHeader>
      }
      testID="place-sheet"
    >
      <View style={styles.summary}>
        <RowGroup>
          <LastFeltRow center={site} activity={activity} />
        </RowGroup>
        {children}
      </View>
      <Section
        title={t('filters.summary.period.30d')}
        detail={t('filters.summary.minMagnitude', { from: formatMagnitude(MIN_MAGNITUDE) })}
        footnote={activity?.events.length ? t('places.chart.footnote') : undefined}
      >
        <SegmentedControl
          label={t('places.radius')}
          options={RADIUS_CHOICES.map(value => ({
            value,
            label: formatDistance(getRadiusKm(value, units)),
          }))}
          value={radiusChoice}
          onChange={setRadiusChoice}
        />
        <CoverageNotice coverage={coverage} />
        <ActivityCard activity={activity} />
      </Section>
      <NearbySection
        center={site}
        activity={activity}
        unlockedEvents={unlockedEvents}
        onSeeAllPress={() => navigation.navigate('PlaceEvents', { site, title, radiusKm })}
      />
      <PlaceHistorySection center={site} />
      <SheetSection title={t('places.nearestBoundary')}>
        <BoundaryRow target={site} />
      </SheetSection>
    </GlobePanel>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, marginBottom: spacing.sm },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { estimateShaking, type Shaking } from '@/domain/event/shaking';
import { getBearingDegrees, getCompassPoint, getDistanceKm } from '@/domain/geodesy';
import type { Report } from '@/domain/quakeEvent';
import type { SavedLocation } from '@/domain/savedLocation';
import { useFormatters } from '@/hooks/useFormatters';
import { formatShaking, formatShakingWithBasis } from '@/i18n/eventFormat';

import { SafetyRow } from './SafetyRow';

interface LocalEffectsProps {
  report: Report;
  userShaking: Shaking | null;
  nearbyLocations: readonly SavedLocation[];
}

/** What the event means at the position of the user and at the saved locations near it. */
export function LocalEffects({
  report,
  userShaking,
  nearbyLocations,
}: LocalEffectsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const sites = nearbyLocations.map(location => ({
    location,
    shaking: estimateShaking(report, location),
  }));
  const hasEstimate = userShaking !== null || sites.some(site => site.shaking !== null);

  return (
    <Section footnote={hasEstimate ? t('shaking.footnote') : undefined}>
      <RowGroup>
        {userShaking && (
          <Row
            icon="activity"
            title={t('shaking.atUser', { shaking: formatShaking(userShaking) })}
            subtitle={t(`shaking.basis.${userShaking.basis}`)}
          />
        )}
        {sites.map(({ location, shaking }) => (
          <Row
            key={location.id}
            icon="map-pin"
            title={t('event.distance.fromLocation', {
              distance: formatDistance(getDistanceKm(location, report)),
              direction: getCompassPoint(getBearingDegrees(location, report)),
              name: location.name,
            })}
            subtitle={shaking ? formatShakingWithBasis(shaking) : undefined}
          />
        ))}
        <SafetyRow />
      </RowGroup>
    </Section>
  );
}

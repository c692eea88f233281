import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PanelCard } from '@/components/globe/PanelCard';
import { PanelSummary } from '@/components/globe/PanelSummary';
import { useOpenTrends } from '@/components/trends/useOpenTrends';
import { Button } from '@/components/ui/Button';
import { useFilteredEvents } from '@/hooks/filters/useFilteredEvents';
import { useFilterSummary } from '@/hooks/filters/useFilterSummary';
import { useResultState } from '@/hooks/filters/useResultState';
import { useStrongestEvent } from '@/hooks/globe/useStrongestEvent';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenEvent } from '@/hooks/useOpenEvent';
import { useProAccess } from '@/hooks/useProAccess';
import { spacing } from '@/theme/tokens';

import { EventTile, SkeletonTile } from './HomeTile';
import { NearYouTile } from './NearYouTile';

function StrongestTile({ isLoading = false }: { isLoading?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { formatPlaceArea } = useFormatters();
  const openEvent = useOpenEvent();
  const event = useStrongestEvent();
  const tileProps = { title: t('globe.strongest'), testID: 'strongest' };
  if (!event) {
    return isLoading ? <SkeletonTile aria-label={t('list.loading')} {...tileProps} /> : null;
  }
  return (
    <EventTile
      event={event}
      detail={formatPlaceArea(event)}
      onPress={() => openEvent(event.id)}
      {...tileProps}
    />
  );
}

const HomeTiles = memo(({ isLoading }: { isLoading?: boolean }): ReactElement => (
  <View style={styles.tiles}>
    <NearYouTile />
    <StrongestTile isLoading={isLoading} />
  </View>
));

const EventCount = memo(({ isKnown }: { isKnown: boolean }): ReactElement => {
  const { t } = useTranslation();
  const { isPro } = useProAccess();
  const openTrends = useOpenTrends();
  const eventCount = useFilteredEvents().length;
  const filterSummary = useFilterSummary();
  return (
    <View style={styles.summary}>
      <PanelSummary
        eventCount={isKnown ? eventCount : null}
        detail={filterSummary}
        action={{ label: t('trends.title'), isLocked: !isPro, onPress: openTrends }}
      />
    </View>
  );
});

/**
 * The count, why it is zero or unknown, and the two tiles. It renders again for each older day that
 * loads, so its parts are memoized.
 */
export const HomeSummary = memo((): ReactElement => {
  const { isCountKnown, isLoading, notice } = useResultState();
  return (
    <View>
      <EventCount isKnown={isCountKnown} />
      <View style={styles.cards}>
        {notice && (
          <PanelCard
            title={notice.title}
            detail={notice.message}
            trailing={<Button variant="filled" {...notice.action} />}
          />
        )}
        <HomeTiles isLoading={isLoading} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  summary: { marginTop: -spacing.xxs, paddingHorizontal: spacing.sm + spacing.xxs },
  cards: { gap: spacing.xs },
  tiles: { flexDirection: 'row', gap: spacing.xs },
});

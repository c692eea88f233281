import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenTrends } from '@/components/trends/useOpenTrends';
import { Button } from '@/components/ui/Button';
import { sortEvents, type SortOrder } from '@/domain/list/sortEvents';
import { useFilterCoverage } from '@/hooks/filters/useFilterCoverage';
import { useFilteredEvents } from '@/hooks/filters/useFilteredEvents';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useProAccess } from '@/hooks/useProAccess';
import { useUserPosition } from '@/hooks/useUserPosition';
import { spacing } from '@/theme/tokens';

/** Trends, and the export of the List in its present order. */
export function ListTools({ sortOrder }: { sortOrder: SortOrder }): ReactElement {
  const { t } = useTranslation();
  const { isPro } = useProAccess();
  const events = useFilteredEvents();
  const coverage = useFilterCoverage();
  const userPosition = useUserPosition();
  const openTrends = useOpenTrends();
  const { isExporting, exportEvents } = useCsvExport('earthquakes');
  return (
    <View style={styles.tools}>
      <Button
        icon="bar-chart-2"
        label={t('trends.title')}
        isLocked={!isPro}
        onPress={openTrends}
        style={styles.button}
      />
      <Button
        icon="download"
        label={t('trends.export.action')}
        isLocked={!isPro}
        isLoading={isExporting}
        isDisabled={events.length === 0 || coverage.status === 'loading'}
        onPress={() => exportEvents(sortEvents(events, sortOrder, userPosition))}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

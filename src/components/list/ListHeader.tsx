import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeCatalogStatus } from '@/components/events/describeCatalogStatus';
import { FilterLoadStatus } from '@/components/filters/FilterLoadStatus';
import { RegionFilterChip } from '@/components/filters/RegionFilterChip';
import { Banner } from '@/components/ui/Banner';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SORT_ORDERS, type SortOrder } from '@/domain/list/sortEvents';
import { useFilterCoverage } from '@/hooks/filters/useFilterCoverage';
import { useFilteredEvents } from '@/hooks/filters/useFilteredEvents';
import { useFilterSummary } from '@/hooks/filters/useFilterSummary';
import { useResultState } from '@/hooks/filters/useResultState';
import { useCatalogStatus } from '@/hooks/useCatalogStatus';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

import { ListTools } from './ListTools';

interface ListHeaderProps {
  sortOrder: SortOrder;
  onSortOrderChange: (sortOrder: SortOrder) => void;
}

export function ListHeader({ sortOrder, onSortOrderChange }: ListHeaderProps): ReactElement {
  const { t } = useTranslation();
  const count = useFilteredEvents().length;
  const filterSummary = useFilterSummary();
  const status = useCatalogStatus();
  const { isCountKnown, isLoading } = useResultState();
  const { missingSources } = useFilterCoverage();
  // FilterLoadStatus names a failed agency once its reports are missing from the period.
  const hasStatusBanner =
    status.kind === 'offline' ||
    (status.kind === 'partial' && !missingSources.includes(status.failedSource));
  const startsWithDayHeader = sortOrder === 'newest' && count > 0;
  return (
    <View style={[styles.header, !startsWithDayHeader && styles.spaced]}>
      <ScreenTitle
        title={t('list.title')}
        subtitle={joinDetails(isCountKnown && t('list.count', { count }), filterSummary)}
      />
      <ListTools sortOrder={sortOrder} />
      <RegionFilterChip />
      {hasStatusBanner && <Banner {...describeCatalogStatus(status, t)} />}
      <FilterLoadStatus />
      {(count > 0 || isLoading) && (
        <SegmentedControl
          label={t('list.sortLabel')}
          options={SORT_ORDERS.map(value => ({ value, label: t(`list.sort.${value}`) }))}
          value={sortOrder}
          onChange={onSortOrderChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  spaced: { paddingBottom: spacing.md },
});

import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DepthSection } from '@/components/filters/DepthSection';
import { FilterLoadStatus } from '@/components/filters/FilterLoadStatus';
import { MagnitudeSection } from '@/components/filters/MagnitudeSection';
import { PeriodSection } from '@/components/filters/PeriodSection';
import { PresetChips } from '@/components/filters/PresetChips';
import { RegionFilterRow } from '@/components/filters/RegionFilterRow';
import { SourceSection } from '@/components/filters/SourceSection';
import { Caption } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { LockIcon } from '@/components/ui/LockIcon';
import { Sheet } from '@/components/ui/Sheet';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { isDefaultFilter, type FilterCriteria } from '@/domain/filters/filter';
import { countEventsInRange } from '@/domain/filters/magnitudeHistogram';
import { useActiveFilter } from '@/hooks/filters/useActiveFilter';
import { useFilterChange } from '@/hooks/filters/useFilterChange';
import { useFilterResultWith } from '@/hooks/filters/useFilteredEvents';
import { useResultState } from '@/hooks/filters/useResultState';
import { useAppStore } from '@/hooks/useAppContext';
import { useProAccess } from '@/hooks/useProAccess';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

/** Each choice applies at once; the main button only closes the sheet. */
export function FiltersScreen({ navigation }: ScreenProps<'Filters'>): ReactElement {
  const { t } = useTranslation();
  const { isPro } = useProAccess();
  const changeFilter = useFilterChange();
  const resetFilter = useAppStore('filter', state => state.resetFilter);
  const { isCountKnown } = useResultState();

  // A slider's values while it is dragged. The globe and the stored filter follow on release.
  const [draggedValues, setDraggedValues] = useState<Partial<FilterCriteria>>({});
  const criteria = { ...useActiveFilter(), ...draggedValues };
  const { depthMinKm, depthMaxKm } = criteria;
  const depthRange = useMemo(() => ({ depthMinKm, depthMaxKm }), [depthMinKm, depthMaxKm]);
  const { bins } = useFilterResultWith(depthRange);

  function handleCommit(changes: Partial<FilterCriteria>): void {
    setDraggedValues({});
    changeFilter(changes);
  }

  const resetButton = (
    <Button
      variant="text"
      label={t('common.reset')}
      isDisabled={isDefaultFilter(criteria)}
      onPress={resetFilter}
    />
  );
  const footer = (
    <>
      <FilterLoadStatus />
      {!isPro && (
        <View style={styles.note}>
          <LockIcon />
          <Caption isCompact>{t('filters.lockedNote')}</Caption>
        </View>
      )}
      {isCountKnown && (
        <Button
          variant="filled"
          label={t('filters.show', { count: countEventsInRange(bins, criteria) })}
          onPress={navigation.goBack}
        />
      )}
    </>
  );

  return (
    <Sheet
      header={<SheetHeader title={t('filters.title')} actions={resetButton} />}
      footer={footer}
      testID="filters-sheet"
    >
      <PresetChips />
      <MagnitudeSection
        bins={bins}
        range={criteria}
        onChange={setDraggedValues}
        onCommit={handleCommit}
      />
      <PeriodSection />
      <SourceSection />
      <DepthSection range={criteria} onChange={setDraggedValues} onCommit={handleCommit} />
      <RegionFilterRow />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
});

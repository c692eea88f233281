import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ModalSheet } from '@/components/ui/ModalSheet';
import { findRegion, loadRegionIndex } from '@/data/regions';
import type { Region } from '@/domain/geography/region';
import { MAX_QUERY_LENGTH } from '@/domain/search/queryMatching';
import { searchRegions, type RegionMatch } from '@/domain/search/regionIndex';
import { useSearchListProps } from '@/hooks/search/useSearchListProps';
import { useTownIndex } from '@/hooks/search/useTownIndex';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { CorrectionNote, NoSearchResults } from '../search/SearchNotices';
import { RadioRow } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { SearchField } from '../ui/SearchField';
import { formatRegionContext } from './formatRegionContext';
import { RegionIcon } from './RegionIcon';

interface RegionListProps {
  selectedRegionId: string | null;
  onSelect: (region: Region) => void;
  /** Adds a "Worldwide" row. */
  onClear?: () => void;
}

function RegionList({ selectedRegionId, onSelect, onClear }: RegionListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const formatters = useFormatters();
  const regionIndex = loadRegionIndex(formatters.locale.language);
  const { townIndex } = useTownIndex();
  const { matches, correction } = useMemo(
    () =>
      deferredQuery === ''
        ? { matches: regionIndex.entries, correction: null }
        : searchRegions(regionIndex, townIndex, deferredQuery),
    [regionIndex, townIndex, deferredQuery],
  );
  const listProps = useSearchListProps<RegionMatch>(deferredQuery);
  const selectedRegion = findRegion(selectedRegionId);

  function renderRow(match: RegionMatch): ReactElement {
    const { region } = match;
    return (
      <RadioRow
        title={formatters.formatRegionName(region)}
        leading={<RegionIcon region={region} />}
        subtitle={formatRegionContext(match, formatters)}
        isSelected={region.id === selectedRegionId}
        onPress={() => onSelect(region)}
      />
    );
  }

  const hasPinnedRows = deferredQuery === '' && Boolean(onClear ?? selectedRegion);
  const header = (
    <View style={(hasPinnedRows || correction !== null) && styles.header}>
      {correction && <CorrectionNote correction={correction} />}
      {hasPinnedRows && (
        <RowGroup>
          {onClear && (
            <RadioRow
              title={t('search.regionPicker.worldwide')}
              leading={<RegionIcon />}
              isSelected={!selectedRegion}
              onPress={onClear}
            />
          )}
          {selectedRegion && renderRow({ region: selectedRegion })}
        </RowGroup>
      )}
    </View>
  );

  return (
    <>
      <View style={styles.field}>
        <SearchField
          label={t('search.regionPicker.field')}
          value={query}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        {...listProps}
        data={matches}
        keyExtractor={match => match.region.id}
        renderItem={({ item, index }) => (
          <RowGroup isStart={index === 0} isEnd={item === matches?.at(-1)}>
            {renderRow(item)}
          </RowGroup>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoSearchResults query={deferredQuery} onClear={() => setQuery('')} />}
      />
    </>
  );
}

interface RegionPickerProps extends RegionListProps {
  isVisible: boolean;
  /** Also called after `onSelect` and `onClear`. */
  onClose: () => void;
}

/** A modal sheet with every bundled region and a search field. */
export function RegionPicker({
  isVisible,
  selectedRegionId,
  onSelect,
  onClear,
  onClose,
}: RegionPickerProps): ReactElement {
  const { t } = useTranslation();

  function handleSelect(region: Region): void {
    onSelect(region);
    onClose();
  }

  function handleClear(): void {
    onClear?.();
    onClose();
  }

  return (
    <ModalSheet
      title={t('search.regionPicker.title')}
      isVisible={isVisible}
      isFullHeight
      onClose={onClose}
    >
      <RegionList
        selectedRegionId={selectedRegionId}
        onSelect={handleSelect}
        onClear={onClear && handleClear}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: { paddingBottom: spacing.md },
});

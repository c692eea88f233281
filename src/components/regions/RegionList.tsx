import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NoSearchResults } from '@/components/search/NoSearchResults';
import { RadioRow } from '@/components/ui/RadioRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { findRegion, loadRegionIndex } from '@/data/regions';
import type { Region } from '@/domain/mapFeatures';
import { MAX_QUERY_LENGTH } from '@/domain/search/queryMatching';
import { searchRegions, type RegionMatch } from '@/domain/search/regionIndex';
import { useSearchListProps } from '@/hooks/search/useSearchListProps';
import { formatRegionContext } from '@/i18n/filterFormat';
import { spacing } from '@/theme/tokens';

import { RegionIcon } from './RegionIcon';

export interface RegionListProps {
  selectedRegionId: string | null;
  onSelect: (region: Region) => void;
  /** Adds a "Worldwide" row. */
  onClear?: () => void;
}

export function RegionList({ selectedRegionId, onSelect, onClear }: RegionListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => searchRegions(loadRegionIndex(), deferredQuery), [deferredQuery]);
  const listProps = useSearchListProps<RegionMatch>(deferredQuery);
  const selectedRegion = findRegion(selectedRegionId);

  function renderRow({ region, cityName }: RegionMatch): ReactElement {
    return (
      <RadioRow
        title={region.name}
        leading={<RegionIcon region={region} />}
        subtitle={formatRegionContext(region, cityName) ?? undefined}
        isSelected={region.id === selectedRegionId}
        onPress={() => onSelect(region)}
      />
    );
  }

  const hasPinnedRows = deferredQuery === '' && Boolean(onClear ?? selectedRegion);
  const header = (
    <View style={styles.header}>
      <Section footnote={matches.length > 0 ? t('search.regionExtent') : undefined}>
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
            {selectedRegion && renderRow({ region: selectedRegion, cityName: null })}
          </RowGroup>
        )}
      </Section>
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
          <RowGroup isStart={index === 0} isEnd={index === matches.length - 1}>
            {renderRow(item)}
          </RowGroup>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<NoSearchResults query={deferredQuery} onClear={() => setQuery('')} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  header: { paddingBottom: spacing.md },
});

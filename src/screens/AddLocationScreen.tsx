import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { CityRow } from '@/components/savedLocations/CityRow';
import { NoSearchResults } from '@/components/search/NoSearchResults';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { StateMessage } from '@/components/ui/StateMessage';
import type { City } from '@/domain/mapFeatures';
import { MAX_QUERY_LENGTH } from '@/domain/search/queryMatching';
import { useCitySearch } from '@/hooks/search/useCitySearch';
import { useSearchListProps } from '@/hooks/search/useSearchListProps';
import { useTheme } from '@/theme/ThemeContext';

export function AddLocationScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const cities = useCitySearch(query);
  const listProps = useSearchListProps<City>(query);

  function renderEmptyState(): ReactElement {
    if (query === '') {
      return (
        <StateMessage
          icon="map-pin"
          title={t('savedLocations.searchPrompt.title')}
          message={t('savedLocations.searchPrompt.message')}
        />
      );
    }
    return cities ? (
      <NoSearchResults query={query} onClear={() => setText('')} />
    ) : (
      <ActivityIndicator aria-label={t('common.loading')} color={colors.secondaryText} />
    );
  }

  return (
    <Screen
      barContent={
        <SearchField
          autoFocus
          label={t('savedLocations.searchLabel')}
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
      }
    >
      <FlashList
        {...listProps}
        data={cities}
        keyExtractor={city => String(city.id)}
        renderItem={({ item, index }) => (
          <RowGroup isStart={index === 0} isEnd={item === cities?.at(-1)}>
            <CityRow city={item} />
          </RowGroup>
        )}
        ListEmptyComponent={renderEmptyState()}
      />
    </Screen>
  );
}

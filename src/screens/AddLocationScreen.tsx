import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AddCoordinatesRow, AddTownRow } from '@/components/savedLocations/AddLocationRows';
import {
  CoordinatesOutOfRange,
  CorrectionNote,
  NoSearchResults,
  TownLoadFailure,
} from '@/components/search/SearchNotices';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SearchField } from '@/components/ui/SearchField';
import { StateMessage } from '@/components/ui/StateMessage';
import { parseCoordinates } from '@/domain/search/parseCoordinates';
import { MAX_QUERY_LENGTH } from '@/domain/search/queryMatching';
import { searchTowns } from '@/domain/search/searchAsTyped';
import { useTownIndex } from '@/hooks/search/useTownIndex';
import { useTheme } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

interface LocationResultsProps {
  query: string;
  onClear: () => void;
}

const LocationResults = memo(({ query, onClear }: LocationResultsProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { townIndex, hasFailed, retryLoad } = useTownIndex();
  const outcome = useMemo(() => townIndex && searchTowns(townIndex, query), [townIndex, query]);
  const coordinates = parseCoordinates(query);

  if (coordinates === 'outOfRange') {
    return <CoordinatesOutOfRange />;
  }
  if (coordinates) {
    return (
      <RowGroup>
        <AddCoordinatesRow coordinates={coordinates} />
      </RowGroup>
    );
  }
  if (hasFailed) {
    return <TownLoadFailure onRetry={retryLoad} />;
  }
  if (query === '') {
    return (
      <StateMessage
        icon="map-pin"
        title={t('savedLocations.searchPrompt.title')}
        message={t('savedLocations.searchPrompt.message')}
      />
    );
  }
  if (!outcome) {
    return <ActivityIndicator aria-label={t('common.loading')} color={colors.secondaryText} />;
  }
  const { matches, correction } = outcome;
  if (!matches) {
    return <NoSearchResults query={query} onClear={onClear} />;
  }
  return (
    <>
      {correction && <CorrectionNote correction={correction} />}
      <RowGroup>
        {matches.map(({ town }) => (
          <AddTownRow key={town.id} town={town} query={correction ?? query} />
        ))}
      </RowGroup>
    </>
  );
});

export function AddLocationScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());
  const clearText = useCallback(() => setText(''), []);
  return (
    <ScrollScreen
      title={t('savedLocations.add')}
      scrollViewProps={{ keyboardDismissMode: 'on-drag' }}
    >
      <View style={styles.content}>
        <SearchField
          autoFocus
          label={t('savedLocations.searchLabel')}
          placeholder={t('savedLocations.searchPlaceholder')}
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={setText}
        />
        <LocationResults query={query} onClear={clearText} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, marginTop: -spacing.md },
});

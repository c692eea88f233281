import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/ui/StateMessage';

interface NoSearchResultsProps {
  query: string;
  onClear: () => void;
}

export function NoSearchResults({ query, onClear }: NoSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="search"
      title={t('search.noResults.title', { query: query.trim() })}
      message={t('search.noResults.message')}
      action={{ label: t('search.noResults.action'), onPress: onClear }}
    />
  );
}

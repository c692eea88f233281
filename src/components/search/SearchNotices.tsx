import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface NoSearchResultsProps {
  query: string;
  message?: string;
  onClear: () => void;
}

export function NoSearchResults({ query, message, onClear }: NoSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="search"
      title={t('search.noResults.title', { query: query.trim() })}
      message={message ?? t('search.noResults.message')}
      action={{ label: t('search.noResults.action'), onPress: onClear }}
    />
  );
}

export function CorrectionNote({ correction }: { correction: string }): ReactElement {
  const { t } = useTranslation();
  const message = t('search.correction', { correction });
  useAnnouncement(message);
  return <AppText color="secondaryText">{message}</AppText>;
}

export function CoordinatesOutOfRange(): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="crosshair"
      title={t('search.outOfRange.title')}
      message={t('search.outOfRange.message')}
    />
  );
}

export function TownLoadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon="alert-circle"
      title={t('search.townsFailed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

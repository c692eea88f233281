import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SECOND_MS } from '@/domain/time';
import { useAppStore } from '@/hooks/useAppContext';

import { ToastBar } from './ToastBar';

const TOAST_DURATION_MS = 7 * SECOND_MS;

/** Shows the current toast, or else a storage issue, which stays until it is dismissed or ends. */
export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const { toast, dismissToast } = useAppStore('toast', state => state);
  const { issues, dismissIssue, records } = useAppStore('storage', state => state);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutId = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, dismissToast]);

  if (toast) {
    return <ToastBar {...toast} onDismiss={dismissToast} />;
  }
  const issue = issues.at(0);
  if (!issue) {
    return null;
  }
  const retryAction = { label: t('common.retry'), onPress: () => records.flushPendingWrites() };
  return (
    <ToastBar
      message={t(`app.storageIssue.${issue}`)}
      action={issue === 'writeFailed' ? retryAction : undefined}
      onDismiss={() => dismissIssue(issue)}
    />
  );
}

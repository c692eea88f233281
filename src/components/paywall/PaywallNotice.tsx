import { useLayoutEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';

const NOTICE_ICONS = {
  unreachable: 'cloud-off',
  pending: 'clock',
  canceled: 'x-circle',
  refused: 'alert-circle',
  nothingToRestore: 'info',
  expired: 'calendar',
  unverified: 'pause-circle',
} as const;

export type NoticeKind = keyof typeof NOTICE_ICONS;

export function PaywallNotice({ kind }: { kind: NoticeKind }): ReactElement {
  const { t } = useTranslation();
  const title = t(`paywall.notice.${kind}.title`);
  const dismissToast = useAppStore('toast', state => state.dismissToast);
  useAnnouncement(title);
  // The toast about the end of Pro would repeat this notice.
  useLayoutEffect(() => dismissToast(), [dismissToast, kind]);

  return (
    <Banner icon={NOTICE_ICONS[kind]} title={title} message={t(`paywall.notice.${kind}.message`)} />
  );
}

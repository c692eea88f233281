import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { StateMessage } from '@/components/ui/StateMessage';
import { MIN_MAGNITUDE } from '@/domain/magnitude';
import type { MissingReason } from '@/hooks/event/useEventLookup';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';

const REASON_ICONS: Record<MissingReason, IconName> = {
  withdrawn: 'slash',
  notFound: 'search',
  unreachable: 'wifi-off',
};

interface MissingEventProps {
  reason: MissingReason;
  onRetry: () => void;
}

export function MissingEvent({ reason, onRetry }: MissingEventProps): ReactElement {
  const { t } = useTranslation();
  const { formatMagnitude } = useFormatters();
  const navigation = useNavigation();
  const title = t(`event.missing.${reason}.title`);
  useAnnouncement(title);

  return (
    <StateMessage
      icon={REASON_ICONS[reason]}
      title={title}
      message={t(`event.missing.${reason}.message`, { magnitude: formatMagnitude(MIN_MAGNITUDE) })}
      action={
        reason === 'unreachable'
          ? { label: t('common.retry'), onPress: onRetry }
          : { label: t('common.back'), onPress: navigation.goBack }
      }
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import type { ResolvedRule } from '@/domain/alerts/ruleStatus';
import { useAppStore, useStores } from '@/hooks/useAppContext';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';

/** One banner for each reason why an alert would not arrive. */
export function AlertBanners({
  resolvedRules,
}: {
  resolvedRules: readonly ResolvedRule[];
}): ReactElement {
  const { t } = useTranslation();
  const settingsAction = useSystemSettingsAction();
  const { requestPermission, checkAlerts } = useStores().alerts.getState();
  const requestLocation = useLocationRequest();
  const permission = useAppStore('alerts', state => state.permission);
  const blockedChannels = useAppStore('alerts', state => state.blockedChannels);
  const isBackgroundAllowed = useAppStore('alerts', state => state.isBackgroundAllowed);
  const hasCheckFailed = useAppStore('alerts', state => state.hasCheckFailed);

  const isLocationMissing = resolvedRules.some(
    ({ rule, status }) => status === 'paused' && rule.areaType === 'nearMe',
  );

  return (
    <>
      {permission === 'denied' && (
        <Banner
          icon="bell-off"
          title={t('alerts.banner.denied.title')}
          message={t('alerts.banner.denied.message')}
          action={settingsAction}
        />
      )}
      {permission === 'undetermined' && resolvedRules.length > 0 && (
        <Banner
          icon="bell"
          title={t('alerts.banner.undetermined.title')}
          message={t('alerts.banner.undetermined.message')}
          action={{ label: t('alerts.banner.undetermined.action'), onPress: requestPermission }}
        />
      )}
      {permission === 'granted' && blockedChannels.length > 0 && (
        <Banner
          icon="bell-off"
          title={t('alerts.banner.blockedChannels.title')}
          message={t('alerts.banner.blockedChannels.message', {
            channels: blockedChannels
              .map(channel => t(`notifications.channels.${channel}`))
              .join(', '),
          })}
          action={settingsAction}
        />
      )}
      {!isBackgroundAllowed && (
        <Banner
          icon="refresh-cw"
          title={t('alerts.banner.background.title')}
          message={t('alerts.banner.background.message')}
          action={settingsAction}
        />
      )}
      {isLocationMissing && (
        <Banner
          icon="navigation"
          title={t('alerts.banner.location.title')}
          message={t('alerts.banner.location.message')}
          action={{ label: t('alerts.banner.location.action'), onPress: requestLocation }}
        />
      )}
      {hasCheckFailed && (
        <Banner
          icon="alert-circle"
          title={t('alerts.banner.failure.title')}
          message={t('alerts.banner.failure.message')}
          action={{ label: t('common.retry'), onPress: checkAlerts }}
        />
      )}
    </>
  );
}

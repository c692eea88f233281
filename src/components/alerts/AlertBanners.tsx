import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import type { AlertIssueKind } from '@/domain/alerts/alertIssues';
import { useAppStore, useStores } from '@/hooks/useAppContext';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';
import { formatIssue } from '@/i18n/alertFormat';

type BannerProps = ComponentProps<typeof Banner>;

/** One banner for each reason why an alert would not arrive. */
export function AlertBanners(): ReactElement {
  const { t } = useTranslation();
  const settingsAction = useSystemSettingsAction();
  const requestLocation = useLocationRequest();
  const { refreshCatalog } = useStores().catalog.getState();
  const { rules, issues, permission, blockedChannels, hasNotifierFailed, ...commands } =
    useAppStore('alerts', state => state);

  // A rule's own row explains why it is locked or has no area.
  const bannersByKind: Partial<Record<AlertIssueKind, Partial<BannerProps>>> = {
    rulesUnreadable: {},
    checksFailing: {
      icon: 'cloud-off',
      action: { label: t('common.retry'), onPress: refreshCatalog },
    },
    locationMissing: {
      icon: 'navigation',
      action: { label: t('alerts.banner.useLocation'), onPress: requestLocation },
    },
    backgroundBlocked: {
      ...t(`alerts.banner.background.${Platform.OS === 'ios' ? 'ios' : 'android'}`, {
        returnObjects: true,
      }),
      icon: 'refresh-cw',
      action: settingsAction,
    },
  };

  return (
    <>
      {permission === 'denied' && (
        <Banner
          icon="bell-off"
          {...t('alerts.issue.notificationsOff', { returnObjects: true })}
          action={settingsAction}
        />
      )}
      {issues
        .filter(({ kind }) => kind in bannersByKind)
        .map(issue => (
          <Banner
            key={issue.kind}
            icon="alert-circle"
            {...formatIssue(issue)}
            {...bannersByKind[issue.kind]}
          />
        ))}
      {permission === 'undetermined' && rules.length > 0 && (
        <Banner
          icon="bell"
          title={t('alerts.banner.undetermined.title')}
          message={t('alerts.banner.undetermined.message')}
          action={{
            label: t('alerts.banner.undetermined.action'),
            onPress: commands.requestPermission,
          }}
        />
      )}
      {permission === 'granted' &&
        blockedChannels.map(channel => (
          <Banner
            key={channel}
            icon="bell-off"
            title={t('alerts.banner.blockedChannel.title', {
              channel: t(`notifications.channels.${channel}`),
            })}
            message={t('alerts.banner.blockedChannel.message')}
            action={settingsAction}
          />
        ))}
      {hasNotifierFailed && (
        <Banner
          icon="alert-circle"
          title={t('alerts.banner.failure.title')}
          message={t('alerts.banner.failure.message')}
          action={{ label: t('common.retry'), onPress: commands.checkAlerts }}
        />
      )}
    </>
  );
}

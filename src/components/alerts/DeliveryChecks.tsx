import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';

export function DeliveryChecks(): ReactElement {
  const { t } = useTranslation();
  const settingsAction = useSystemSettingsAction();
  const { formatDeviceTime } = useFormatters();
  const { backgroundSuccessUtc, firstFailureUtc } = useAppStore(
    'alerts',
    state => state.checkStatus,
  );
  const sendTestNotification = useAppStore('alerts', state => state.sendTestNotification);
  const showToast = useAppStore('toast', state => state.showToast);

  async function handleTestPress(): Promise<void> {
    const result = await sendTestNotification();
    showToast({
      message: t(`alerts.delivery.testResult.${result}`),
      action: result === 'blocked' ? settingsAction : undefined,
    });
  }

  return (
    <Section title={t('alerts.delivery.title')}>
      <RowGroup>
        <Row
          icon="send"
          title={t('alerts.delivery.sendTest')}
          trailing={null}
          onPress={handleTestPress}
        />
        <Row
          icon={firstFailureUtc === null ? 'refresh-cw' : 'alert-circle'}
          title={t('alerts.delivery.backgroundCheck')}
          subtitle={
            firstFailureUtc === null
              ? undefined
              : t('alerts.delivery.failingSince', {
                  time: formatDeviceTime(firstFailureUtc, 'dayMonthClock'),
                })
          }
          value={
            backgroundSuccessUtc === null
              ? t('alerts.delivery.noBackgroundCheck')
              : formatDeviceTime(backgroundSuccessUtc, 'dayMonthClock')
          }
        />
      </RowGroup>
    </Section>
  );
}

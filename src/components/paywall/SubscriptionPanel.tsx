import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { PlanId } from '@/domain/entitlement';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowUtc } from '@/hooks/useNowUtc';

import { PaywallLink, PaywallLinks } from './PaywallLinks';

export function SubscriptionPanel({ planId }: { planId: PlanId }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billing, logError } = useServices();
  const { formatDeviceTime, formatTimeAgo } = useFormatters();
  const nowUtc = useNowUtc();
  const { expiresAt, lastVerifiedAt } = useAppStore('entitlement', state => state.entitlement);
  const showToast = useAppStore('toast', state => state.showToast);

  function handleManagePress(): void {
    billing.openSubscriptionManagement(planId).catch(error => {
      logError("Cannot open the store's subscription page", error);
      showToast({ message: t('paywall.notice.unreachable.title') });
    });
  }

  return (
    <>
      <RowGroup>
        <Row title={t('paywall.status.plan')} value={t(`paywall.plan.${planId}.name`)} />
        {expiresAt !== null && (
          <Row title={t('paywall.status.paidUntil')} value={formatDeviceTime(expiresAt, 'date')} />
        )}
        <Row
          title={t('paywall.status.lastVerified')}
          value={formatTimeAgo(lastVerifiedAt, nowUtc)}
        />
      </RowGroup>
      <Button variant="filled" label={t('paywall.status.done')} onPress={navigation.goBack} />
      <PaywallLinks>
        <PaywallLink label={t('paywall.status.manage')} onPress={handleManagePress} />
      </PaywallLinks>
    </>
  );
}

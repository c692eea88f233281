import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { PLAN_IDS, type PlanId } from '@/domain/entitlement';
import { getSavingPercent } from '@/domain/plans';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { PaywallLink, PaywallLinks } from './PaywallLinks';
import { PaywallNotice } from './PaywallNotice';
import { PlanCard, PlanCardSkeleton } from './PlanCard';
import { useCheckout } from './useCheckout';

export function CheckoutPanel(): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: () => billing.loadPlans() });
  const plans = plansQuery.data ?? [];
  const { activeOperation, notice, startPurchase, startRestore } = useCheckout();
  const pendingPlanId = useAppStore('entitlement', state => state.pendingPurchase?.planId);
  const [pressedPlanId, setPressedPlanId] = useState<PlanId>('yearly');
  const selectedPlanId = pendingPlanId ?? pressedPlanId;
  const selectedPlan = plans.find(plan => plan.id === selectedPlanId) ?? plans.at(0);
  const isBusy = activeOperation !== null;

  const links = (
    <PaywallLinks>
      <PaywallLink
        label={t(activeOperation === 'restore' ? 'paywall.restoring' : 'paywall.restore')}
        isDisabled={isBusy}
        onPress={startRestore}
      />
    </PaywallLinks>
  );

  if (plansQuery.isError) {
    return (
      <>
        {notice && notice !== 'unreachable' && <PaywallNotice kind={notice} />}
        <PaywallNotice kind="unreachable" />
        <Button variant="filled" label={t('common.retry')} onPress={() => plansQuery.refetch()} />
        {links}
      </>
    );
  }

  const subscribeLabel = selectedPlan
    ? t(`paywall.plan.${selectedPlan.id}.subscribe`, { price: selectedPlan.displayPrice })
    : t('paywall.loadingPlans');

  return (
    <>
      {notice && <PaywallNotice kind={notice} />}
      <View role="radiogroup" aria-label={t('paywall.plansLabel')} style={styles.plans}>
        {!selectedPlan && PLAN_IDS.map(planId => <PlanCardSkeleton key={planId} />)}
        {plans.map(plan => (
          <PlanCard
            key={plan.id}
            plan={plan}
            savingPercent={getSavingPercent(plan, plans)}
            isSelected={plan === selectedPlan}
            isDisabled={(isBusy || pendingPlanId !== undefined) && plan !== selectedPlan}
            onPress={() => setPressedPlanId(plan.id)}
          />
        ))}
      </View>
      <Button
        variant="filled"
        label={activeOperation === 'purchase' ? t('paywall.purchasing') : subscribeLabel}
        isLoading={!selectedPlan || activeOperation === 'purchase'}
        isDisabled={activeOperation === 'restore'}
        onPress={() => selectedPlan && startPurchase(selectedPlan.id)}
      />
      <Caption align="center">
        {t(`paywall.plan.${selectedPlan?.id ?? selectedPlanId}.renewal`)}
      </Caption>
      {links}
    </>
  );
}

const styles = StyleSheet.create({
  // The margin leaves space for the saving badge, which the scroll view would clip.
  plans: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
});

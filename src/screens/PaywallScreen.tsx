import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BenefitList } from '@/components/paywall/BenefitList';
import { CheckoutPanel } from '@/components/paywall/CheckoutPanel';
import { FEATURE_PROMOTIONS, FeatureHeader } from '@/components/paywall/FeatureHeader';
import { PaywallHeader, type PaywallHeaderProps } from '@/components/paywall/PaywallHeader';
import { PaywallLayout } from '@/components/paywall/PaywallLayout';
import { SubscriptionPanel } from '@/components/paywall/SubscriptionPanel';
import { useAppStore } from '@/hooks/useAppContext';
import { useProAccess } from '@/hooks/useProAccess';
import type { ScreenProps } from '@/navigation/routes';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const { isPro } = useProAccess();
  const lockedFeature = isPro ? undefined : route.params.feature;
  const [wasProOnOpen] = useState(isPro);
  const planId = useAppStore('entitlement', state => state.entitlement.plan);

  function getHeader(): PaywallHeaderProps {
    const title = t('paywall.title');
    if (isPro) {
      return {
        title: wasProOnOpen ? title : t('paywall.welcomeTitle'),
        tagline: t(wasProOnOpen ? 'paywall.activeTagline' : 'paywall.welcomeTagline'),
        taglineIcon: 'check-circle',
      };
    }
    return { title, tagline: t('paywall.tagline') };
  }

  return (
    <PaywallLayout
      panel={isPro && planId ? <SubscriptionPanel planId={planId} /> : <CheckoutPanel />}
    >
      {lockedFeature ? (
        <FeatureHeader feature={lockedFeature} />
      ) : (
        <PaywallHeader {...getHeader()} />
      )}
      <BenefitList featuredId={lockedFeature && FEATURE_PROMOTIONS[lockedFeature].benefitId} />
    </PaywallLayout>
  );
}

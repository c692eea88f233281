import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { GlobeArtwork } from '@/components/paywall/GlobeArtwork';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { Section } from '@/components/ui/Section';
import { useAppStore } from '@/hooks/useAppContext';
import { useProAccess } from '@/hooks/useProAccess';
import { joinDetails } from '@/i18n/textFormat';
import { useTheme } from '@/theme/ThemeContext';
import { GLASS_EDGE_COLORS } from '@/theme/themes';
import { radii, spacing } from '@/theme/tokens';

const CARD_MIN_HEIGHT = 176;

function SubscriptionCard(): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = useProAccess();
  const status = useAppStore('entitlement', state =>
    state.pendingPurchase ? 'pending' : state.status,
  );
  const statusText = t(`settings.subscription.${status}`);

  return (
    <ScalePressable
      aria-label={joinDetails(t('settings.subscription.label'), t('paywall.title'), statusText)}
      onPress={() => openPaywall()}
    >
      <GlobeArtwork style={styles.card}>
        <View style={styles.caption}>
          <View style={styles.texts}>
            <AppText variant="headline">{t('paywall.title')}</AppText>
            <AppText color="secondaryText">{statusText}</AppText>
          </View>
          <Icon name="chevron-right" size={18} color="secondaryText" />
        </View>
      </GlobeArtwork>
    </ScalePressable>
  );
}

function RestoreRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const restorePurchases = useAppStore('entitlement', state => state.restorePurchases);
  const showToast = useAppStore('toast', state => state.showToast);
  const [isRestoring, setIsRestoring] = useState(false);

  async function handleRestorePress(): Promise<void> {
    setIsRestoring(true);
    const result = await restorePurchases();
    setIsRestoring(false);
    showToast({ message: t(`settings.restoreResult.${result}`) });
  }

  return (
    <Row
      icon="rotate-ccw"
      title={t(isRestoring ? 'paywall.restoring' : 'paywall.restore')}
      trailing={isRestoring ? <ActivityIndicator color={colors.text} /> : null}
      isDisabled={isRestoring}
      onPress={handleRestorePress}
    />
  );
}

export function SubscriptionSection(): ReactElement {
  return (
    <Section>
      <SubscriptionCard />
      <RowGroup>
        <RestoreRow />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: CARD_MIN_HEIGHT,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: GLASS_EDGE_COLORS.top,
    borderRadius: radii.card,
  },
  caption: { flexDirection: 'row', alignItems: 'center', padding: spacing.lg, paddingTop: 0 },
  texts: { flex: 1 },
});

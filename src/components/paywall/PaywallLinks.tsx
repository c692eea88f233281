import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { ButtonAction } from '@/components/ui/Button';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { sizes, spacing } from '@/theme/tokens';

interface PaywallLinkProps extends ButtonAction {
  isDisabled?: boolean;
}

export function PaywallLink({ label, onPress, isDisabled }: PaywallLinkProps): ReactElement {
  return (
    <ScalePressable disabled={isDisabled} onPress={() => onPress()} style={styles.link}>
      <AppText variant="label" isCompact>
        {label}
      </AppText>
    </ScalePressable>
  );
}

/** `children`, then the terms and privacy links that the stores require beside a subscription. */
export function PaywallLinks({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.links}>
      {children}
      <PaywallLink label={t('paywall.terms')} onPress={() => navigation.navigate('Terms')} />
      <PaywallLink label={t('paywall.privacy')} onPress={() => navigation.navigate('Privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the empty part of the touch targets.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginTop: -spacing.md,
  },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm + spacing.xxs,
  },
});

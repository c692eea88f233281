import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/theme/tokens';

const BENEFITS = [
  { key: 'playback', icon: 'play-circle' },
  { key: 'depth', icon: 'box' },
  { key: 'filters', icon: 'sliders' },
  { key: 'alerts', icon: 'bell' },
  { key: 'refresh', icon: 'zap' },
  { key: 'glass', icon: 'droplet' },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation();

  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} role="listitem" style={styles.benefit}>
          <Icon name={icon} />
          <AppText variant="row" style={styles.text}>
            {t(`paywall.benefit.${key}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { maxWidth: '100%', alignSelf: 'center', gap: spacing.md, padding: spacing.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flexShrink: 1 },
});

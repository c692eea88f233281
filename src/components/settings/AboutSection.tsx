import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/app/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { spacing } from '@/theme/tokens';

import { version } from '../../../package.json';
import { Caption } from '../ui/AppText';

const PAGES = [
  { route: 'AlertsHelp', icon: 'bell', titleKey: 'alertsHelp.title' },
  { route: 'Safety', icon: 'life-buoy', titleKey: 'safety.title' },
  { route: 'Privacy', icon: 'eye-off', titleKey: 'privacy.title' },
  { route: 'Terms', icon: 'file-text', titleKey: 'terms.title' },
  { route: 'Credits', icon: 'database', titleKey: 'credits.title' },
  { route: 'Licenses', icon: 'code', titleKey: 'licenses.title' },
] as const;

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Section title={t('settings.about')}>
      <RowGroup>
        {PAGES.map(({ route, icon, titleKey }) => (
          <Row
            key={route}
            icon={icon}
            title={t(titleKey)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </RowGroup>
      <View style={styles.footer}>
        <AppIcon size={52} />
        <View>
          <AppText variant="label" align="center">
            {t('settings.version', { version })}
          </AppText>
          <Caption align="center">{t('settings.tagline')}</Caption>
        </View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.xl },
});

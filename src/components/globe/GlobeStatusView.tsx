import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { StateMessage } from '@/components/ui/StateMessage';
import type { GlobeInsets } from '@/globe/globeView.types';
import { useAppStore } from '@/hooks/useAppContext';
import { useTheme } from '@/theme/ThemeContext';

/** Takes the globe's area while it loads, and on a phone that cannot draw it. */
export function GlobeStatusView({ insets }: { insets: GlobeInsets }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = useAppStore('globe', state => state.status);
  if (status === 'ready') {
    return null;
  }
  return (
    <ScrollView style={[styles.area, insets]} contentContainerStyle={styles.content}>
      {status === 'loading' ? (
        <ActivityIndicator aria-label={t('globe.loading')} color={colors.secondaryText} />
      ) : (
        <StateMessage icon="globe" {...t('globe.unsupported', { returnObjects: true })} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute' },
  content: { flexGrow: 1, justifyContent: 'center' },
});

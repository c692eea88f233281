import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { StateMessage } from '@/components/ui/StateMessage';
import { useTheme } from '@/theme/ThemeContext';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <StateMessage
        icon="alert-triangle"
        title={t('app.crash.title')}
        message={t('app.crash.message')}
        action={{ label: t('app.crash.action'), onPress: resetErrorBoundary }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});

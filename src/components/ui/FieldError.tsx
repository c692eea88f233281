import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing, typography } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <View style={styles.icon}>
        <Icon name="alert-circle" size={14} color="errorText" />
      </View>
      <AppText role="alert" variant="label" color="errorText" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: spacing.sm },
  icon: { height: typography.label.lineHeight, justifyContent: 'center' },
  message: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';

const MAX_WIDTH = 360;

export interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonAction;
}

/** An empty, error or permission state. */
export function StateMessage({ icon, title, message, action }: StateMessageProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} size={60} />
      <View style={styles.texts}>
        <AppText role="heading" variant="section" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      </View>
      {action && <Button variant="filled" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
  action: { paddingHorizontal: spacing.xxl },
});

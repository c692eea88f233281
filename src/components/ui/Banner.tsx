import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
}

/** A notice that sits in the flow of a screen. */
export function Banner({ icon, title, message, action }: BannerProps): ReactElement {
  return (
    <Card style={styles.banner}>
      <Icon name={icon} />
      <View style={styles.content}>
        <View accessible role="alert" style={styles.texts}>
          <AppText variant="row">{title}</AppText>
          {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
        </View>
        {action && <Button {...action} style={styles.action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1, gap: spacing.md },
  texts: { gap: spacing.xxs },
  action: { alignSelf: 'flex-start', minWidth: 2 * sizes.touchTarget },
});

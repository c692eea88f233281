import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface TopicRowProps {
  icon: IconName;
  title: string;
  body: string;
}

/** A titled paragraph in a `RowGroup`. */
export function TopicRow({ icon, title, body }: TopicRowProps): ReactElement {
  return (
    <Card style={styles.row}>
      <Icon name={icon} />
      <View style={styles.texts}>
        <AppText role="heading" variant="row">
          {title}
        </AppText>
        <AppText color="secondaryText">{body}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, borderRadius: radii.inner },
  texts: { flex: 1, gap: spacing.xs },
});

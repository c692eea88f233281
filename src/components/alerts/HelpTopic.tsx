import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { alertsHelp } from '@/i18n/en/alertsHelp';
import { radii, spacing } from '@/theme/tokens';

interface HelpTopicProps {
  icon: IconName;
  topic: keyof typeof alertsHelp.topics;
}

/** One row of a `RowGroup`. */
export function HelpTopic({ icon, topic }: HelpTopicProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible style={styles.topic}>
      <Icon name={icon} />
      <View style={styles.texts}>
        <AppText variant="row">{t(`alertsHelp.topics.${topic}.title`)}</AppText>
        <AppText color="secondaryText">{t(`alertsHelp.topics.${topic}.text`)}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.md, borderRadius: radii.inner },
  texts: { flex: 1, gap: spacing.xxs },
});

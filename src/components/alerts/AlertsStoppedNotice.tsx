import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GlassCapsule } from '@/components/ui/GlassCapsule';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { findNewIssues } from '@/domain/alerts/alertIssues';
import { useAppStore } from '@/hooks/useAppContext';
import { formatIssue } from '@/i18n/alertFormat';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';

/** Says on Home that alerts have stopped, and why, until it is resolved or dismissed. */
export function AlertsStoppedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { issues, checkStatus, dismissIssue } = useAppStore('alerts', state => state);
  // Opening the app resolves `timeZoneChanged`.
  const issue = findNewIssues(issues, checkStatus.dismissedIssueKeys).find(
    ({ kind }) => kind !== 'timeZoneChanged',
  );
  if (!issue) {
    return null;
  }

  const { title, message } = formatIssue(issue);
  return (
    <GlassCapsule testID="alerts-stopped">
      <ScalePressable onPress={() => navigation.navigate('Alerts')} style={styles.summary}>
        <Icon name="bell-off" size={16} color="errorText" />
        <View style={styles.texts}>
          <AppText variant="label">{title}</AppText>
          <Caption>{message}</Caption>
        </View>
      </ScalePressable>
      <IconButton
        icon="x"
        variant="plain"
        label={t('alerts.dismissIssue')}
        onPress={() => dismissIssue(issue)}
      />
    </GlassCapsule>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});

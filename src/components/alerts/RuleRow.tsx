import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IntensityBadge } from '@/components/intensity/IntensityBadge';
import { AppText } from '@/components/ui/AppText';
import { IconDisc } from '@/components/ui/IconDisc';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { Switch } from '@/components/ui/Switch';
import { isMagnitudeAllowed, type ResolvedRule } from '@/domain/alerts/ruleStatus';
import { useRuleNameFormatter } from '@/hooks/alerts/useAreaContext';
import { useRuleActions } from '@/hooks/alerts/useRuleActions';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { formatTimeOfDay } from '@/i18n/alertFormat';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { AREA_ICONS } from './areaIcons';
import { IconCaption } from './IconCaption';
import { RuleSentence } from './RuleSentence';

export function RuleRow({ rule, status }: ResolvedRule): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatters = useFormatters();
  const formatName = useRuleNameFormatter();
  const navigation = useNavigation();
  const { enableRule } = useRuleActions();
  const updateRule = useAppStore('alerts', state => state.updateRule);
  const name = formatName(rule);
  const { quietStart, quietEnd } = rule;
  const lockReason = isMagnitudeAllowed(rule, 'free') ? 'lockedByCount' : 'lockedByMagnitude';
  const pauseReason = rule.areaType === 'nearMe' ? 'pausedWithoutLocation' : 'pausedWithoutArea';

  return (
    <View style={[styles.row, { backgroundColor: colors.group }]}>
      <ScalePressable
        accessibilityHint={t('alerts.rule.editHint')}
        onPress={() => navigation.navigate('RuleEditor', { ruleId: rule.id })}
        style={styles.summary}
      >
        {rule.intensityMin ? (
          <IntensityBadge level={rule.intensityMin} />
        ) : (
          <IconDisc icon={AREA_ICONS[rule.areaType]} />
        )}
        <View style={styles.texts}>
          <AppText variant="row">{name}</AppText>
          <RuleSentence rule={rule} />
          {quietStart !== null && quietEnd !== null && (
            <IconCaption
              icon="moon"
              text={t(
                `alerts.rule.${rule.hasQuietException ? 'quietHoursWithException' : 'quietHours'}`,
                {
                  quietStart: formatTimeOfDay(quietStart, formatters),
                  quietEnd: formatTimeOfDay(quietEnd, formatters),
                },
              )}
            />
          )}
          {status === 'locked' && <IconCaption icon="lock" text={t(`alerts.rule.${lockReason}`)} />}
          {status === 'paused' && (
            <IconCaption
              icon="pause-circle"
              color="errorText"
              text={t(`alerts.rule.${pauseReason}`)}
            />
          )}
        </View>
      </ScalePressable>
      <Switch
        label={name}
        isOn={rule.enabled && status !== 'locked'}
        onChange={isOn => (isOn ? enableRule(rule) : updateRule(rule.id, { enabled: false }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.inner,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
});

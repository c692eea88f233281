import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconDisc } from '@/components/ui/IconDisc';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { Switch } from '@/components/ui/Switch';
import type { ResolvedRule } from '@/domain/alerts/ruleStatus';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { AREA_ICONS } from './areaIcons';
import { IconCaption } from './IconCaption';
import { RuleSentence } from './RuleSentence';

interface RuleRowProps {
  resolvedRule: ResolvedRule;
  onPress: () => void;
  onSwitch: (isOn: boolean) => void;
}

export function RuleRow({ resolvedRule, onPress, onSwitch }: RuleRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { rule, area, status } = resolvedRule;
  const { quietStart, quietEnd } = rule;
  const pauseReason = rule.areaType === 'nearMe' ? 'pausedWithoutLocation' : 'pausedWithoutArea';

  return (
    <View style={[styles.row, { backgroundColor: colors.group }]}>
      <ScalePressable
        accessibilityHint={t('alerts.rule.editHint')}
        onPress={onPress}
        style={styles.summary}
      >
        <IconDisc icon={AREA_ICONS[rule.areaType]} />
        <View style={styles.texts}>
          <AppText variant="row">{rule.name}</AppText>
          <RuleSentence rule={rule} area={area} />
          {quietStart !== null && quietEnd !== null && (
            <IconCaption icon="moon" text={t('alerts.rule.quietHours', { quietStart, quietEnd })} />
          )}
          {status === 'locked' && <IconCaption icon="lock" text={t('alerts.rule.locked')} />}
          {status === 'paused' && (
            <IconCaption
              icon="pause-circle"
              color="errorText"
              text={t(`alerts.rule.${pauseReason}`)}
            />
          )}
        </View>
      </ScalePressable>
      <Switch label={rule.name} isOn={rule.enabled && status !== 'locked'} onChange={onSwitch} />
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

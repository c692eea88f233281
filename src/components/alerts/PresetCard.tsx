import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BADGE_SIZE } from '@/components/events/MagnitudeBadge';
import { IntensityBadge } from '@/components/intensity/IntensityBadge';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ScalePressable } from '@/components/ui/ScalePressable';
import type { RulePreset } from '@/domain/alerts/rulePresets';
import { useAreaContext } from '@/hooks/alerts/useAreaContext';
import { useRuleMatches } from '@/hooks/alerts/useRuleMatches';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { formatAreaName, formatMatchCount, formatRuleName } from '@/i18n/alertFormat';
import { formatLockedLabel, joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

import { MagnitudeBadge } from '../events/MagnitudeBadge';
import { Caption } from '../ui/AppText';
import { MatchChart } from './MatchChart';

const ACTION_DISC_SIZE = 36;

interface PresetCardProps {
  preset: RulePreset;
  isLocked: boolean;
  /** Disables the preset, and offers to switch location on. */
  needsLocation: boolean;
  onPress: () => void;
}

export function PresetCard({
  preset,
  isLocked,
  needsLocation,
  onPress,
}: PresetCardProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const areaContext = useAreaContext();
  const requestLocation = useLocationRequest();
  const { id, input } = preset;
  const matches = useRuleMatches(input);

  function formatSubtitle(): string {
    if (id !== 'strong') {
      return t(`alerts.presets.${id}`);
    }
    const magnitude = formatters.formatMagnitude(input.magMin);
    const name = formatAreaName(input, areaContext, formatters);
    if (input.areaType === 'nearMe') {
      return t('alerts.presets.strongNearMe', { magnitude });
    }
    return name
      ? t('alerts.presets.strongAtLocation', { magnitude, name })
      : t('alerts.presets.strongAtNewLocation', { magnitude });
  }

  const title = formatRuleName(input, areaContext, formatters);
  const subtitle = formatSubtitle();
  return (
    <Card style={styles.card}>
      <ScalePressable
        aria-label={joinDetails(
          formatLockedLabel(title, isLocked),
          subtitle,
          matches && formatMatchCount(matches, formatters),
        )}
        accessibilityHint={t('alerts.presets.addHint')}
        disabled={needsLocation}
        onPress={onPress}
        style={styles.content}
        testID={`preset-${id}`}
      >
        <View style={styles.heading}>
          {input.intensityMin ? (
            <IntensityBadge level={input.intensityMin} />
          ) : (
            <MagnitudeBadge
              magnitude={input.magMin}
              text={`${formatters.formatNumber(input.magMin)}+`}
            />
          )}
          <View style={styles.texts}>
            <AppText variant="row">{title}</AppText>
            <Caption>{subtitle}</Caption>
          </View>
          <IconDisc icon={isLocked ? 'lock' : 'plus'} size={ACTION_DISC_SIZE} />
        </View>
        {matches && (
          <View style={styles.indented}>
            <MatchChart matches={matches} />
          </View>
        )}
      </ScalePressable>
      {needsLocation && (
        <View style={[styles.explanation, styles.indented]}>
          <AppText color="secondaryText">{t('alerts.presets.needsLocation')}</AppText>
          <Button label={t('alerts.banner.useLocation')} onPress={requestLocation} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  content: { gap: spacing.lg, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  indented: { marginLeft: BADGE_SIZE + spacing.md },
  explanation: { alignItems: 'flex-start', gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
});

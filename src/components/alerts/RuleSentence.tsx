import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { AlertRule } from '@/domain/alerts/alertRule';
import { getLevelIntensity } from '@/domain/event/shaking';
import { useAreaContext } from '@/hooks/alerts/useAreaContext';
import { useFormatters } from '@/hooks/useFormatters';
import { formatAreaName } from '@/i18n/alertFormat';
import { typography } from '@/theme/tokens';

/** "M4.0+ within 300 km of me". */
export function RuleSentence({ rule }: { rule: AlertRule }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const areaName = formatAreaName(rule, useAreaContext(), formatters);
  const { areaType, intensityMin, magMin, radiusKm } = rule;
  const shakingKey = areaType === 'nearMe' ? 'shakingNearMe' : 'shakingAtLocation';

  if (areaName === undefined && (areaType === 'savedLocation' || areaType === 'region')) {
    return <AppText color="secondaryText">{t('alerts.rule.missingArea')}</AppText>;
  }
  const magnitude = formatters.formatMagnitude(magMin);
  // A screen reader would spell the Roman numeral.
  const spokenSentence = intensityMin
    ? t(`alerts.rule.spoken.${shakingKey}`, {
        intensity: getLevelIntensity(intensityMin),
        name: areaName ?? '',
        magnitude,
      })
    : undefined;
  return (
    <AppText color="secondaryText" aria-label={spokenSentence}>
      <Trans
        i18nKey={`alerts.rule.${intensityMin ? shakingKey : areaType}`}
        values={{
          magnitude,
          radius: radiusKm === null ? '' : formatters.formatDistance(radiusKm),
          level: intensityMin ?? '',
        }}
        components={{
          strong: <AppText style={styles.strong} />,
          // Not among `values`, where markup in a name that the user typed would be parsed.
          place: <AppText style={styles.strong}>{areaName}</AppText>,
        }}
      />
    </AppText>
  );
}

const styles = StyleSheet.create({
  strong: { fontWeight: typography.row.fontWeight },
});

import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { RuleArea } from '@/domain/alerts/ruleArea';
import type { ResolvedRule } from '@/domain/alerts/ruleStatus';
import { useFormatters } from '@/hooks/useFormatters';
import { typography } from '@/theme/tokens';

/** Empty for the areas whose sentence names no place. */
function getAreaName(area: RuleArea): string {
  switch (area.kind) {
    case 'circle':
      return area.centerName ?? '';
    case 'region':
      return area.region.name;
    case 'anywhere':
      return '';
  }
}

/** "M4.0+ within 300 km of me". */
export function RuleSentence({ rule, area }: Pick<ResolvedRule, 'rule' | 'area'>): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatMagnitude } = useFormatters();
  return (
    <AppText color="secondaryText">
      <Trans
        i18nKey={`alerts.rule.${rule.areaType}`}
        values={{
          magnitude: formatMagnitude(rule.magMin),
          radius: rule.radiusKm === null ? '' : formatDistance(rule.radiusKm),
          area: area ? getAreaName(area) : t('alerts.rule.missingArea'),
        }}
        components={{ strong: <AppText style={styles.strong} /> }}
      />
    </AppText>
  );
}

const styles = StyleSheet.create({
  strong: { fontWeight: typography.row.fontWeight },
});

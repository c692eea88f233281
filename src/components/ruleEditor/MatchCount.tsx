import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RuleCriteria } from '@/domain/alerts/alertRule';
import { resolveArea } from '@/domain/alerts/ruleArea';
import { useAreaContext } from '@/hooks/alerts/useAreaContext';
import { useRuleMatches } from '@/hooks/alerts/useRuleMatches';
import { useFormatters } from '@/hooks/useFormatters';
import { formatMatchCount } from '@/i18n/alertFormat';

import { Caption } from '../ui/AppText';

/** How many of the loaded events the rule would have matched. */
export function MatchCount({ criteria }: { criteria: RuleCriteria }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const matches = useRuleMatches(criteria);
  const areaContext = useAreaContext();

  function formatText(): string {
    if (matches) {
      return formatMatchCount(matches, formatters);
    }
    if (criteria.areaType === 'nearMe' && areaContext.userPosition === null) {
      return t('ruleEditor.matches.noPosition');
    }
    return t(`ruleEditor.matches.${resolveArea(criteria, areaContext) ? 'noEvents' : 'noArea'}`);
  }

  return (
    <Caption align="center" isCompact>
      {formatText()}
    </Caption>
  );
}

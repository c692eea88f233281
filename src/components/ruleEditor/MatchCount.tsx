import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { resolveArea } from '@/domain/alerts/ruleArea';
import type { RuleDraft } from '@/domain/alerts/ruleDraft';
import { getMagnitudesInArea } from '@/domain/alerts/ruleMatching';
import { useAreaContext } from '@/hooks/alerts/useAreaContext';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';

/** How many of the loaded events the rule would have matched. */
export function MatchCount({ draft }: { draft: RuleDraft }): ReactElement {
  const { t } = useTranslation();
  const { formatDeviceTime } = useFormatters();
  const events = useAppStore('catalog', state => state.events);
  const areaContext = useAreaContext();
  const { magMin, areaType, radiusKm, regionId, savedLocationId } = draft;

  // Independent of `magMin`, so that dragging the slider measures no distances.
  const magnitudes = useMemo(() => {
    const area = resolveArea({ areaType, radiusKm, regionId, savedLocationId }, areaContext);
    return area && getMagnitudesInArea(events, area);
  }, [events, areaContext, areaType, radiusKm, regionId, savedLocationId]);

  function formatMatchCount(): string {
    if (magnitudes === null) {
      return t('ruleEditor.matches.noArea');
    }
    if (events.length === 0) {
      return t('ruleEditor.matches.noEvents');
    }
    const date = formatDeviceTime(events[events.length - 1].timeUtc, 'dayMonth');
    const count = magnitudes.filter(magnitude => magnitude >= magMin).length;
    return t('ruleEditor.matches.count', { count, date });
  }

  return (
    <AppText variant="caption" color="secondaryText" align="center" isCompact>
      {formatMatchCount()}
    </AppText>
  );
}

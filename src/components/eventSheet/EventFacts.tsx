import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { findEpicenterTimeZone } from '@/domain/event/epicenterTimeZone';
import type { Report } from '@/domain/quakeEvent';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { radii, spacing } from '@/theme/tokens';

function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  const isNarrow = useIsNarrowSheet();
  return (
    <Card accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant={isNarrow ? 'label' : 'row'} selectable style={styles.value}>
        {value}
      </AppText>
    </Card>
  );
}

/** The origin time in three zones, and the coordinates. */
export function EventFacts({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates, formatTimeWithOffset } = useFormatters();
  const deviceTimeZone = useAppStore('time', state => state.timeZone);
  const epicenterTimeZone = findEpicenterTimeZone(report);
  const { timeUtc } = report;

  return (
    <RowGroup>
      <FactRow
        label={t('event.deviceTime')}
        value={formatTimeWithOffset(timeUtc, deviceTimeZone)}
      />
      {epicenterTimeZone && (
        <FactRow
          label={t('event.epicenterTime')}
          value={formatTimeWithOffset(timeUtc, epicenterTimeZone)}
        />
      )}
      <FactRow label={t('event.utcTime')} value={formatTimeWithOffset(timeUtc, 'UTC')} />
      <FactRow label={t('event.coordinates.label')} value={formatCoordinates(report)} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 0,
    columnGap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.inner,
  },
  value: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { isShakeMapExpected } from '@/domain/impact/eventDetails';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { useNowUtc } from '@/hooks/useNowUtc';

import { LeadingIcon, SheetSection, type EventSectionProps } from './SheetSection';

/** One row for every part that failed to load, or for a ShakeMap that is not yet published. */
export function ProductStatus({ event, details }: EventSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const nowUtc = useNowUtc();
  const isNarrow = useIsNarrowSheet();
  const retries = Object.values(details).flatMap(part => part.retry ?? []);
  const hasGrid = details.grid.data !== null;

  if (retries.length > 0) {
    return (
      <SheetSection>
        <Row
          leading={!isNarrow && <LeadingIcon name="wifi-off" />}
          title={t('impact.status.failed')}
          subtitle={t(hasGrid ? 'impact.status.incomplete' : 'impact.status.estimatedForNow')}
          trailing={
            <Button label={t('common.retry')} onPress={() => retries.forEach(retry => retry())} />
          }
        />
      </SheetSection>
    );
  }
  if (hasGrid || !isShakeMapExpected(event, nowUtc)) {
    return null;
  }
  return (
    <SheetSection>
      <Row
        leading={<LeadingIcon name="clock" />}
        title={t('impact.status.noMapYet')}
        subtitle={t('impact.status.usualDelay')}
      />
    </SheetSection>
  );
}

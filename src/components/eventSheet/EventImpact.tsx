import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { getReportedShaking } from '@/domain/event/shaking';
import type { Report } from '@/domain/quakeEvent';

/** The felt reports and impact level from USGS, where they exist. */
export function EventImpact({ report }: { report: Report }): ReactElement | null {
  const { t } = useTranslation();
  const { feltReportCount, impactLevel } = report;
  const reportedShaking = getReportedShaking(report);

  if (feltReportCount === null && impactLevel === null) {
    return null;
  }
  return (
    <Section footnote={impactLevel === null ? undefined : t('event.impact.footnote')}>
      <RowGroup>
        {feltReportCount !== null && (
          <Row
            icon="users"
            title={t('event.feltReports.title', { count: feltReportCount })}
            subtitle={
              reportedShaking
                ? t('event.feltReports.strongest', {
                    strength: t(`shaking.level.${reportedShaking.level}`),
                  })
                : t('event.feltReports.source')
            }
          />
        )}
        {impactLevel !== null && (
          <Row
            icon="home"
            title={t(`event.impact.${impactLevel}.title`)}
            subtitle={t(`event.impact.${impactLevel}.meaning`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { getReportedShaking } from '@/domain/event/shaking';
import { getImpactLevel } from '@/domain/impact/eventDetails';
import type { TownShaking } from '@/domain/impact/mainTowns';
import type { Report } from '@/domain/quakeEvent';

import { LeadingIcon, RowSkeleton, SheetSection, type EventSectionProps } from '../SheetSection';
import { ExposureCard } from './ExposureCard';
import { ImpactGauge } from './ImpactGauge';
import { TownsCard } from './TownsCard';

function FeltReportsRow({ report, count }: { report: Report; count: number }): ReactElement {
  const { t } = useTranslation();
  const shaking = getReportedShaking(report);
  return (
    <Row
      leading={<LeadingIcon name="users" />}
      title={t('impact.feltReports.title', { count })}
      subtitle={
        shaking
          ? t('impact.feltReports.strongest', { strength: t(`shaking.level.${shaking.level}`) })
          : t('impact.feltReports.source')
      }
    />
  );
}

interface ImpactSectionProps extends EventSectionProps {
  mainTowns: readonly TownShaking[];
}

export function ImpactSection({
  event,
  details,
  mainTowns,
}: ImpactSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { index, exposure } = details;
  const { feltReportCount } = event;
  const level = getImpactLevel(event, index.data);
  const hasTowns = mainTowns.length > 0 && level !== 'pending';

  if (level === null && !hasTowns && feltReportCount === null) {
    return null;
  }
  return (
    <SheetSection title={t('impact.title')} detail={level ? t('impact.source') : undefined}>
      {level && (
        <Row
          leading={<ImpactGauge level={level === 'pending' ? null : level} />}
          title={t(`impact.level.${level}.title`)}
          subtitle={t(`impact.level.${level}.meaning`)}
        />
      )}
      {exposure.data ? (
        <ExposureCard exposure={exposure.data} />
      ) : (
        exposure.isLoading && <RowSkeleton />
      )}
      {hasTowns && <TownsCard towns={mainTowns} epicenter={event} />}
      {feltReportCount !== null && <FeltReportsRow report={event} count={feltReportCount} />}
    </SheetSection>
  );
}

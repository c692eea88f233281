import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getCustomRange, PERIODS, type Period } from '@/domain/filters/filter';
import { getLockedFilterFeature } from '@/domain/tiers';
import { useActiveFilter } from '@/hooks/filters/useActiveFilter';
import { useFilterChange } from '@/hooks/filters/useFilterChange';
import { useFormatters } from '@/hooks/useFormatters';
import { useProAccess } from '@/hooks/useProAccess';
import { formatDateRange } from '@/i18n/filterFormat';

import { DateRangePicker } from './DateRangePicker';

export function PeriodSection(): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { tier, runWithPro } = useProAccess();
  const criteria = useActiveFilter();
  const changeFilter = useFilterChange();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const customRange = getCustomRange(criteria);

  const options = PERIODS.map(period => ({
    value: period,
    label: t(`filters.period.${period}`),
    isLocked: getLockedFilterFeature(tier, { period }) !== null,
  }));

  function handlePeriodChange(period: Period): void {
    if (period === 'custom') {
      runWithPro('customRange', () => setIsPickerVisible(true));
    } else {
      changeFilter({ period, fromUtc: null, toUtc: null });
    }
  }

  return (
    <Section title={t('filters.period.title')}>
      <SegmentedControl
        label={t('filters.period.title')}
        options={options}
        value={criteria.period}
        onChange={handlePeriodChange}
      />
      {customRange && (
        <RowGroup>
          <Row
            icon="calendar"
            title={t('filters.dates.title')}
            value={formatDateRange(customRange, formatters)}
            onPress={() => setIsPickerVisible(true)}
          />
        </RowGroup>
      )}
      {isPickerVisible && (
        <DateRangePicker
          range={customRange}
          onConfirm={range => changeFilter({ period: 'custom', ...range })}
          onClose={() => setIsPickerVisible(false)}
        />
      )}
    </Section>
  );
}

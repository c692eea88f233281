import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { SegmentedControl, type SegmentOption } from '@/components/ui/SegmentedControl';
import { getSingleSource } from '@/domain/filters/filter';
import { SOURCES, type Source } from '@/domain/quakeEvent';
import { useActiveFilter } from '@/hooks/filters/useActiveFilter';
import { useFilterChange } from '@/hooks/filters/useFilterChange';

export function SourceSection(): ReactElement {
  const { t } = useTranslation();
  const criteria = useActiveFilter();
  const changeFilter = useFilterChange();
  const options: SegmentOption<Source | 'both'>[] = [
    { value: 'both', label: t('filters.source.both') },
    ...SOURCES.map(source => ({ value: source, label: t(`common.agency.${source}`) })),
  ];
  return (
    <Section title={t('filters.source.title')}>
      <SegmentedControl
        label={t('filters.source.title')}
        options={options}
        value={getSingleSource(criteria) ?? 'both'}
        onChange={value => changeFilter({ sources: value === 'both' ? SOURCES : [value] })}
      />
    </Section>
  );
}

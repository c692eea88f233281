import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { Slider } from '@/components/ui/Slider';
import {
  hasDepthLimit,
  MAX_FILTER_DEPTH_KM,
  MIN_FILTER_DEPTH_KM,
  type DepthRange,
} from '@/domain/filters/filter';
import { useFormatters } from '@/hooks/useFormatters';

const DEPTH_STEP_KM = 10;

interface DepthSectionProps {
  range: DepthRange;
  /** Called at each step of a drag. */
  onChange: (range: DepthRange) => void;
  onCommit: (range: DepthRange) => void;
}

export function DepthSection({ range, onChange, onCommit }: DepthSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistanceValue, unitLabel } = useFormatters();

  function formatScaleDepth(depthKm: number): string {
    const figures = formatDistanceValue(depthKm);
    const value =
      depthKm === MAX_FILTER_DEPTH_KM ? t('filters.openEnded', { value: figures }) : figures;
    return t('formats.distance', { value, unit: unitLabel });
  }

  const rangeText = t('filters.range', {
    from: formatDistanceValue(range.depthMinKm),
    to: formatScaleDepth(range.depthMaxKm),
  });

  return (
    <View>
      <SectionHeader
        title={t('filters.depth.title')}
        detail={hasDepthLimit(range) ? rangeText : t('filters.depth.any')}
      />
      <Slider
        minimum={MIN_FILTER_DEPTH_KM}
        maximum={MAX_FILTER_DEPTH_KM}
        step={DEPTH_STEP_KM}
        values={[range.depthMinKm, range.depthMaxKm]}
        thumbLabels={[t('filters.depth.minimum'), t('filters.depth.maximum')]}
        formatValue={formatScaleDepth}
        onChange={([depthMinKm, depthMaxKm]) => onChange({ depthMinKm, depthMaxKm })}
        onCommit={([depthMinKm, depthMaxKm]) => onCommit({ depthMinKm, depthMaxKm })}
      />
    </View>
  );
}

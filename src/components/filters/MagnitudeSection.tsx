import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Slider, type CommitCause } from '@/components/ui/Slider';
import {
  createMagnitudeRange,
  MAGNITUDE_SCALE,
  type MagnitudeRange,
} from '@/domain/filters/filter';
import type { MagnitudeBin } from '@/domain/filters/magnitudeHistogram';
import { MAX_SCALE_MAGNITUDE } from '@/domain/magnitude';
import { FREE_MIN_FILTER_MAGNITUDE, skipLockedMagnitudes } from '@/domain/tiers';
import { useFormatters } from '@/hooks/useFormatters';
import { useProAccess } from '@/hooks/useProAccess';
import { formatScaleMagnitude } from '@/i18n/filterFormat';
import { sizes, spacing } from '@/theme/tokens';

import { MagnitudeAxis } from './MagnitudeAxis';
import { MagnitudeDialog } from './MagnitudeDialog';
import { MagnitudeHistogram } from './MagnitudeHistogram';

interface MagnitudeSectionProps {
  bins: readonly MagnitudeBin[];
  range: MagnitudeRange;
  /** Called at each step of a drag. */
  onChange: (range: MagnitudeRange) => void;
  onCommit: (range: MagnitudeRange) => void;
}

export function MagnitudeSection({
  bins,
  range,
  onChange,
  onCommit,
}: MagnitudeSectionProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { tier } = useProAccess();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const values = [range.magMin, range.magMax ?? MAX_SCALE_MAGNITUDE];
  const [from, to] = values.map(value => formatScaleMagnitude(value, formatters));

  function handleSliderCommit([minimum, maximum]: number[], cause: CommitCause): void {
    const magMin =
      cause === 'screenReader' ? skipLockedMagnitudes(tier, range.magMin, minimum) : minimum;
    onCommit(createMagnitudeRange(magMin, maximum));
  }

  return (
    <View>
      <View style={styles.header}>
        <SectionHeader title={t('filters.magnitude.title')} />
        <ScalePressable
          aria-label={t('filters.magnitude.edit', { from, to })}
          onPress={() => setIsDialogVisible(true)}
          style={styles.value}
        >
          <AppText variant="row">{t('filters.range', { from, to })}</AppText>
          <Icon name="edit-2" size={13} color="secondaryText" />
        </ScalePressable>
      </View>
      <MagnitudeHistogram bins={bins} range={range} />
      <Slider
        {...MAGNITUDE_SCALE}
        values={values}
        thumbLabels={[t('filters.magnitude.minimum'), t('filters.magnitude.maximum')]}
        formatValue={value => formatScaleMagnitude(value, formatters)}
        onChange={([minimum, maximum]) => onChange(createMagnitudeRange(minimum, maximum))}
        onCommit={handleSliderCommit}
        testID="magnitude-slider"
      />
      <MagnitudeAxis freeMinimum={FREE_MIN_FILTER_MAGNITUDE} />
      {isDialogVisible && (
        <MagnitudeDialog
          range={range}
          onConfirm={onCommit}
          onClose={() => setIsDialogVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
  },
  value: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
});

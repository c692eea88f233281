import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SLIDER_INSET } from '@/components/ui/Slider';
import { getScaleFraction } from '@/components/ui/sliderScale';
import { MAGNITUDE_SCALE } from '@/domain/filters/filter';
import { MAX_SCALE_MAGNITUDE, MIN_MAGNITUDE } from '@/domain/magnitude';
import { useFormatters } from '@/hooks/useFormatters';
import { useProAccess } from '@/hooks/useProAccess';
import { useTheme } from '@/theme/ThemeContext';
import { spacing, typography } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { LockIcon } from '../ui/LockIcon';

const WHOLE_TICKS = [4, 5, 6, 7, 8, MAX_SCALE_MAGNITUDE];
const TICK_WIDTH = 52;

function Tick({ magnitude, children }: PropsWithChildren<{ magnitude: number }>): ReactElement {
  const percentage = 100 * getScaleFraction(magnitude, MAGNITUDE_SCALE);
  return <View style={[styles.tick, { left: `${percentage}%` }]}>{children}</View>;
}

/** The slider's labels. On the free tier it marks the span below `freeMinimum` as locked. */
export function MagnitudeAxis({ freeMinimum }: { freeMinimum: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMagnitude } = useFormatters();
  const { isPro } = useProAccess();
  const ticks = isPro
    ? WHOLE_TICKS
    : [freeMinimum, ...WHOLE_TICKS.filter(tick => tick >= freeMinimum + 1)];
  const ruleStyle = [styles.rule, { backgroundColor: colors.strongFill }];

  function formatTick(magnitude: number): string {
    const value = Number.isInteger(magnitude) ? String(magnitude) : formatMagnitude(magnitude);
    return magnitude === MAX_SCALE_MAGNITUDE ? t('filters.openEnded', { value }) : value;
  }

  return (
    <View style={styles.axis} aria-hidden>
      {[MIN_MAGNITUDE, ...ticks].map(value => (
        <Tick key={value} magnitude={value}>
          <Caption isCompact>{formatTick(value)}</Caption>
        </Tick>
      ))}
      {!isPro && (
        <Tick magnitude={(MIN_MAGNITUDE + freeMinimum) / 2}>
          <View style={ruleStyle} />
          <LockIcon />
          <View style={ruleStyle} />
        </Tick>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    height: typography.caption.lineHeight,
    marginHorizontal: SLIDER_INSET,
    marginTop: -spacing.xs,
    pointerEvents: 'none',
  },
  tick: {
    position: 'absolute',
    width: TICK_WIDTH,
    minHeight: typography.caption.lineHeight,
    marginLeft: -TICK_WIDTH / 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  rule: { flex: 1, height: 1 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { getLevelIntensity, type IntensityLevel } from '@/domain/event/shaking';
import type { ShakingMap } from '@/domain/impact/shakingMap';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { useAppStore } from '@/hooks/useAppContext';
import { INTENSITY_COLORS } from '@/theme/impactColors';
import { spacing } from '@/theme/tokens';

const SCALE_HEIGHT = 16;
const VERTICAL_PADDING = 7;

function LevelScale({ levels }: { levels: readonly IntensityLevel[] }): ReactElement {
  return (
    <View style={styles.scale}>
      {levels.map(level => {
        const { fill: backgroundColor, numeral: color } = INTENSITY_COLORS[level];
        return (
          <View key={level} style={[styles.level, { backgroundColor }]}>
            <AppText align="center" maxFontSizeMultiplier={1} style={[styles.numeral, { color }]}>
              {level}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

/** The key to `GlobeContent.shakingMap`. It renders nothing while no globe is drawn. */
export function ShakingLegend({ shakingMap }: { shakingMap: ShakingMap }): ReactElement | null {
  const { t } = useTranslation();
  const hasGlobe = useAppStore('globe', state => state.status === 'ready');
  const isNarrow = useIsNarrowSheet();
  if (!hasGlobe) {
    return null;
  }
  const { grid, rupture, levels } = shakingMap;
  // A second row would cover a fifth of a small phone's map.
  const hasRuptureKey = rupture.length > 0 && !isNarrow;
  const [weakest, strongest] = [levels[0], levels[levels.length - 1]];
  const summary = t(grid ? 'impact.legend.summary' : 'impact.legend.estimatedSummary', {
    minimum: getLevelIntensity(weakest),
    maximum: getLevelIntensity(strongest),
  });
  const renderCaption = (text: string): ReactElement => (
    <AppText isCompact variant="caption" style={styles.caption}>
      {text}
    </AppText>
  );

  return (
    <GlassPanel
      accessible
      role="img"
      aria-label={summary}
      borderRadius={SCALE_HEIGHT / 2 + VERTICAL_PADDING}
      style={styles.legend}
    >
      {(!grid || hasRuptureKey) && (
        <View style={[styles.row, styles.notes]}>
          {renderCaption(t(grid ? 'impact.legend.shakeMap' : 'impact.legend.estimated'))}
          {hasRuptureKey && (
            <View style={styles.row}>
              <View style={styles.ruptureKey} />
              {renderCaption(t('impact.legend.rupture'))}
            </View>
          )}
        </View>
      )}
      <View style={styles.row}>
        {renderCaption(t(`shaking.level.${weakest}`))}
        <LevelScale levels={levels} />
        {strongest !== weakest && renderCaption(t(`shaking.level.${strongest}`))}
      </View>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  legend: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: VERTICAL_PADDING,
    pointerEvents: 'none',
  },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  notes: { flexWrap: 'wrap', justifyContent: 'space-between' },
  caption: { flexShrink: 1, fontSize: 11 },
  scale: { flexDirection: 'row', borderRadius: SCALE_HEIGHT / 2, overflow: 'hidden' },
  level: { minWidth: 22, paddingHorizontal: spacing.xs },
  numeral: { fontSize: 10, lineHeight: SCALE_HEIGHT, fontWeight: '700' },
  ruptureKey: { width: 14, height: 9, borderWidth: 1.5, borderColor: 'white' },
});

import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { getScaleBar } from '@/globe/scaleBar';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetting } from '@/hooks/useSetting';
import { MODE_TRAITS } from '@/store/globeStore';
import { MAP_SHADOW_COLOR } from '@/theme/dataColors';
import { GLOBE_THEME } from '@/theme/themes';
import { spacing } from '@/theme/tokens';

import { LabelObstacle } from './LabelObstacle';

/** The scale bar and the map's credit. It is empty until the vector map starts to show. */
export function MapScale(): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { width, height } = useSafeAreaFrame();
  const units = useSetting('units');
  const controller = useAppStore('globe', state =>
    state.status === 'ready' ? state.controller : null,
  );
  // The depth view has a ruler of its own, and its subtitle gives the width.
  const hasBar = useAppStore('globe', state => MODE_TRAITS[state.mode.kind].hasScaleBar);
  const [lengthKm, setLengthKm] = useState<number | null>(null);
  // A zoom changes the width in every frame, but renders only when the length changes.
  const barWidth = useSharedValue(0);
  const barStyle = useAnimatedStyle(() => ({ width: barWidth.get() }));

  useEffect(
    () =>
      controller?.subscribeToDistance(distanceKm => {
        const bar = getScaleBar(distanceKm, { width, height }, units);
        setLengthKm(bar?.lengthKm ?? null);
        if (bar) {
          barWidth.set(bar.widthPoints);
        }
      }),
    [controller, width, height, units, barWidth],
  );

  if (lengthKm === null) {
    return <View />;
  }
  const distance = formatDistance(lengthKm);
  return (
    <LabelObstacle style={styles.scale}>
      {hasBar && (
        <Animated.View
          testID="scale-bar"
          accessible
          aria-label={t('credits.mapScale', { distance })}
          style={barStyle}
        >
          <AppText isCompact align="center" style={[styles.text, styles.length]}>
            {distance}
          </AppText>
          <View style={styles.bracket} />
        </Animated.View>
      )}
      <AppText isCompact style={[styles.text, styles.credit]}>
        {t('credits.mapCredit')}
      </AppText>
    </LabelObstacle>
  );
}

const styles = StyleSheet.create({
  scale: { alignItems: 'flex-start', gap: spacing.xs, pointerEvents: 'none' },
  bracket: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: GLOBE_THEME.colors.text },
  text: {
    color: GLOBE_THEME.colors.text,
    textShadowColor: MAP_SHADOW_COLOR,
    textShadowRadius: 3,
    lineHeight: 14,
    fontWeight: '500',
  },
  // Large text can be wider than the shortest bar.
  length: { fontSize: 11, marginHorizontal: -spacing.md },
  credit: { fontSize: 10, opacity: 0.75 },
});

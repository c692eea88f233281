import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ScalePressable } from '@/components/ui/ScalePressable';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useFormatters } from '@/hooks/useFormatters';
import { getMagnitudeColor, ON_MAGNITUDE_COLOR } from '@/theme/dataColors';
import { radii, sizes, spacing } from '@/theme/tokens';

interface TimelinePinProps {
  event: QuakeEvent;
  /** From the start of the track. */
  x: number;
  onPress: () => void;
}

export function TimelinePin({ event, x, onPress }: TimelinePinProps): ReactElement {
  const { t } = useTranslation();
  const { formatMagnitude, formatSpokenPlace } = useFormatters();
  const magnitude = formatMagnitude(event.magnitude);
  const fill = { backgroundColor: getMagnitudeColor(event.magnitude) };
  return (
    <ScalePressable
      aria-label={t('playback.goToEvent', { magnitude, place: formatSpokenPlace(event) })}
      onPress={onPress}
      style={[styles.target, { left: x - sizes.touchTarget / 2 }]}
    >
      <View style={[styles.head, fill]}>
        <AppText variant="caption" style={styles.figures}>
          {magnitude}
        </AppText>
      </View>
      <View style={[styles.stem, fill]} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xxs,
  },
  head: { paddingHorizontal: spacing.xs + 1, borderRadius: radii.round },
  figures: { color: ON_MAGNITUDE_COLOR, fontWeight: '700' },
  stem: { width: 1, height: spacing.sm + spacing.xxs },
});

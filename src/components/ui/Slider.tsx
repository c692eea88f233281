import type { ComponentProps } from 'react';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { useTheme } from '@/theme/ThemeContext';
import { radii, sizes, spacing } from '@/theme/tokens';

import { AdjustableView } from './AdjustableView';
import {
  findNearestThumbIndex,
  getScaleFraction,
  getScaleValue,
  moveThumb,
  type SliderScale,
} from './sliderScale';

const THUMB_SIZE = 26;
/** Distance from each side of a `Slider` to the end of its scale, for aligning a chart with it. */
export const SLIDER_INSET = THUMB_SIZE / 2;

const ACTIVATION_DISTANCE = 4;

interface SliderThumbProps extends ComponentProps<typeof AdjustableView> {
  /** From the start of the track to the center of the thumb. */
  offset: number;
}

function SliderThumb({ offset, ...adjustableProps }: SliderThumbProps): ReactElement {
  const { colors } = useTheme();
  return (
    <AdjustableView
      style={[styles.target, { left: offset - sizes.touchTarget / 2 }]}
      {...adjustableProps}
    >
      <View
        style={[styles.thumb, { backgroundColor: colors.accent, borderColor: colors.onAccent }]}
      />
    </AdjustableView>
  );
}

export type CommitCause = 'gesture' | 'screenReader';

interface SliderProps extends SliderScale {
  /** A lower bound, and optionally an upper bound that stays at least one `step` above it. */
  values: readonly number[];
  /** The accessible name of each thumb. */
  thumbLabels: readonly string[];
  /** The text that a screen reader announces for a value. */
  formatValue: (value: number) => string;
  /** Called at each step of a drag. */
  onChange: (values: number[]) => void;
  /** Called after `onChange` on release, on a tap and on a screen-reader adjustment. */
  onCommit?: (values: number[], cause: CommitCause) => void;
  testID?: string;
}

export function Slider({
  values,
  thumbLabels,
  formatValue,
  onChange,
  onCommit,
  testID,
  ...scale
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(1);
  const activeThumbIndex = useRef(0);

  function getValueAt(x: number): number {
    return getScaleValue((x - SLIDER_INSET) / trackWidth, scale);
  }

  function commitValue(thumbIndex: number, value: number, cause: CommitCause = 'gesture'): void {
    const nextValues = moveThumb(values, thumbIndex, value, scale);
    onChange(nextValues);
    onCommit?.(nextValues, cause);
  }

  const panGesture = usePanGesture({
    testID,
    disableReanimated: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: ({ x }) => {
      activeThumbIndex.current = findNearestThumbIndex(values, getValueAt(x));
    },
    onUpdate: ({ x }) => {
      const thumbIndex = activeThumbIndex.current;
      const nextValues = moveThumb(values, thumbIndex, getValueAt(x), scale);
      if (nextValues[thumbIndex] !== values[thumbIndex]) {
        onChange(nextValues);
      }
    },
    onDeactivate: ({ x }) => commitValue(activeThumbIndex.current, getValueAt(x)),
  });
  const tapGesture = useTapGesture({
    disableReanimated: true,
    maxDistance: 2 * ACTIVATION_DISTANCE,
    onActivate: ({ x }) => commitValue(findNearestThumbIndex(values, getValueAt(x)), getValueAt(x)),
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  const offsets = values.map(value => getScaleFraction(value, scale) * trackWidth);
  const fillStyle = { left: offsets[0], width: (offsets.at(1) ?? trackWidth) - offsets[0] };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.slider}>
        <View
          style={styles.scale}
          testID={testID}
          onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
        >
          <View style={[styles.track, { backgroundColor: colors.strongFill }]}>
            <View style={[styles.track, fillStyle, { backgroundColor: colors.accent }]} />
          </View>
          {values.map((value, thumbIndex) => (
            <SliderThumb
              key={thumbLabels[thumbIndex]}
              label={thumbLabels[thumbIndex]}
              valueText={formatValue(value)}
              offset={offsets[thumbIndex]}
              onAdjust={stepCount =>
                commitValue(thumbIndex, value + stepCount * scale.step, 'screenReader')
              }
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { paddingHorizontal: SLIDER_INSET },
  scale: { height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: spacing.xs, borderRadius: radii.round },
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.round, borderWidth: 1 },
});

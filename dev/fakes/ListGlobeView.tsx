import { useEffect, useImperativeHandle, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { GlobeViewProps } from '@/globe/globeView.types';
import { getMagnitudeColor } from '@/theme/dataColors';

import { FakeGlobeController } from './FakeGlobeController';

const MAX_MARKER_COUNT = 100;

/** A `GlobeView` that renders each marker as a line of text. */
export function ListGlobeView({
  ref,
  scene,
  insets,
  onEventsPress,
  onCameraIdle,
  onStatusChange,
}: GlobeViewProps): ReactElement {
  const [playheadUtc, setPlayheadUtc] = useState(-Infinity);
  const playhead = scene.kind === 'playback' ? scene.playheadUtc : null;

  useImperativeHandle(ref, () => new FakeGlobeController(onCameraIdle), [onCameraIdle]);
  useEffect(() => onStatusChange('ready'), [onStatusChange]);
  useAnimatedReaction(
    () => playhead?.get(),
    timeUtc => {
      if (timeUtc !== undefined) {
        scheduleOnRN(setPlayheadUtc, timeUtc);
      }
    },
  );

  const visibleEvents = scene.events.filter(event => !playhead || event.timeUtc <= playheadUtc);
  return (
    <ScrollView style={[styles.list, insets]} testID="globe">
      {visibleEvents.slice(0, MAX_MARKER_COUNT).map(event => (
        <Pressable key={event.id} onPress={() => onEventsPress([event])} testID="marker">
          <Text style={{ color: getMagnitudeColor(event.magnitude) }}>
            {`Marker M${event.magnitude.toFixed(1)} ${event.id}`}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { position: 'absolute', paddingHorizontal: 16 },
});

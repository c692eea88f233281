import {
  useCallback,
  useContext,
  useEffect,
  useId,
  useRef,
  type ComponentRef,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useStores } from '@/hooks/useAppContext';

import { GlobeInsetsContext } from './globeContexts';

/** A view that floats over the map, and that the map's labels avoid. */
export function LabelObstacle({ style, ...viewProps }: Omit<ViewProps, 'onLayout'>): ReactElement {
  const { setControlRect } = useStores().globe.getState();
  const insets = useContext(GlobeInsetsContext);
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  const id = useId();

  const measureView = useCallback(() => {
    if (!insets) {
      setControlRect(id, null);
      return;
    }
    viewRef.current?.measureInWindow((x, y, width, height) => {
      setControlRect(id, width > 0 && height > 0 ? { x, y, width, height } : null);
    });
  }, [id, insets, setControlRect]);

  // `onLayout` is not called when only an ancestor moves, which happens when the insets change.
  useEffect(measureView, [measureView]);
  useEffect(() => () => setControlRect(id, null), [id, setControlRect]);

  return <View {...viewProps} ref={viewRef} style={[styles.view, style]} onLayout={measureView} />;
}

const styles = StyleSheet.create({
  view: { pointerEvents: 'box-none' },
});

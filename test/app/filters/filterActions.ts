import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SLIDER_INSET } from '@/components/ui/Slider';
import { getScaleFraction } from '@/components/ui/sliderScale';
import { MAGNITUDE_SCALE } from '@/domain/filters/filter';

import type { TestServicesOptions } from '../../support/createTestServices';
import { pressButton, renderApp } from '../../support/renderApp';

const TRACK_WIDTH = 650;

export function openFilters() {
  return fireEvent.press(screen.getByTestId('open-filters'));
}

export async function renderFilters(options?: TestServicesOptions) {
  const app = await renderApp(options);
  await openFilters();
  return app;
}

export function getFiltersSheet() {
  return within(screen.getByTestId('filters-sheet'));
}

/** Includes the markers of a globe that a sheet covers. */
export function getMarkerIds() {
  return screen
    .queryAllByText(/^Marker /, { includeHiddenElements: true })
    .map(marker => marker.props.children.split(' ').pop());
}

/** Drags the left thumb from the start of the scale. */
export async function dragMinimumMagnitude(magnitude: number) {
  const layout = { width: TRACK_WIDTH };
  await fireEvent(screen.getByTestId('magnitude-slider'), 'layout', { nativeEvent: { layout } });
  const x = SLIDER_INSET + TRACK_WIDTH * getScaleFraction(magnitude, MAGNITUDE_SCALE);
  await act(() =>
    fireGestureHandler(getByGestureTestId('magnitude-slider'), [
      { state: State.BEGAN, x: SLIDER_INSET },
      { state: State.ACTIVE, x },
      { state: State.END, x },
    ]),
  );
}

export function adjustThumb(label: string, actionName: 'increment' | 'decrement') {
  return fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

export async function savePreset(name: string) {
  await pressButton('Save this filter');
  await fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

import { render } from '@testing-library/react-native';
import { Gesture, GestureHandlerRootView } from 'react-native-gesture-handler';

import { NO_INSETS } from '@/globe/camera/viewport';
import { createGlobeView } from '@/globe/createGlobeView';
import { useGlobeGesture } from '@/globe/gestures/useGlobeGesture';
import { useGlobeRenderer } from '@/globe/useGlobeRenderer';
import { globe as globeStrings } from '@/i18n/en/globe';

import { createEvent } from '../support/factories';
import { createContent } from './globeFixtures';

jest.mock('@/globe/gestures/useGlobeGesture');
jest.mock('@/globe/useGlobeRenderer');

const GlobeView = createGlobeView({});
const PIN = { id: 'a', name: 'Home', latitude: 0, longitude: 0 };

it.each([
  ['a marker before a pin', [createEvent()], 'marker'],
  ['a pin before a boundary', [], 'pin'],
])('gives a contested tap to %s', async (_name, events, expected) => {
  const renderer = {
    setContent: jest.fn(),
    pickEvents: () => events,
    pickPin: () => PIN,
    pickBoundary: () => ({ id: 'japanTrench' }),
  };
  jest.mocked(useGlobeRenderer).mockReturnValue({ renderer, status: 'ready', surfaceProps: null });
  jest.mocked(useGlobeGesture).mockReturnValue(Gesture.Tap());
  const presses = [];
  await render(
    <GlobeView
      {...createContent()}
      accessibility={globeStrings.accessibility}
      insets={NO_INSETS}
      onEventsPress={() => presses.push('marker')}
      onPinPress={() => presses.push('pin')}
      onBoundaryPress={() => presses.push('boundary')}
      onStatusChange={jest.fn()}
    />,
    { wrapper: GestureHandlerRootView },
  );

  jest.mocked(useGlobeGesture).mock.lastCall[0].onTap({ x: 0, y: 0 });

  expect(presses).toEqual([expected]);
});

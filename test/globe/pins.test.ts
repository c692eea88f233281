import { getViewCenter } from '@/globe/camera/viewport';
import { pickPin } from '@/globe/places/pins';

import { FLAT_TERRAIN } from './globeFixtures';
import { createFrame, JAPAN_POSE } from './map/mapFixtures';

const frame = createFrame(JAPAN_POSE);
const center = getViewCenter(frame.viewport);
const pin = { ...JAPAN_POSE.target, id: 'a', name: 'Home' };

it.each([
  ['its head', -15, pin],
  ['the ground below it', 20, null],
])('resolves a tap on %s', (_name, offsetY, expected) => {
  expect(pickPin([pin], { ...center, y: center.y + offsetY }, frame, FLAT_TERRAIN)).toBe(expected);
});

it('picks the nearer of two pins', () => {
  const neighbor = { ...pin, id: 'b', longitude: pin.longitude + 0.5 };

  expect(pickPin([neighbor, pin], center, frame, FLAT_TERRAIN)).toBe(pin);
});

it('ignores a pin on the far side of the Earth', () => {
  const antipode = { ...pin, latitude: -pin.latitude, longitude: pin.longitude - 180 };

  expect(pickPin([antipode], center, frame, FLAT_TERRAIN)).toBeNull();
});

import { findNearestThumbIndex, moveThumb } from '@/components/ui/sliderScale';

const SCALE = { minimum: 2.5, maximum: 9, step: 0.1 };

it.each([
  ['snaps to a step', 0, 2.83, [2.8, 7]],
  ['stops at the minimum', 0, -4, [2.5, 7]],
  ['stops at the maximum', 1, 12, [4, 9]],
  ['stops one step below the upper thumb', 0, 8, [6.9, 7]],
  ['stops one step above the lower thumb', 1, 3, [4, 4.1]],
])('moveThumb %s', (_description, thumbIndex, value, expected) => {
  expect(moveThumb([4, 7], thumbIndex, value, SCALE)).toEqual(expected);
});

it('picks the upper of two adjacent thumbs for a touch above both', () => {
  expect(findNearestThumbIndex([5, 5.1], 5.3)).toBe(1);
});

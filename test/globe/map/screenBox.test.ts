import { Vector2 } from 'three/webgpu';

import { toRadians } from '@/domain/math';
import { isOverlapping } from '@/globe/map/labels/screenBox';

function createBox(x: number, y: number, angleDegrees: number) {
  const axis = new Vector2(Math.cos(toRadians(angleDegrees)), Math.sin(toRadians(angleDegrees)));
  return { center: new Vector2(x, y), axis, halfWidth: 50, halfHeight: 5 };
}

describe('isOverlapping', () => {
  it.each([
    ['boxes whose corners overlap', createBox(0, 0, 0), createBox(99, 9, 0), true],
    ['boxes side by side', createBox(0, 0, 0), createBox(101, 0, 0), false],
    ['crossing boxes', createBox(0, 0, 0), createBox(30, 40, 90), true],
    ['parallel diagonal boxes', createBox(0, 0, 45), createBox(20, 0, 45), false],
  ])('decides on %s', (_name, first, second, expected) => {
    expect(isOverlapping(first, second)).toBe(expected);
  });
});

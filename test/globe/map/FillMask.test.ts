import { Scene, type WebGPURenderer } from 'three/webgpu';

import { getDestination } from '@/domain/geodesy';
import { projectCoordinates, unprojectPoint } from '@/globe/camera/projection';
import type { GlobeFrame } from '@/globe/globeLayer';
import type { CameraPose } from '@/globe/globeView.types';
import { FillMask } from '@/globe/map/vector/FillMask';

import { createFrame } from './mapFixtures';

const POSE = { target: { latitude: 40.85, longitude: 28.6 }, distanceKm: 870 };
const RENDERER = { getPixelRatio: () => 1, setRenderTarget: () => {}, render: () => {} };

function renderMask(pose: Partial<CameraPose>) {
  const mask = new FillMask();
  const frame = createFrame(pose);
  mask.renderFills(RENDERER as unknown as WebGPURenderer, new Scene(), frame);
  return { mask, frame };
}

function panFrame({ pose, viewport }: GlobeFrame, bearingDegrees: number, distanceKm: number) {
  const target = getDestination(pose.target, bearingDegrees, distanceKm);
  return { ...createFrame({ ...pose, target }), viewport };
}

it('serves a view 250 km wide after a pan of 40 km', () => {
  const { mask, frame } = renderMask(POSE);

  expect(mask.coversView(panFrame(frame, 90, 40))).toBe(true);
});

it('serves no view after releaseImage', () => {
  const { mask, frame } = renderMask(POSE);

  mask.releaseImage();

  expect(mask.coversView(frame)).toBe(false);
});

it.each([0, 30, 60, 70])('holds all the ground of each view it serves at a tilt of %d°', tilt => {
  const { mask, frame } = renderMask({ ...POSE, tiltDegrees: tilt });
  const { viewport } = frame;
  const corners = [0, viewport.width].flatMap(x => [0, viewport.height].map(y => ({ x, y })));
  const servedFrames = [0, 45, 90, 135, 180]
    .flatMap(bearing => Array.from({ length: 80 }, (_, km) => panFrame(frame, bearing, km)))
    .filter(pannedFrame => mask.coversView(pannedFrame));

  const pointsOutside = servedFrames
    .flatMap(({ pose }) => corners.flatMap(corner => unprojectPoint(pose, viewport, corner) ?? []))
    .map(ground => projectCoordinates(frame.pose, viewport, ground))
    .filter(
      point =>
        point &&
        (Math.abs(2 * point.x - viewport.width) > mask.renderTarget.width ||
          Math.abs(2 * point.y - viewport.height) > mask.renderTarget.height),
    );

  expect(pointsOutside).toEqual([]);
});

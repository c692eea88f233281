import { createCameraDriver } from '../globeFixtures';

const JAPAN_BOX = [135, 33, 143, 41] as const;

function saveFlight() {
  const driver = createCameraDriver();
  driver.controller.fitBox(JAPAN_BOX);
  return { ...driver, view: driver.controller.saveView() };
}

it('stays current through its flight and a change of insets', () => {
  const { camera, view, runFrames } = saveFlight();

  camera.setInsets({ top: 0, right: 0, bottom: 600, left: 0 });
  runFrames();

  expect(view.isCurrent()).toBe(true);
});

it.each([
  ['a drag', ({ actions }) => actions.applyDrag({ x: 200, y: 300 }, { x: 210, y: 300 })],
  ['a pinch', ({ actions }) => actions.applyPinch({ x: 195, y: 312 }, 1.1)],
  ['a tilt', ({ actions }) => actions.applyTilt(-20)],
  ['a zoom button', ({ controller }) => controller.zoomBy(2)],
])('is not current after %s', (_name, moveCamera) => {
  const driver = saveFlight();
  driver.runFrames();

  moveCamera(driver);

  expect(driver.view.isCurrent()).toBe(false);
});

it('restores the pose', () => {
  const { camera, controller, view, runFrames } = saveFlight();
  const expectedPose = runFrames().at(-1);
  controller.fitEarth({ latitude: 0, longitude: 0 });
  runFrames();

  view.restoreView();
  runFrames();

  expect(camera.pose).toEqual(expectedPose);
});

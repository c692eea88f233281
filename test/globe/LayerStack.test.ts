import { Group } from 'three/webgpu';

import type { LayerDefinition } from '@/globe/globeLayer';
import { LayerStack } from '@/globe/renderer/LayerStack';

import { createContent } from './globeFixtures';
import { createFrame } from './map/mapFixtures';

function createLayer(name = '') {
  return {
    object: Object.assign(new Group(), { name }),
    setContent: jest.fn(),
    dispose: jest.fn(),
  };
}

function defineLayer(name: string, overrides: Partial<LayerDefinition> = {}): LayerDefinition {
  return { name, isNeeded: () => true, createLayer: () => createLayer(name), ...overrides };
}

function createStack(definitions: LayerDefinition[]) {
  const logError = jest.fn();
  const stack = new LayerStack(
    { requestFrame: () => {}, logError },
    createLayer('surface'),
    definitions,
  );
  stack.setContent(createContent());
  return {
    stack,
    logError,
    getLayerNames: () => stack.scene.children.map(({ name }) => name),
    runFrame: async () => {
      stack.updateFrame(createFrame({}));
      await jest.advanceTimersByTimeAsync(16);
    },
  };
}

beforeEach(() => jest.useFakeTimers());

it('creates one layer after each frame', async () => {
  const { runFrame, getLayerNames } = createStack([defineLayer('first'), defineLayer('second')]);

  await runFrame();
  expect(getLayerNames()).toEqual(['surface', 'first']);

  await runFrame();
  expect(getLayerNames()).toEqual(['surface', 'first', 'second']);
});

it('creates a layer only once the content needs it', async () => {
  const { stack, runFrame, getLayerNames } = createStack([
    defineLayer('user', { isNeeded: content => content.userPosition !== null }),
  ]);
  await runFrame();
  expect(getLayerNames()).toEqual(['surface']);

  stack.setContent(createContent({ userPosition: { latitude: 0, longitude: 0 } }));
  await runFrame();

  expect(getLayerNames()).toEqual(['surface', 'user']);
});

it('logs a layer that fails and creates the next', async () => {
  const error = new Error('ENOENT');
  const { runFrame, getLayerNames, logError } = createStack([
    defineLayer('line', { createLayer: () => Promise.reject(error) }),
    defineLayer('label'),
  ]);

  await runFrame();
  await runFrame();

  expect(logError).toHaveBeenCalledWith(expect.stringContaining('line'), error);
  expect(getLayerNames()).toEqual(['surface', 'label']);
});

it('disposes a layer that finishes loading after the stack was disposed', async () => {
  const layer = createLayer();
  const { stack, runFrame } = createStack([defineLayer('late', { createLayer: () => layer })]);

  const frame = runFrame();
  stack.dispose();
  await frame;

  expect(layer.dispose).toHaveBeenCalledTimes(1);
});

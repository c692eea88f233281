import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { PixelRatio } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { NO_INSETS } from '@/globe/camera/viewport';
import { createGlobeView } from '@/globe/createGlobeView';
import type { AssetReader, SurfaceProps } from '@/globe/globePlatform';
import type { GlobeViewProps } from '@/globe/globeView.types';
import type { GlobeRendererOptions } from '@/globe/renderer/createGlobeRenderer';
import { loadGlobeRenderer } from '@/globe/renderer/loadGlobeRenderer';
import { globe as globeStrings } from '@/i18n/en/globe';

import { setAppState } from '../support/appState';
import { createContent, VIEWPORT } from './globeFixtures';

jest.mock('@/globe/renderer/loadGlobeRenderer');

class FakeRenderer {
  state: 'paused' | 'running' | 'disposed' = 'paused';
  setContent = jest.fn();
  requestFrame = () => {};
  pickEvents = () => [];
  pickPin = () => null;
  pickBoundary = () => null;
  resume = () => this.setState('running');
  pause = () => this.setState('paused');
  dispose = () => this.setState('disposed');

  constructor(readonly options: GlobeRendererOptions) {}

  private setState(state: FakeRenderer['state']) {
    this.state = this.state === 'disposed' ? this.state : state;
  }
}

function WorkingSurface({ onReady }: SurfaceProps) {
  useEffect(() => onReady({ rendererParameters: {}, presentFrame: () => {} }), [onReady]);
  return null;
}

function SurfaceWithoutAdapter({ onUnsupported }: SurfaceProps) {
  useEffect(onUnsupported, [onUnsupported]);
  return null;
}

async function renderGlobe(Surface = WorkingSurface) {
  const renderers: FakeRenderer[] = [];
  jest.mocked(loadGlobeRenderer).mockImplementation(async options => {
    renderers.push(new FakeRenderer(options));
    return renderers.at(-1)!;
  });
  const GlobeView = createGlobeView({
    Surface,
    assetReader: {} as AssetReader,
    maxPixelRatio: 2,
    logError: jest.fn(),
  });
  const props: GlobeViewProps = {
    accessibility: globeStrings.accessibility,
    ...createContent(),
    isCovered: false,
    isTiltEnabled: false,
    insets: NO_INSETS,
    onEventsPress: jest.fn(),
    onPinPress: jest.fn(),
    onBoundaryPress: jest.fn(),
    onCameraIdle: jest.fn(),
    onStatusChange: jest.fn(),
  };
  await render(<GlobeView {...props} />, { wrapper: GestureHandlerRootView });
  await fireEvent(getGlobe(), 'layout', { nativeEvent: { layout: VIEWPORT } });
  return {
    renderers,
    onStatusChange: props.onStatusChange,
    getRendererStates: () => renderers.map(renderer => renderer.state),
    setProps: (changes: Partial<GlobeViewProps>) =>
      screen.rerender(<GlobeView {...props} {...changes} />),
  };
}

function getGlobe() {
  return screen.getByRole('img', { name: 'Globe' });
}

async function advanceOneSecond() {
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(async () => {
  jest.useFakeTimers();
  await setAppState('active');
});

it('reports loading, then ready', async () => {
  const { onStatusChange } = await renderGlobe();

  expect(jest.mocked(onStatusChange).mock.calls).toEqual([['loading'], ['ready']]);
});

it('reports a phone with no GPU adapter as unsupported', async () => {
  const { onStatusChange } = await renderGlobe(SurfaceWithoutAdapter);

  expect(onStatusChange).toHaveBeenLastCalledWith('unsupported');
});

it('caps the pixel ratio at the platform’s limit', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3.5);

  const { renderers } = await renderGlobe();

  expect(renderers[0].options.pixelRatio).toBe(2);
});

it('draws nothing for a render that changes no content', async () => {
  const { renderers, setProps } = await renderGlobe();

  await setProps({ onEventsPress: jest.fn() });

  expect(renderers[0].setContent).toHaveBeenCalledTimes(1);
});

it('pauses in the background and resumes on return', async () => {
  const { getRendererStates } = await renderGlobe();

  await setAppState('background');
  expect(getRendererStates()).toEqual(['paused']);

  await setAppState('active');
  expect(getRendererStates()).toEqual(['running']);
});

it('pauses while another screen covers it', async () => {
  const { getRendererStates, setProps } = await renderGlobe();

  await setProps({ isCovered: true });

  expect(getRendererStates()).toEqual(['paused']);
});

it('replaces a device lost in the background only on return', async () => {
  const { renderers, getRendererStates } = await renderGlobe();
  await setAppState('background');

  await act(async () => renderers[0].options.onDeviceLost());
  await advanceOneSecond();
  expect(getRendererStates()).toEqual(['disposed']);

  await setAppState('active');
  await advanceOneSecond();
  expect(getRendererStates()).toEqual(['disposed', 'running']);
});

it('zooms in on the screen reader’s action', async () => {
  const { renderers } = await renderGlobe();
  const { cameraState } = renderers[0].options;

  await fireEvent(getGlobe(), 'accessibilityAction', { nativeEvent: { actionName: 'zoomIn' } });

  expect(cameraState.finalPose.distanceKm).toBe(cameraState.pose.distanceKm / 2);
});

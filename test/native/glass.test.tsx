import { render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { BlurTarget } from '@/native/glass/BlurTarget';
import { GlassBackdrop } from '@/native/glass/GlassBackdrop';

jest.mock('@callstack/liquid-glass', () => ({ LiquidGlassView: 'LiquidGlassView' }));
jest.mock('@danielsaraldi/react-native-blur-view', () => ({
  BlurTarget: 'TargetView',
  BlurView: 'BlurView',
}));
jest.mock('@/native/glass/VisualEffectViewNativeComponent', () => 'VisualEffectView');

async function renderNativeViews(platform, version) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest.requireMock('@callstack/liquid-glass').isLiquidGlassSupported =
    platform === 'ios' && version >= 26;
  await render(
    <>
      <BlurTarget>
        <Text>Globe</Text>
      </BlurTarget>
      <GlassBackdrop borderRadius={20} colorScheme="dark" />
    </>,
  );
  return screen.container.queryAll(({ type }) => type !== 'View' && type !== 'Text');
}

it.each([
  ['ios', 26, ['LiquidGlassView']],
  ['ios', 18, ['VisualEffectView']],
  ['android', 31, ['TargetView', 'BlurView']],
  ['android', 30, []],
])('on %s %d uses %j', async (platform, version, expectedTypes) => {
  const views = await renderNativeViews(platform, version);

  expect(views.map(view => view.type)).toEqual(expectedTypes);
});

it('points the Android blur at the target', async () => {
  const [target, blur] = await renderNativeViews('android', 31);

  expect(blur.props.targetId).toBe(target.props.id);
});

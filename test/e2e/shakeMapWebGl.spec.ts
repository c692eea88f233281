import { DEFAULT_LAUNCH_OPTIONS } from './support/chromium';
import { test } from './support/fixtures';
import { expectColor, NULLARBOR, openShakeMap, VERY_STRONG_RGB } from './support/shakeMap';

test.use({ launchOptions: DEFAULT_LAUNCH_OPTIONS, contextOptions: { reducedMotion: 'reduce' } });

test('a Chromium with no WebGPU flags draws a ShakeMap', async ({ page, agency, agencyUrl }) => {
  const view = await openShakeMap({ page, agency, agencyUrl }, NULLARBOR.center, () => 7);

  await expectColor(page, view, NULLARBOR.land, VERY_STRONG_RGB.land);
  await expectColor(page, view, NULLARBOR.sea, VERY_STRONG_RGB.sea);
});

import { wrapLongitude } from '@/domain/geodesy';

import { test } from './support/fixtures';
import { expectColor, NULLARBOR, openShakeMap, VERY_STRONG_RGB } from './support/shakeMap';

const MODERATE_SEA_RGB = [24, 40, 74];

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a ShakeMap covers grayed land, and is fainter at sea', async ({
  page,
  agency,
  agencyUrl,
}) => {
  const view = await openShakeMap({ page, agency, agencyUrl }, NULLARBOR.center, () => 7);

  await expectColor(page, view, NULLARBOR.land, VERY_STRONG_RGB.land);
  await expectColor(page, view, NULLARBOR.sea, VERY_STRONG_RGB.sea);
});

test('a ShakeMap is drawn on both sides of 180°', async ({ page, agency, agencyUrl }) => {
  const view = await openShakeMap(
    { page, agency, agencyUrl },
    { latitude: 10, longitude: 179.99 },
    ({ longitude }) => (wrapLongitude(longitude) > 0 ? 5 : 7),
  );

  await expectColor(page, view, { latitude: 10.2, longitude: 179.8 }, MODERATE_SEA_RGB);
  await expectColor(page, view, { latitude: 10.2, longitude: -179.8 }, VERY_STRONG_RGB.sea);
});

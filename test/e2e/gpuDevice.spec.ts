import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { openGlobeWithMarker } from './support/globeMarker';

/** Runs in the page. */
function observeDevice() {
  const { requestDevice } = GPUAdapter.prototype;
  GPUAdapter.prototype.requestDevice = async function (descriptor) {
    const device = await requestDevice.call(this, descriptor);
    const optionalFeatures = [...device.features].filter(
      name => name !== 'core-features-and-limits',
    );
    const errors = [];
    device.addEventListener('uncapturederror', event => errors.push(event.error.message));
    Object.assign(window, { deviceRecord: { optionalFeatures, errors } });
    return device;
  };
}

test('the globe draws without errors on a GPU device with no optional features', async ({
  page,
  agency,
  agencyUrl,
}) => {
  await page.addInitScript(observeDevice);

  await openGlobeWithMarker({ page, agency, agencyUrl });

  expect(await page.evaluate('window.deviceRecord')).toEqual({ optionalFeatures: [], errors: [] });
});

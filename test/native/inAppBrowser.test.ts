import { Linking } from 'react-native';
import NativeBrowser from 'react-native-inappbrowser-reborn';

import { createInAppBrowser } from '@/native/inAppBrowser';

jest.mock('react-native-inappbrowser-reborn', () => ({ isAvailable: jest.fn(), open: jest.fn() }));

const PAGE_URL = 'https://earthquake.usgs.gov/earthquakes/eventpage/us7000abcd';

beforeEach(() => {
  jest.clearAllMocks();
  NativeBrowser.isAvailable.mockResolvedValue(true);
});

it('opens one browser for a double tap', async () => {
  const browser = createInAppBrowser();

  await Promise.all([browser.openUrl(PAGE_URL), browser.openUrl(PAGE_URL)]);

  expect(NativeBrowser.open.mock.calls).toEqual([[PAGE_URL]]);
});

it('opens again after a failure', async () => {
  const browser = createInAppBrowser();
  NativeBrowser.open.mockRejectedValueOnce(new Error('No activity'));
  await expect(browser.openUrl(PAGE_URL)).rejects.toThrow('No activity');

  await browser.openUrl(PAGE_URL);

  expect(NativeBrowser.open).toHaveBeenCalledTimes(2);
});

it('uses the default browser on a device without Custom Tabs', async () => {
  NativeBrowser.isAvailable.mockResolvedValue(false);

  await createInAppBrowser().openUrl(PAGE_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(PAGE_URL);
});

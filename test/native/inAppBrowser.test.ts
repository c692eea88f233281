import { Linking, NativeModules } from 'react-native';

const PAGE_URL = 'https://earthquake.usgs.gov/earthquakes/eventpage/us7000abcd';

/** The iOS module, which settles `open` only through its own `close` or Done button. */
const browserModule = {
  hasCustomTabs: true,
  presentedControllers: [],
  resolveOpen: null,
  isAvailable: async () => browserModule.hasCustomTabs,
  async open({ url }) {
    if (this.resolveOpen) {
      throw new Error('Another InAppBrowser is already being presented.');
    }
    this.presentedControllers.push(url);
    return new Promise(resolve => (this.resolveOpen = resolve));
  },
  close() {
    setTimeout(() => {
      this.presentedControllers.pop();
      this.resolveOpen?.({ type: 'dismiss' });
      this.resolveOpen = null;
    });
  },
};
NativeModules.RNInAppBrowser = browserModule;
const { createInAppBrowser } = require('@/native/inAppBrowser');

let browser;

async function tapLink() {
  browser.openUrl(PAGE_URL);
  await jest.runAllTimersAsync();
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(browserModule, {
    hasCustomTabs: true,
    presentedControllers: [],
    resolveOpen: null,
  });
  browser = createInAppBrowser();
});

it('opens one browser for a double tap', async () => {
  await Promise.all([tapLink(), tapLink()]);

  expect(browserModule.presentedControllers).toEqual([PAGE_URL]);
});

it('resolves closeBrowser only after the dismissal', async () => {
  await tapLink();

  const controllerCount = browser
    .closeBrowser()
    .then(() => browserModule.presentedControllers.length);
  await jest.runAllTimersAsync();

  await expect(controllerCount).resolves.toBe(0);
});

it('opens a link again after closeBrowser', async () => {
  await tapLink();
  await Promise.all([browser.closeBrowser(), jest.runAllTimersAsync()]);

  await tapLink();

  expect(browserModule.presentedControllers).toEqual([PAGE_URL]);
});

it("does not dismiss the app's own modal when no page is open", async () => {
  browserModule.presentedControllers.push('Paywall');

  await Promise.all([browser.closeBrowser(), jest.runAllTimersAsync()]);

  expect(browserModule.presentedControllers).toEqual(['Paywall']);
});

it('opens again after a failure', async () => {
  jest.spyOn(browserModule, 'open').mockRejectedValueOnce(new Error('No activity'));
  await expect(browser.openUrl(PAGE_URL)).rejects.toThrow('No activity');

  await tapLink();

  expect(browserModule.presentedControllers).toEqual([PAGE_URL]);
});

it('uses the default browser on a device without Custom Tabs', async () => {
  browserModule.hasCustomTabs = false;

  await browser.openUrl(PAGE_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(PAGE_URL);
});

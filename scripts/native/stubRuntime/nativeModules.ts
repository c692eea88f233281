import { readFileSync } from 'node:fs';
import path from 'node:path';

import { WINDOW_FRAME } from './fabric';
import { createStub, type StubHost } from './stubHost';
import { installWebGpu } from './webGpu';

const NETWORK_LATENCY_MS = 300;
const BACKGROUND_FETCH_AVAILABLE = 2;
const DISPLAY_METRICS = { ...WINDOW_FRAME, scale: 3, fontScale: 1 };

function withConstants(constants: object): object {
  return { ...constants, getConstants: () => constants };
}

function createNitroProxy({ eventLoop, storedValues }: StubHost): object {
  function createMMKV({ id }: { id: string }): object {
    const values = (storedValues[id] ??= {});
    return createStub({
      getString: (key: string) => values[key],
      set: (key: string, value: string) => (values[key] = value),
      remove: (key: string) => delete values[key],
      getAllKeys: () => Object.keys(values),
    });
  }

  const hybridObjects: Record<string, object> = {
    MMKVFactory: { createMMKV },
    RnIap: {
      initConnection: () => eventLoop.resolveLater(true),
      getAvailablePurchases: () => eventLoop.resolveLater([]),
      getActiveSubscriptions: () => eventLoop.resolveLater([]),
    },
  };
  return createStub({ createHybridObject: (name: string) => createStub(hybridObjects[name]) });
}

function createNetworking({ eventLoop, emitDeviceEvent, fetchText }: StubHost): object {
  function postEvent(eventName: string, ...payload: unknown[]): void {
    eventLoop.postTask(() => emitDeviceEvent(eventName, payload), NETWORK_LATENCY_MS);
  }

  return {
    sendRequest: (_method: string, url: string, requestId: number) =>
      eventLoop.postNativeWork(async () => {
        try {
          const { status, body } = await fetchText(url);
          postEvent('didReceiveNetworkResponse', requestId, status, {}, url);
          postEvent('didReceiveNetworkData', requestId, body);
          postEvent('didCompleteNetworkResponse', requestId, null);
        } catch (error) {
          postEvent('didCompleteNetworkResponse', requestId, String(error));
        }
      }),
  };
}

function createFileModules({ appGlobal, assetDirectory, eventLoop }: StubHost): object {
  const buffers: ArrayBuffer[] = [];

  function readAsset(assetPath: string, convert: (bytes: Buffer) => unknown): Promise<unknown> {
    return new Promise(resolve =>
      eventLoop.postNativeWork(() => {
        const result = convert(readFileSync(path.join(assetDirectory, assetPath)));
        eventLoop.postTask(() => resolve(result));
      }),
    );
  }

  return {
    AppFiles: {
      loadAsset: (assetPath: string) =>
        readAsset(assetPath, bytes => buffers.push(new appGlobal.Uint8Array(bytes).buffer) - 1),
      takeBuffer: (bufferId: number) => buffers[bufferId],
    },
    // The launch benchmark's baseline reads its assets through this module.
    ReactNativeFs: {
      ...withConstants({}),
      readFileAssets: (assetPath: string) =>
        readAsset(assetPath, bytes => bytes.toString('base64')),
    },
  };
}

/** Returns the lookup of an Android phone's modules. An unlisted module ignores every call. */
export function createNativeModules(
  host: StubHost,
  appState: 'active' | 'background',
): (name: string) => object | null {
  const { appGlobal, eventLoop } = host;
  const resolveWith = (value: unknown) => () => eventLoop.resolveLater(value);
  const installGlobal = (name: string, value: object) => () => Boolean((appGlobal[name] = value));

  const modules: Record<string, object | null | undefined> = {
    ...createFileModules(host),
    AccessibilityInfo: {
      isReduceMotionEnabled: (resolve: (value: boolean) => void) => resolve(false),
    },
    Appearance: { getColorScheme: () => 'dark' },
    AppState: withConstants({ initialAppState: appState }),
    BlobModule: null,
    DeviceInfo: withConstants({ Dimensions: { window: DISPLAY_METRICS, screen: DISPLAY_METRICS } }),
    I18nManager: withConstants({ isRTL: false }),
    IntentAndroid: { getInitialURL: resolveWith(null) },
    NativeDOMCxx: { getBoundingClientRect: () => Object.values(WINDOW_FRAME) },
    NativeIdleCallbacksCxx: { requestIdleCallback: (run: () => void) => eventLoop.postTimer(run) },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: () => eventLoop.getElapsedMs() },
    Networking: createNetworking(host),
    NitroModules: {
      install() {
        appGlobal.NitroModulesProxy = createNitroProxy(host);
      },
    },
    NotifeeApiModule: {
      getNotificationSettings: resolveWith({ authorizationStatus: 1 }),
      getDisplayedNotifications: resolveWith([]),
      getInitialNotification: resolveWith(null),
      isChannelBlocked: resolveWith(false),
      createChannel: resolveWith(null),
      displayNotification: resolveWith(null),
    },
    PlatformConstants: withConstants({
      Version: 36,
      reactNativeVersion: { major: 0, minor: 88, patch: 2 },
    }),
    ReanimatedModule: {
      installTurboModule: installGlobal('__reanimatedModuleProxy', createStub()),
    },
    RNBackgroundFetch: {
      status: resolveWith(BACKGROUND_FETCH_AVAILABLE),
      finish: () => host.recordMilestone('backgroundTaskFinished'),
    },
    RNCSafeAreaContext: withConstants({
      initialWindowMetrics: {
        frame: WINDOW_FRAME,
        insets: { top: 24, right: 0, bottom: 24, left: 0 },
      },
    }),
    RNGestureHandlerModule: { installUIRuntimeBindings: () => true },
    RNLocalize: {
      getLocales: () => [{ languageTag: 'en-US', languageCode: 'en', countryCode: 'US' }],
      getCountry: () => 'US',
      getTimeZone: () => 'America/Los_Angeles',
      uses24HourClock: () => false,
    },
    RNPermissions: { check: resolveWith('denied') },
    RNShare: withConstants({}),
    SourceCode: withConstants({ scriptURL: 'assets://index.android.bundle' }),
    StatusBarManager: withConstants({ HEIGHT: 24 }),
    WebGPUModule: { install: () => installWebGpu(host) },
    // Worklets are serialized on the JS thread, and run on the UI thread, which is not simulated.
    WorkletsModule: {
      installTurboModule: installGlobal(
        '__workletsModuleProxy',
        createStub({ getStaticFeatureFlag: () => false, runOnUISync() {} }, () => ({})),
      ),
    },
  };
  return name => (modules[name] === null ? null : createStub(modules[name]));
}

import type { EventLoop } from './EventLoop';

/** The global object of the context that runs the bundle. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export type AppGlobal = Record<string, any>;

/** MMKV's content, by instance id and key. */
export type StoredValues = Record<string, Record<string, string>>;

export type Milestone =
  'screenRendered' | 'pipelineCreated' | 'framePresented' | 'backgroundTaskFinished';

export interface StubDevice {
  launchUtc: number;
  /** The app's writes change it. */
  storedValues: StoredValues;
  /** Rejects when the device is offline. */
  fetchText(url: string): Promise<{ status: number; body: string }>;
}

export interface StubHost extends StubDevice {
  appGlobal: AppGlobal;
  eventLoop: EventLoop;
  assetDirectory: string;
  emitDeviceEvent(eventName: string, payload: unknown): void;
  recordMilestone(name: Milestone): void;
}

function ignoreCall(): void {}

/** An object with `members`, whose every other property is `defaultMethod`. */
export function createStub(
  members: object = {},
  defaultMethod: () => unknown = ignoreCall,
): object {
  return new Proxy(members, {
    // With a `then` method, the stub would count as a promise.
    get: (target, key) =>
      key in target || key === 'then' ? Reflect.get(target, key) : defaultMethod,
  });
}

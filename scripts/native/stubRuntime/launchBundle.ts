// Runs an Android release bundle in Node, with stubs in place of the native modules.
import { readFileSync } from 'node:fs';
import vm from 'node:vm';

import { name as appName } from '../../../app.json';
import type { ReleaseBundle } from '../releaseBundle';
import { EventLoop } from './EventLoop';
import { createFabricUiManager, createRuntimeScheduler } from './fabric';
import { createNativeModules } from './nativeModules';
import type { AppGlobal, Milestone, StubDevice, StubHost } from './stubHost';

type ModuleFactory = (...factoryArguments: unknown[]) => void;

export interface CompiledBundle extends ReleaseBundle {
  script: vm.Script;
}

export interface LaunchRecord {
  taskDurationsMs: number[];
  /** In order of occurrence, with an index into `taskDurationsMs`. */
  milestones: { name: Milestone; taskIndex: number }[];
  evaluatedModulePaths: string[];
  /** What reached the system log at error level. */
  loggedErrors: string[];
}

const LAUNCH_DURATION_MS = 30_000;
const ERROR_LOG_LEVEL = 3;

export function compileBundle(bundle: ReleaseBundle): CompiledBundle {
  const source = readFileSync(bundle.bundlePath, 'utf8');
  return { ...bundle, script: new vm.Script(source, { filename: bundle.bundlePath }) };
}

/** The globals that Hermes and React Native's C++ runtime define. */
function installRuntimeGlobals(host: StubHost): void {
  const { appGlobal, eventLoop, launchUtc } = host;
  const cancelTask = (id: number): void => eventLoop.cancelTask(id);

  function postInterval(run: () => void, intervalMs: number, previousId?: number): number {
    const id = eventLoop.postTimer(
      () => {
        postInterval(run, intervalMs, id);
        run();
      },
      intervalMs,
      previousId,
    );
    return id;
  }

  appGlobal.Date.now = () => launchUtc + Math.floor(eventLoop.getElapsedMs());
  Object.assign(appGlobal, {
    HermesInternal: { hasPromise: () => true },
    TextDecoder,
    TextEncoder,
    atob,
    btoa,
    setTimeout: (run: () => void, delayMs?: number) => eventLoop.postTimer(run, delayMs),
    setInterval: (run: () => void, intervalMs: number) => postInterval(run, intervalMs),
    requestAnimationFrame: (run: (elapsedMs: number) => void) =>
      eventLoop.postTimer(() => run(eventLoop.getElapsedMs())),
    clearTimeout: cancelTask,
    clearInterval: cancelTask,
    cancelAnimationFrame: cancelTask,
    nativeFabricUIManager: createFabricUiManager(host),
    nativeRuntimeScheduler: createRuntimeScheduler(eventLoop),
    RN$Bridgeless: true,
    RN$handleException(error: unknown, isFatal: boolean) {
      if (isFatal) {
        throw error;
      }
    },
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
  });
}

/** Wraps `__d`, with which the bundle defines each module, once Metro's runtime assigns it. */
function observeModuleEvaluation(appGlobal: AppGlobal, onEvaluate: (id: number) => void): void {
  let defineModule: (factory: ModuleFactory, id: number, dependencyIds: number[]) => void;
  Object.defineProperty(appGlobal, '__d', {
    set: value => (defineModule = value),
    get: (): typeof defineModule => (factory, id, dependencyIds) =>
      defineModule(
        (...factoryArguments) => {
          onEvaluate(id);
          factory(...factoryArguments);
        },
        id,
        dependencyIds,
      ),
  });
}

/** Starts the app in a new context, and returns what happened in its first 30 seconds. */
export async function launchBundle(
  { script, modulePaths, assetDirectory }: CompiledBundle,
  device: StubDevice,
  mode: 'foreground' | 'headless',
): Promise<LaunchRecord> {
  // A contextified global would make each access to a global variable many times slower.
  const appGlobal: AppGlobal = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  const eventLoop = new EventLoop();
  const { taskDurationsMs } = eventLoop;
  const record: LaunchRecord = {
    taskDurationsMs,
    milestones: [],
    evaluatedModulePaths: [],
    loggedErrors: [],
  };
  const host: StubHost = {
    ...device,
    appGlobal,
    assetDirectory,
    eventLoop,
    emitDeviceEvent: (eventName, payload) =>
      appGlobal.__rctDeviceEventEmitter.emit(eventName, payload),
    recordMilestone: name => record.milestones.push({ name, taskIndex: taskDurationsMs.length }),
  };
  const getModule = createNativeModules(host, mode === 'headless' ? 'background' : 'active');

  installRuntimeGlobals(host);
  observeModuleEvaluation(appGlobal, id => record.evaluatedModulePaths.push(modulePaths[id]));
  Object.assign(appGlobal, {
    nativeModuleProxy: new Proxy({}, { get: (_target, name) => getModule(String(name)) }),
    nativeLoggingHook: (message: string, level: number) =>
      level === ERROR_LOG_LEVEL && record.loggedErrors.push(message),
  });

  eventLoop.postTask(() => script.runInContext(appGlobal));
  eventLoop.postTask(() =>
    mode === 'headless'
      ? appGlobal.RN$AppRegistry.startHeadlessTask(1, 'BackgroundFetch', { taskId: 'fetch' })
      : appGlobal.RN$AppRegistry.runApplication(appName, { rootTag: 1, fabric: true }),
  );
  await eventLoop.runUntil(LAUNCH_DURATION_MS);
  return record;
}

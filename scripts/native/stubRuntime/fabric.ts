import type { EventLoop } from './EventLoop';
import { createStub, type StubHost } from './stubHost';

type EventHandler = (instanceHandle: object, eventName: string, payload: object) => void;
type SchedulerCallback = (hasTimedOut: boolean) => SchedulerCallback | null | undefined;

interface ViewProps {
  testID?: string;
  onLayout?: boolean;
}

export const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 };

const FIRST_SCREEN_TEST_ID = 'status-pill';

/** Computes no layout: each view that asks for its frame gets the window's. */
export function createFabricUiManager({ eventLoop, recordMilestone }: StubHost): object {
  let dispatchEvent: EventHandler;

  function createNode(
    _tag: number,
    _viewName: string,
    _rootTag: number,
    props: ViewProps | null,
    instanceHandle: object,
  ): object {
    if (props?.onLayout) {
      eventLoop.postTask(() =>
        dispatchEvent(instanceHandle, 'topLayout', { layout: WINDOW_FRAME }),
      );
    }
    if (props?.testID === FIRST_SCREEN_TEST_ID) {
      recordMilestone('screenRendered');
    }
    return {};
  }

  return createStub(
    { createNode, registerEventHandler: (handler: EventHandler) => (dispatchEvent = handler) },
    () => ({}),
  );
}

/** Runs each of React's scheduled callbacks as a task, in order of arrival. */
export function createRuntimeScheduler(eventLoop: EventLoop): object {
  function scheduleCallback(callback: SchedulerCallback, previousId?: number): number {
    const id = eventLoop.postTask(
      () => {
        const continuation = callback(false);
        if (typeof continuation === 'function') {
          scheduleCallback(continuation, id);
        }
      },
      0,
      previousId,
    );
    return id;
  }

  return createStub({
    unstable_scheduleCallback: (_priority: unknown, callback: SchedulerCallback) =>
      scheduleCallback(callback),
    unstable_cancelCallback: (id: number) => eventLoop.cancelTask(id),
    unstable_now: () => eventLoop.getElapsedMs(),
  });
}

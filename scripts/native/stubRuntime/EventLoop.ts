import { setImmediate as drainMicrotasks } from 'node:timers/promises';

interface Task {
  id: number;
  dueMs: number;
  run: () => void;
}

const FRAME_INTERVAL_MS = 1000 / 60;

/** The JS thread of a phone. Its time advances while a task runs, and skips the waits between. */
export class EventLoop {
  /** The JS time of each finished task, its microtasks included. */
  readonly taskDurationsMs: number[] = [];

  private tasks: Task[] = [];
  private readonly nativeWork: (() => unknown)[] = [];
  private lastTaskId = 0;
  private taskStartMs = 0;
  /** Null between tasks. */
  private realTaskStartMs: number | null = null;

  /** The time since the launch. */
  getElapsedMs(): number {
    const taskMs = this.realTaskStartMs === null ? 0 : performance.now() - this.realTaskStartMs;
    return this.taskStartMs + taskMs;
  }

  postTask(run: () => void, delayMs = 0, id = ++this.lastTaskId): number {
    this.tasks.push({ id, dueMs: this.getElapsedMs() + delayMs, run });
    return id;
  }

  /** React Native fires a timer at the first display frame after its delay. */
  postTimer(run: () => void, delayMs = 0, id?: number): number {
    const frameOffsetMs = (this.getElapsedMs() + delayMs) % FRAME_INTERVAL_MS;
    return this.postTask(run, delayMs + FRAME_INTERVAL_MS - frameOffsetMs, id);
  }

  /** Runs `run` after the current task and outside its timing, as another thread would. */
  postNativeWork(run: () => unknown): void {
    this.nativeWork.push(run);
  }

  cancelTask(id: number): void {
    this.tasks = this.tasks.filter(task => task.id !== id);
  }

  /** The result of an asynchronous native method, which arrives in a task of its own. */
  resolveLater<Value>(value?: Value): Promise<Value | undefined> {
    return new Promise(resolve => this.postTask(() => resolve(value)));
  }

  /** Runs the tasks that are due within `endMs` of the launch. */
  async runUntil(endMs: number): Promise<void> {
    for (;;) {
      const task = this.tasks.sort((first, second) => first.dueMs - second.dueMs).at(0);
      if (!task || task.dueMs > endMs) {
        return;
      }
      this.tasks.shift();
      await this.runTask(task);
      await Promise.all(this.nativeWork.splice(0).map(run => run()));
    }
  }

  private async runTask({ dueMs, run }: Task): Promise<void> {
    this.taskStartMs = Math.max(this.taskStartMs, dueMs);
    this.realTaskStartMs = performance.now();
    const startUsage = process.cpuUsage();
    run();
    await drainMicrotasks();
    const wallMs = performance.now() - this.realTaskStartMs;
    const { user, system } = process.cpuUsage(startUsage);
    // Other processes inflate wall time, and the garbage collector's threads inflate CPU time.
    this.taskDurationsMs.push(Math.min(wallMs, (user + system) / 1000));
    this.taskStartMs += wallMs;
    this.realTaskStartMs = null;
  }
}

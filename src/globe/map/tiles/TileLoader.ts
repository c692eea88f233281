import type { LayerContext } from '../../globeLayer';

const MAX_CONCURRENT_LOADS = 3;

/** Runs `loadTile` for a queue of asset paths, a few at a time. */
export class TileLoader {
  private readonly loadingPaths = new Set<string>();
  private queuedPaths: string[] = [];

  constructor(
    private readonly loadTile: (path: string) => Promise<void>,
    private readonly logError: LayerContext['logError'],
  ) {}

  /** Replaces the queue. Loads that have started continue. */
  setQueue(paths: readonly string[]): void {
    this.queuedPaths = paths.filter(path => !this.loadingPaths.has(path));
    this.startQueuedLoads();
  }

  private startQueuedLoads(): void {
    const paths = this.queuedPaths.splice(0, MAX_CONCURRENT_LOADS - this.loadingPaths.size);
    paths.forEach(path => this.runLoad(path));
  }

  private async runLoad(path: string): Promise<void> {
    this.loadingPaths.add(path);
    try {
      await this.loadTile(path);
    } catch (error) {
      // The coarser level stays visible, and the next change of view tries again.
      this.logError(`Map tile ${path} failed to load`, error);
    }
    this.loadingPaths.delete(path);
    this.startQueuedLoads();
  }
}

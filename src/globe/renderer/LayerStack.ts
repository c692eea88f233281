import { Scene } from 'three/webgpu';

import { yieldToEventLoop } from '@/scheduling/timeSlicing';

import type { GlobeFrame, GlobeLayer, LayerContext, LayerDefinition } from '../globeLayer';
import type { GlobeContent } from '../globeView.types';

/** The layers of the scene. Each is created when it is first needed, in a task of its own. */
export class LayerStack {
  readonly scene = new Scene();
  /** In the order of their definitions, after the surface. */
  layers: readonly GlobeLayer[];
  /** Parallel to `definitions`, with a hole for each layer that has not been created. */
  private readonly createdLayers: GlobeLayer[] = [];
  private pendingDefinitions: readonly LayerDefinition[];
  private content: GlobeContent | null = null;
  private state: 'idle' | 'creating' | 'disposed' = 'idle';

  constructor(
    private readonly context: Pick<LayerContext, 'requestFrame' | 'logError'>,
    private readonly surfaceLayer: GlobeLayer,
    private readonly definitions: readonly LayerDefinition[],
  ) {
    this.scene.add(surfaceLayer.object);
    // Shaders position every vertex, so no object has a transform.
    this.scene.matrixWorldAutoUpdate = false;
    this.layers = [surfaceLayer];
    this.pendingDefinitions = definitions;
  }

  setContent(content: GlobeContent): void {
    this.content = content;
    this.layers.forEach(layer => layer.setContent?.(content));
  }

  updateFrame(frame: GlobeFrame): void {
    this.layers.forEach(layer => layer.updateFrame?.(frame));
    const { content, pendingDefinitions } = this;
    if (this.state === 'idle' && content) {
      const definition = pendingDefinitions.find(({ isNeeded }) => isNeeded(content, frame));
      if (definition) {
        this.addLayer(definition);
      }
    }
  }

  dispose(): void {
    this.state = 'disposed';
    this.layers.forEach(layer => layer.dispose());
  }

  private async addLayer(definition: LayerDefinition): Promise<void> {
    this.state = 'creating';
    this.pendingDefinitions = this.pendingDefinitions.filter(other => other !== definition);
    await yieldToEventLoop();
    try {
      this.insertLayer(await definition.createLayer(), this.definitions.indexOf(definition));
    } catch (error) {
      this.context.logError(`The globe's ${definition.name} layer failed to load`, error);
    }
    if (this.state === 'creating') {
      this.state = 'idle';
      this.context.requestFrame();
    }
  }

  private insertLayer(layer: GlobeLayer, index: number): void {
    if (this.state === 'disposed' || !this.content) {
      layer.dispose();
      return;
    }
    layer.setContent?.(this.content);
    this.createdLayers[index] = layer;
    this.layers = [this.surfaceLayer, ...Object.values(this.createdLayers)];
    this.scene.add(layer.object);
  }
}

import type { ComponentType } from 'react';
import type { WebGPURendererParameters } from 'three/webgpu';

/** An `ImageBitmap`: top row first, not premultiplied, with no colour conversion. */
export interface DecodedImage {
  readonly width: number;
  readonly height: number;
  close(): void;
}

/** Reads the bundled map assets. Each `path` is relative to assets/map. */
export interface AssetReader {
  readImage(path: string): Promise<DecodedImage>;
  readBytes(path: string): Promise<ArrayBuffer>;
}

export interface DrawingSurface {
  rendererParameters: Pick<WebGPURendererParameters, 'canvas' | 'context' | 'device'>;
  /** Shows the frame that was just rendered. */
  presentFrame(): void;
}

export interface SurfaceProps {
  onReady: (surface: DrawingSurface) => void;
  /** Called instead of `onReady` when the device has no GPU adapter. */
  onUnsupported: () => void;
}

export interface GlobePlatform {
  /** Fills its parent. It is mounted again after a device loss. */
  Surface: ComponentType<SurfaceProps>;
  assetReader: AssetReader;
  /** The most pixels per point that are drawn. A higher ratio costs fill rate. */
  maxPixelRatio: number;
  logError: (message: string, error: unknown) => void;
}

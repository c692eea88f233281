import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Implemented by AppFilesModule.kt on Android and QGAppFiles.mm on iOS. */
export interface Spec extends TurboModule {
  /**
   * Reads a packaged file off the JS thread, and resolves with the id to pass to `takeBuffer`.
   * Codegen allows an ArrayBuffer only as the result of a synchronous method.
   */
  loadAsset(path: string): Promise<number>;
  /** Transfers the buffer to JS without a copy. Each `bufferId` is valid once. */
  takeBuffer(bufferId: number): ArrayBuffer;
  /** Writes `text` as UTF-8 where the OS may delete it later, and resolves with the file's URL. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;
}

// Codegen requires the interface name `Spec` and a default export.
export default TurboModuleRegistry.getEnforcing<Spec>('AppFiles');

export interface OutputFile {
  /** Relative to the output directory. */
  path: string;
  content: string | NodeJS.ArrayBufferView;
}

export function createAssetFile(assetPath: string, content: NodeJS.ArrayBufferView): OutputFile {
  return { path: `assets/map/${assetPath}`, content };
}

export function createDataFile(name: string, namedExports: object): OutputFile {
  return { path: `src/data/generated/${name}.json`, content: JSON.stringify(namedExports) };
}

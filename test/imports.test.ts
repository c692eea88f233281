import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LOCAL_IMPORT_PATTERN = /(?:from |import[ (])'((?:@\/|\.)[^']+)'/g;

function resolveImport(importerPath: string, specifier: string) {
  const basePath = specifier.startsWith('@/')
    ? path.join('src', specifier.slice(2))
    : path.join(path.dirname(importerPath), specifier);
  return [`${basePath}.ts`, `${basePath}.tsx`, path.join(basePath, 'index.ts')].filter(existsSync);
}

/** Maps each module to the modules that it imports, type-only imports included. */
function readImportGraph(...directories: string[]) {
  const filePaths = directories
    .flatMap(directory =>
      readdirSync(directory, { recursive: true }).map(name => path.join(directory, String(name))),
    )
    .filter(filePath => /\.tsx?$/.test(filePath));
  return new Map(
    filePaths.map(filePath => {
      const matches = [...readFileSync(filePath, 'utf8').matchAll(LOCAL_IMPORT_PATTERN)];
      return [filePath, matches.flatMap(([, specifier]) => resolveImport(filePath, specifier))];
    }),
  );
}

function findCycles(graph: Map<string, string[]>) {
  const cycles: string[][] = [];
  const visitedPaths = new Set<string>();

  function visitModule(filePath: string, importerPaths: string[]) {
    if (importerPaths.includes(filePath)) {
      cycles.push(importerPaths.slice(importerPaths.indexOf(filePath)));
    } else if (!visitedPaths.has(filePath)) {
      visitedPaths.add(filePath);
      graph.get(filePath)?.forEach(other => visitModule(other, [...importerPaths, filePath]));
    }
  }

  graph.forEach((_imports, filePath) => visitModule(filePath, []));
  return cycles;
}

it('has no import cycle', () => {
  expect(findCycles(readImportGraph('src', 'dev', 'scripts', 'bench', 'test'))).toEqual([]);
});

it('imports nothing from test/ into dev/', () => {
  const importedPaths = [...readImportGraph('dev').values()].flat();

  expect(importedPaths.filter(filePath => filePath.startsWith(`test${path.sep}`))).toEqual([]);
});

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const STRINGS_PATH_PATTERN = /^src\/i18n\/\w+\//;
/** Holds the ids of plates and boundaries. */
const TECTONIC_DATA_PATH = 'src/data/generated/plateBoundaries.json';

/** A string or template literal that reads as a key, and the option `returnObjects` after it. */
const KEY_LITERAL_PATTERN = /['"`](\w+\.(?:[\w.]|\$\{[^}]*\})+)['"`](,\s*\{\s*returnObjects)?/g;

function readSourceText(): string {
  return readdirSync('src', { recursive: true, encoding: 'utf8' })
    .map(name => path.join('src', name))
    .filter(filePath => /\.tsx?$/.test(filePath) && !STRINGS_PATH_PATTERN.test(filePath))
    .map(filePath => readFileSync(filePath, 'utf8'))
    .join('\n');
}

/** Captures each `${…}` of the literal, and last the path below a key that returns an object. */
function createKeyPattern([, literal, returnsObjects]: RegExpMatchArray): RegExp {
  const pattern = literal.replace(/\$\{[^}]*\}/g, '(\\w+)').replaceAll('.', '\\.');
  return new RegExp(`^${pattern}(${returnsObjects ? '\\..+' : ''})$`);
}

/**
 * The `keys` that no literal in the source can select. A part that the code computes must occur
 * in the source as a word, so a leftover key with a common name can go unnoticed.
 */
export function findUnusedKeys(keys: string[], sourceText = readSourceText()): string[] {
  const keyPatterns = [...sourceText.matchAll(KEY_LITERAL_PATTERN)].map(createKeyPattern);
  const words = new Set(sourceText.match(/\w+/g));
  const ids = new Set([
    ...(sourceText.match(/(?<=['"])\w+(?=['"])|\w+(?=: )/g) ?? []),
    ...readFileSync(TECTONIC_DATA_PATH, 'utf8').match(/[a-z]+/gi)!,
  ]);

  function isSelectedBy(key: string, pattern: RegExp): boolean {
    const parts = pattern.exec(key)?.slice(1);
    const properties = parts?.pop()?.match(/[a-z]\w*/gi) ?? [];
    return Boolean(parts?.every(id => ids.has(id))) && properties.every(name => words.has(name));
  }

  return keys.filter(key => !keyPatterns.some(pattern => isSelectedBy(key, pattern)));
}

import { SectionFile } from '../geography/SectionFile';
import type { Town, TownTable } from '../geography/TownTable';
import { findPartitionIndex } from '../math';
import { createTextMatcher } from './queryMatching';
import { normalizeSearchText } from './searchText';

export const TOWN_INDEX_PATH = 'gazetteer/search.bin';

/** Alias sources other than a language code: another spelling, and the later words of a name. */
export const SPELLING_SOURCE = 'spelling';
export const LATER_WORDS_SOURCE = 'laterWords';

export interface TownIndexMetadata {
  aliasSources: string[];
  /** Each country's normalized names and codes. */
  countryTexts: string[];
  /** The words of the largest towns' names and of the countries' names, separated by spaces. */
  commonWords: string;
}

export interface TownMatch {
  town: Town;
  /** The query holds one of the town's names in full. */
  isExact: boolean;
}

/** A query read as a name, and a province or country: "portland" and "maine". */
interface QueryParts {
  name: string;
  area: string;
}

interface Candidate {
  townIndex: number;
  score: number;
  isExact: boolean;
}

// A match's score is its town's population, multiplied by each of these weights that applies.
const EXACT_NAME_WEIGHT = 200;
const INDIRECT_ALIAS_WEIGHT = 0.02;
const INCOMPLETE_AREA_WEIGHT = 0.002;
const MIN_SCORED_POPULATION = 1000;

/** Sorts after every character of a key. */
const LAST_CHARACTER = '\uffff';
const ADJACENT_KEY_COUNT = 25;

/** Keeps the best `maxCount` candidates in order, with one for each town. */
function insertCandidate(candidates: Candidate[], candidate: Candidate, maxCount: number): void {
  const previous = candidates.find(({ townIndex }) => townIndex === candidate.townIndex);
  if (previous && previous.score >= candidate.score) {
    return;
  }
  if (previous) {
    candidates.splice(candidates.indexOf(previous), 1);
  }
  const isBetter = (index: number): boolean => candidates[index].score >= candidate.score;
  candidates.splice(findPartitionIndex(candidates.length, isBetter), 0, candidate);
  candidates.splice(maxCount);
}

/**
 * Finds towns by the start of any of their names. An entry is a town's English name, or an alias,
 * whose numbers follow the towns'. The file lists the entries in the order of their normalized keys.
 */
export class TownIndex {
  readonly commonWords: readonly string[];
  private readonly table: TownTable;
  private readonly language: string;
  private readonly sortedEntries: Uint32Array;
  private readonly aliasTownIndices: Uint32Array;
  private readonly aliasSourceIndices: Uint8Array;
  private readonly aliasSourceWeights: readonly number[];
  private readonly getAliasKey: (aliasIndex: number) => string;
  private readonly getAreaText: (divisionIndex: number) => string;

  constructor(buffer: ArrayBuffer, table: TownTable, language: string) {
    const file = new SectionFile(buffer);
    const metadata = file.parseJson<TownIndexMetadata>('metadata');
    const getProvinceText = file.createStringReader('provinceTexts');
    const countryIndices = file.getUint8Array('countryIndices');
    this.commonWords = metadata.commonWords.split(' ');
    this.table = table;
    this.language = language;
    this.sortedEntries = file.getUint32Array('sortedEntries');
    this.aliasTownIndices = file.getUint32Array('aliasTownIndices');
    this.aliasSourceIndices = file.getUint8Array('aliasSourceIndices');
    this.aliasSourceWeights = metadata.aliasSources.map(source =>
      source === SPELLING_SOURCE || source === language ? 1 : INDIRECT_ALIAS_WEIGHT,
    );
    this.getAliasKey = file.createStringReader('aliasKeys');
    this.getAreaText = index =>
      ` ${getProvinceText(index)} ${metadata.countryTexts[countryIndices[index]]} `;
  }

  /** Best first. A province or country can follow the name, or else precede it. */
  matchTowns(normalizedQuery: string, maxCount: number): TownMatch[] {
    const splits = Array.from(normalizedQuery.matchAll(/ /g), ({ index }) => ({
      name: normalizedQuery.slice(0, index),
      area: normalizedQuery.slice(index + 1),
    }));
    const candidates: Candidate[] = [];
    for (const parts of [{ name: normalizedQuery, area: '' }, ...splits]) {
      this.addCandidates(candidates, parts, maxCount);
    }
    if (candidates.length === 0) {
      for (const { name, area } of splits) {
        this.addCandidates(candidates, { name: area, area: name }, maxCount);
      }
    }
    return candidates.map(({ townIndex, isExact }) => ({
      town: this.table.getTown(townIndex, this.language),
      isExact,
    }));
  }

  /** The keys that sort next to `word`. A name of any size with a late typing error is among them. */
  getAdjacentKeys(word: string): string[] {
    const position = this.findPosition(word);
    const entries = this.sortedEntries.subarray(
      Math.max(0, position - ADJACENT_KEY_COUNT),
      position + ADJACENT_KEY_COUNT,
    );
    return Array.from(entries, entry => this.getKey(entry));
  }

  private getKey(entry: number): string {
    const aliasIndex = entry - this.table.populations.length;
    return aliasIndex < 0
      ? normalizeSearchText(this.table.getEnglishName(entry))
      : this.getAliasKey(aliasIndex);
  }

  /** The position in `sortedEntries` of the first entry whose key is not less than `key`. */
  private findPosition(key: string): number {
    const entries = this.sortedEntries;
    return findPartitionIndex(entries.length, position => this.getKey(entries[position]) < key);
  }

  /** Returns a function that gives a town's weight for `area`: 0 for a town outside it. */
  private createAreaWeigher(area: string): (townIndex: number) => number {
    const isMatch = createTextMatcher(area);
    const wholeWords = area.split(' ').map(word => ` ${word} `);
    const weightsByDivision: Partial<Record<number, number>> = {};

    function weighText(text: string): number {
      if (!isMatch(text)) {
        return 0;
      }
      return wholeWords.every(word => text.includes(word)) ? 1 : INCOMPLETE_AREA_WEIGHT;
    }

    return townIndex => {
      const divisionIndex = this.table.divisionIndices[townIndex];
      return (weightsByDivision[divisionIndex] ??= weighText(this.getAreaText(divisionIndex)));
    };
  }

  private addCandidates(
    candidates: Candidate[],
    { name, area }: QueryParts,
    maxCount: number,
  ): void {
    const { sortedEntries, aliasTownIndices, aliasSourceIndices, aliasSourceWeights } = this;
    const { populations } = this.table;
    const townCount = populations.length;
    const getAreaWeight = area === '' ? null : this.createAreaWeigher(area);
    // A space sorts before every other character of a key, and "!" directly after a space.
    const exactEnd = this.findPosition(`${name} `);
    const end = this.findPosition(name + (area === '' ? LAST_CHARACTER : '!'));
    let minScore = candidates[maxCount - 1]?.score ?? 0;

    for (let position = this.findPosition(name); position < end; position += 1) {
      const entry = sortedEntries[position];
      const isAlias = entry >= townCount;
      const townIndex = isAlias ? aliasTownIndices[entry - townCount] : entry;
      const isExact = position < exactEnd;
      let score =
        (populations[townIndex] + MIN_SCORED_POPULATION) *
        (isExact ? EXACT_NAME_WEIGHT : 1) *
        (isAlias ? aliasSourceWeights[aliasSourceIndices[entry - townCount]] : 1);
      if (score > minScore && getAreaWeight) {
        const areaWeight = getAreaWeight(townIndex);
        // One part must be complete, or "new zeland" would be New Plymouth, Nueva Zelanda.
        score *= isExact || areaWeight === 1 ? areaWeight : 0;
      }
      if (score > minScore) {
        insertCandidate(candidates, { townIndex, score, isExact }, maxCount);
        minScore = candidates[maxCount - 1]?.score ?? 0;
      }
    }
  }
}

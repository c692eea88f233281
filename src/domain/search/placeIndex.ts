import { parsePlace } from '../event/placeText';
import { joinSearchTerms } from './queryMatching';
import type { IndexedRegion, RegionIndex } from './regionIndex';
import { normalizeSearchText } from './searchText';

/** An agency's place name without its distance prefix. Events with the same name share one. */
export interface IndexedPlace {
  /** Normalized: "ridgecrest ca". */
  name: string;
  /** The normalized name and every name of the region that ends it, so "california" finds ", CA". */
  text: string;
}

export type PlaceLookup = (placeText: string | null) => IndexedPlace;

/** Words that agencies put after a region's name: "Fiji region", "Noto, Japan Earthquake". */
const TRAILING_WORDS = new Set(['region', 'reg', 'earthquake']);

/** The regions named by the longest run of final `words` that names any. */
function findNamedRegions(words: string[], index: RegionIndex): readonly IndexedRegion[] {
  const endIndex = TRAILING_WORDS.has(words[words.length - 1]) ? words.length - 1 : words.length;
  for (let startIndex = 0; startIndex < endIndex; startIndex += 1) {
    const entries = index.entriesByTerm.get(words.slice(startIndex, endIndex).join(' '));
    if (entries) {
      return entries;
    }
  }
  return [];
}

/** Returns a lookup that indexes each distinct place name once. */
export function createPlaceLookup(regionIndex: RegionIndex): PlaceLookup {
  const placesByName = new Map<string, IndexedPlace>();

  function indexPlace(name: string): IndexedPlace {
    const normalizedName = normalizeSearchText(name);
    const entries = findNamedRegions(normalizedName.split(' '), regionIndex);
    const place = {
      name: normalizedName,
      text: joinSearchTerms([normalizedName].concat(entries.map(entry => entry.text))),
    };
    placesByName.set(name, place);
    return place;
  }

  return placeText => {
    const name = placeText === null ? '' : parsePlace(placeText).name;
    return placesByName.get(name) ?? indexPlace(name);
  };
}

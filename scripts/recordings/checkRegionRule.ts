import assert from 'node:assert/strict';

import { findParentCountry, loadRegionIndex, loadRegions } from '@/data/regions';
import { isReportInRegion, type Region } from '@/domain/geography/region';
import { normalizeSearchText } from '@/domain/search/searchText';

import { readShiftedRecording } from '../../dev/agency/recording';

const MIN_RECALL = 0.95;
const MIN_PRECISION = 0.88;
/** In a smaller recording, one sequence near a border decides the figures. */
const MIN_ASSERTED_REPORT_COUNT = 20_000;

/** The one country that ends `place`. Seas, ridges and "south of Tonga" name none. */
function findNamedCountry(place: string): Region | undefined {
  const term = normalizeSearchText(place.split(',').at(-1) ?? '')
    .replace(/ (region|earthquake)$/, '')
    .replace('burma myanmar', 'myanmar');
  const countries = (loadRegionIndex('en').entriesByTerm.get(term) ?? []).flatMap(
    ({ region }) => (region.kind === 'country' ? region : findParentCountry(region)) ?? [],
  );
  return countries.length === 1 ? countries[0] : undefined;
}

function formatPercent(ratio: number): string {
  return `${(100 * ratio).toFixed(1)}%`;
}

/** Compares each USGS report's countries by the rule with the country in its name. */
export function checkRegionRule(directory: string): string {
  const countries = loadRegions().filter(region => region.kind === 'country');
  let namedCount = 0;
  let correctCount = 0;
  let membershipCount = 0;
  for (const report of readShiftedRecording(directory, Date.now())) {
    const namedCountry = report.source === 'US' && findNamedCountry(report.place ?? '');
    if (namedCountry) {
      const memberships = countries.filter(country => isReportInRegion(report, country));
      namedCount += 1;
      correctCount += memberships.includes(namedCountry) ? 1 : 0;
      membershipCount += memberships.length;
    }
  }
  const recall = correctCount / namedCount;
  const precision = correctCount / membershipCount;
  const summary = `Region rule: recall ${formatPercent(recall)} and precision ${formatPercent(precision)} against ${namedCount} USGS names`;
  if (namedCount >= MIN_ASSERTED_REPORT_COUNT) {
    assert.ok(recall >= MIN_RECALL && precision >= MIN_PRECISION, summary);
  }
  return summary;
}

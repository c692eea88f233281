import type { Steps } from '@/scheduling/steps';

import { createQuakeEvent, type QuakeEvent, type Report } from '../quakeEvent';
import { getPairCost, MAX_PAIR_INTERVAL_MS } from './pairCost';

const MIN_BATCH_SIZE = 200;

interface CandidatePair {
  usgsReport: Report;
  emscReport: Report;
  cost: number;
}

function compareIds(first: Report, second: Report): number {
  return Number(first.id > second.id) - Number(first.id < second.id);
}

export function compareNewestFirst(first: Report, second: Report): number {
  return second.timeUtc - first.timeUtc || compareIds(first, second);
}

function compareByCost(first: CandidatePair, second: CandidatePair): number {
  return (
    first.cost - second.cost ||
    compareIds(first.usgsReport, second.usgsReport) ||
    compareIds(first.emscReport, second.emscReport)
  );
}

function createCandidatePair(usgsReport: Report, emscReport: Report): CandidatePair | null {
  const cost = getPairCost(usgsReport, emscReport);
  return cost === null ? null : { usgsReport, emscReport, cost };
}

function findCandidatePairs(sortedReports: readonly Report[]): CandidatePair[] {
  const pairs: CandidatePair[] = [];
  sortedReports.forEach((newer, newerIndex) => {
    for (let index = newerIndex + 1; index < sortedReports.length; index += 1) {
      const older = sortedReports[index];
      if (newer.timeUtc - older.timeUtc > MAX_PAIR_INTERVAL_MS) {
        break;
      }
      if (newer.source !== older.source) {
        const isNewerUsgs = newer.source === 'US';
        const pair = createCandidatePair(isNewerUsgs ? newer : older, isNewerUsgs ? older : newer);
        if (pair) {
          pairs.push(pair);
        }
      }
    }
  });
  return pairs;
}

/**
 * Pairs USGS and EMSC reports one to one, lowest cost first, and returns the events newest first.
 * The result does not depend on the order of `reports`.
 */
export function mergeReports(reports: readonly Report[]): QuakeEvent[] {
  const sortedReports = reports.slice().sort(compareNewestFirst);
  const partners = new Map<Report, Report>();
  for (const { usgsReport, emscReport } of findCandidatePairs(sortedReports).sort(compareByCost)) {
    if (!partners.has(usgsReport) && !partners.has(emscReport)) {
      partners.set(usgsReport, emscReport).set(emscReport, usgsReport);
    }
  }
  return sortedReports
    .filter(report => report.source === 'US' || !partners.has(report))
    .map(report => createQuakeEvent(report, partners.get(report) ?? null));
}

/** `mergeReports` in batches, split at time gaps that no pair can span. */
export function* mergeReportsInSteps(reports: readonly Report[]): Steps<QuakeEvent[]> {
  const sortedReports = reports.slice().sort(compareNewestFirst);
  const events: QuakeEvent[] = [];
  let startIndex = 0;
  while (startIndex < sortedReports.length) {
    yield;
    let endIndex = startIndex + MIN_BATCH_SIZE;
    while (
      endIndex < sortedReports.length &&
      sortedReports[endIndex - 1].timeUtc - sortedReports[endIndex].timeUtc <= MAX_PAIR_INTERVAL_MS
    ) {
      endIndex += 1;
    }
    mergeReports(sortedReports.slice(startIndex, endIndex)).forEach(event => events.push(event));
    startIndex = endIndex;
  }
  return events;
}

import type { Steps } from '@/scheduling/steps';

import {
  compareNewestFirst,
  countEventsAfter,
  createQuakeEvent,
  type QuakeEvent,
  type Report,
  type Source,
} from '../quakeEvent';
import { MINUTE_MS } from '../time';
import { getPairCost, MAX_PAIR_INTERVAL_MS } from './pairCost';

const BUCKET_DURATION_MS = 10 * MINUTE_MS;
const REPORTS_PER_STEP = 50;
const EVENTS_PER_STEP = 500;

interface ReportNode {
  report: Report;
  isRemoved: boolean;
  pairing: Pairing | null;
  /** The member of `events` whose primary report this is. */
  event: QuakeEvent | null;
}

interface Pairing {
  partner: ReportNode;
  cost: number;
}

function getBucketIndex(timeUtc: number): number {
  return Math.floor(timeUtc / BUCKET_DURATION_MS);
}

/** Ids break ties, so that the result does not depend on the order of the reports. */
function isBetterPairing(partner: ReportNode, cost: number, current: Pairing | null): boolean {
  return (
    current === null ||
    cost < current.cost ||
    (cost === current.cost && partner.report.id < current.partner.report.id)
  );
}

/** Removes each of `changes` that is in `events`, and inserts the others in order. */
function toggleEvents(events: readonly QuakeEvent[], changes: QuakeEvent[]): QuakeEvent[] {
  const parts: QuakeEvent[][] = [];
  let startIndex = 0;
  for (const event of changes.sort(compareNewestFirst)) {
    let index = countEventsAfter(events, event.timeUtc);
    while (index < events.length && compareNewestFirst(events[index], event) < 0) {
      index += 1;
    }
    const isRemoval = events[index] === event;
    parts.push(events.slice(startIndex, index), isRemoval ? [] : [event]);
    startIndex = Math.max(startIndex, isRemoval ? index + 1 : index);
  }
  return ([] as QuakeEvent[]).concat(...parts, events.slice(startIndex));
}

/**
 * Pairs USGS and EMSC reports one to one, lowest cost first, as reports are added and removed.
 *
 * That matching is the only one in which no two reports both prefer each other to their partners.
 * A change therefore needs only a local repair: a report takes the best partner that prefers it,
 * and each report that loses its partner does the same.
 */
export class EventMerger {
  /** Newest first. The array and each event keep their identity until they change. */
  events: readonly QuakeEvent[] = [];

  private readonly buckets: Record<Source, Map<number, ReportNode[]>> = {
    US: new Map(),
    EU: new Map(),
  };
  private readonly addedReports = new Set<Report>();
  private readonly changedNodes: ReportNode[] = [];

  addReport(report: Report): void {
    this.addedReports.add(report);
  }

  removeReport(report: Report): void {
    this.addedReports.delete(report);
    const bucket = this.buckets[report.source].get(getBucketIndex(report.timeUtc)) ?? [];
    const index = bucket.findIndex(node => node.report === report);
    if (index === -1) {
      return;
    }
    const [node] = bucket.splice(index, 1);
    if (bucket.length === 0) {
      this.buckets[report.source].delete(getBucketIndex(report.timeUtc));
    }
    node.isRemoved = true;
    this.changedNodes.push(node);
    this.pairNodes(this.releasePartner(node));
  }

  /**
   * Brings `events` up to date, except for added reports from before `fromUtc`. Pending work is
   * kept in fields, so runs can interleave and an abandoned run loses nothing.
   */
  *mergeChanges(fromUtc = -Infinity): Steps {
    let reportCount = 0;
    // A Set iterator also visits the reports that are added while this generator is suspended.
    for (const report of this.addedReports) {
      if (report.timeUtc >= fromUtc) {
        this.addedReports.delete(report);
        this.insertReport(report);
        reportCount += 1;
        if (reportCount % REPORTS_PER_STEP === 0) {
          yield;
        }
      }
    }
    while (this.changedNodes.length > EVENTS_PER_STEP) {
      this.updateEvents(this.changedNodes.splice(-EVENTS_PER_STEP));
      yield;
    }
    this.updateEvents(this.changedNodes.splice(0));
  }

  /** True when a report was added or removed since `mergeChanges` last visited them. */
  hasPendingChanges(): boolean {
    return this.addedReports.size > 0 || this.changedNodes.length > 0;
  }

  private insertReport(report: Report): void {
    const node: ReportNode = { report, isRemoved: false, pairing: null, event: null };
    const buckets = this.buckets[report.source];
    const bucketIndex = getBucketIndex(report.timeUtc);
    buckets.set(bucketIndex, buckets.get(bucketIndex)?.concat(node) ?? [node]);
    this.pairNodes([node]);
  }

  private pairNodes(pendingNodes: ReportNode[]): void {
    for (let node = pendingNodes.pop(); node; node = pendingNodes.pop()) {
      this.changedNodes.push(node);
      const pairing = this.findBestPairing(node);
      if (pairing && pairing !== node.pairing) {
        const { partner, cost } = pairing;
        pendingNodes.push(...this.releasePartner(node), ...this.releasePartner(partner));
        node.pairing = pairing;
        partner.pairing = { partner: node, cost };
        this.changedNodes.push(partner);
      }
    }
  }

  /** Returns the former partner of `node`, if it had one. */
  private releasePartner({ pairing }: ReportNode): ReportNode[] {
    if (!pairing) {
      return [];
    }
    pairing.partner.pairing = null;
    return [pairing.partner];
  }

  private findBestPairing(node: ReportNode): Pairing | null {
    const { report } = node;
    const buckets = this.buckets[report.source === 'US' ? 'EU' : 'US'];
    const firstIndex = getBucketIndex(report.timeUtc - MAX_PAIR_INTERVAL_MS);
    const lastIndex = getBucketIndex(report.timeUtc + MAX_PAIR_INTERVAL_MS);
    let best = node.pairing;
    for (let bucketIndex = firstIndex; bucketIndex <= lastIndex; bucketIndex += 1) {
      for (const partner of buckets.get(bucketIndex) ?? []) {
        const cost = getPairCost(report, partner.report);
        if (
          cost !== null &&
          isBetterPairing(partner, cost, best) &&
          isBetterPairing(node, cost, partner.pairing)
        ) {
          best = { partner, cost };
        }
      }
    }
    return best;
  }

  private updateEvents(nodes: readonly ReportNode[]): void {
    const changes: QuakeEvent[] = [];
    for (const node of nodes) {
      const partner = node.pairing?.partner.report ?? null;
      const isPrimary = !node.isRemoved && (node.report.source === 'US' || partner === null);
      if (node.event && (!isPrimary || node.event.mergedReport !== partner)) {
        changes.push(node.event);
        node.event = null;
      }
      if (isPrimary && !node.event) {
        node.event = createQuakeEvent(node.report, partner);
        changes.push(node.event);
      }
    }
    if (changes.length > 0) {
      this.events = toggleEvents(this.events, changes);
    }
  }
}

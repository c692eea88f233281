import * as v from 'valibot';

import type { BandContent, MagnitudeBand } from '@/domain/archive/archiveParts';
import { getUsgsPageUrl } from '@/domain/event/agencyPage';
import { createQuakeEvent, sliceEvents, type QuakeEvent } from '@/domain/quakeEvent';
import { DAY_MS, YEAR_MS, type TimeRange } from '@/domain/time';
import type { Steps } from '@/scheduling/steps';
import type { StepRunner } from '@/scheduling/timeSlicing';

import { decodeReports, encodeReports } from './reportRows';

/** Holds about 10 MB. It is opened at its first use, so that its size costs nothing at launch. */
export interface ArchiveStorage {
  readText(key: string): Promise<string | undefined>;
  /** Rejects when `text` cannot be written, as on a full disk. */
  writeText(key: string, text: string): Promise<void>;
  removeKey(key: string): Promise<void>;
  /** Returns the space to the system. */
  removeAllKeys(): Promise<void>;
  getByteCount(): Promise<number>;
}

const FORMAT_VERSION = 1;

/** Part of the format. A chunk usually has a few hundred events, and decodes within a frame. */
const CHUNK_DURATIONS_MS: Record<MagnitudeBand['id'], number> = {
  m6: 2 * YEAR_MS,
  m5: 60 * DAY_MS,
  m4: 5 * DAY_MS,
  m2: 5 * DAY_MS,
};

const manifestSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  loadedRange: v.object({ fromUtc: v.number(), toUtc: v.number() }),
});

/** The page's URL follows from the id, and would take a quarter of each row. */
function* encodeChunk(events: readonly QuakeEvent[]): Steps<string> {
  return yield* encodeReports(events.map(event => ({ ...event, url: null })));
}

function* decodeChunk(text: string): Steps<QuakeEvent[]> {
  const reports = decodeReports(text, 'US');
  yield;
  return reports.map(report => {
    report.url = getUsgsPageUrl(report.id);
    return createQuakeEvent(report, null);
  });
}

/** One band's stored form: a manifest with the loaded range, and one key per chunk of time. */
export class BandStorage {
  private readonly manifestKey: string;

  constructor(
    private readonly storage: ArchiveStorage,
    private readonly bandId: MagnitudeBand['id'],
  ) {
    this.manifestKey = `${bandId}/manifest`;
  }

  /** Rejects when the band is corrupt or of another format. */
  async readContent(runSteps: StepRunner): Promise<BandContent | undefined> {
    const manifestText = await this.storage.readText(this.manifestKey);
    if (manifestText === undefined) {
      return undefined;
    }
    const { loadedRange } = v.parse(manifestSchema, JSON.parse(manifestText));
    const events: QuakeEvent[] = [];
    for (const { key } of this.listChunks(loadedRange)) {
      const text = await this.storage.readText(key);
      if (text === undefined) {
        throw new Error(`Archive key ${key} is missing`);
      }
      events.push(...(await runSteps(decodeChunk(text))));
    }
    return { events: sliceEvents(events, loadedRange), loadedRange };
  }

  /** The manifest is written last, so that an interrupted write claims nothing that it lacks. */
  async writeContent(
    { events, loadedRange }: BandContent,
    changedRange: TimeRange,
    runSteps: StepRunner,
  ): Promise<void> {
    for (const chunk of this.listChunks(changedRange)) {
      const text = await runSteps(encodeChunk(sliceEvents(events, chunk)));
      await this.storage.writeText(chunk.key, text);
    }
    await this.writeManifest(loadedRange);
  }

  /** Deletes the part of `storedRange` that is before `fromUtc`. */
  async removeBefore(fromUtc: number, storedRange: TimeRange): Promise<void> {
    const isEmptied = storedRange.toUtc < fromUtc;
    if (isEmptied) {
      await this.storage.removeKey(this.manifestKey);
    } else {
      await this.writeManifest({ ...storedRange, fromUtc });
    }
    for (const { key, toUtc } of this.listChunks(storedRange)) {
      if (isEmptied || toUtc < fromUtc) {
        await this.storage.removeKey(key);
      }
    }
  }

  private writeManifest(loadedRange: TimeRange): Promise<void> {
    const text = JSON.stringify({ version: FORMAT_VERSION, loadedRange });
    return this.storage.writeText(this.manifestKey, text);
  }

  /** The chunks that `range` touches, newest first. */
  private listChunks(range: TimeRange): (TimeRange & { key: string })[] {
    const durationMs = CHUNK_DURATIONS_MS[this.bandId];
    const lastIndex = Math.floor(range.toUtc / durationMs);
    const chunkCount = lastIndex - Math.floor(range.fromUtc / durationMs) + 1;
    return Array.from({ length: chunkCount }, (_, offset) => {
      const index = lastIndex - offset;
      const fromUtc = index * durationMs;
      return { key: `${this.bandId}/${index}`, fromUtc, toUtc: fromUtc + durationMs - 1 };
    });
  }
}

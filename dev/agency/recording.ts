import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { SOURCES, type Report, type Source } from '@/domain/quakeEvent';
import { runToCompletion } from '@/scheduling/steps';
import { parseResponse } from '@/services/agencies/parseResponse';

const FILE_NAMES: Record<Source, string> = { US: 'usgs.json.gz', EU: 'emsc.json.gz' };

export function listRecordedSources(directory: string): Source[] {
  return SOURCES.filter(source => existsSync(path.join(directory, FILE_NAMES[source])));
}

export function readRecordedBody(directory: string, source: Source): string {
  return gunzipSync(readFileSync(path.join(directory, FILE_NAMES[source]))).toString('utf8');
}

export function readRecording(directory: string): Report[] {
  const sources = listRecordedSources(directory);
  if (sources.length === 0) {
    const fileNames = Object.values(FILE_NAMES).join(' or ');
    throw new Error(`directory must contain ${fileNames}, received ${directory}`);
  }
  return sources.flatMap(
    source => runToCompletion(parseResponse(source, readRecordedBody(directory, source))).reports,
  );
}

/** Reads the reports of a recording, shifted in time so that the newest is at `endUtc`. */
export function readShiftedRecording(directory: string, endUtc: number): Report[] {
  const reports = readRecording(directory);
  const shiftMs = endUtc - reports.reduce((newest, { timeUtc }) => Math.max(newest, timeUtc), 0);
  return reports.map(report => ({
    ...report,
    timeUtc: report.timeUtc + shiftMs,
    // A revision from after the recording's last event would lie in the future.
    updatedUtc:
      (report.updatedUtc + shiftMs <= endUtc ? report.updatedUtc : report.timeUtc) + shiftMs,
  }));
}

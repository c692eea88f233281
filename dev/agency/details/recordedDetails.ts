import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getAgencyId } from '@/domain/event/agencyPage';
import type { Report } from '@/domain/quakeEvent';
import { HOUR_MS } from '@/domain/time';
import { parseUsgsFeature } from '@/services/agencies/usgsParser';

import type { FakeAgencyServer } from '../FakeAgencyServer';
import { createDetailsRoute, type FakeProducts } from './detailsRoute';

interface RecordedProduct {
  id: string;
  properties: Record<string, string>;
  contents: Record<string, { url?: string }>;
}

export interface RecordedDetail {
  properties: { products: Record<string, RecordedProduct[]> };
}

const FORECAST_TIME_PATTERN = /("time(?:Start|End)":\s*)(\d+)/g;

/** An event is recorded as ID/detail.json, and each of its files as ID/PRODUCT_TYPE/CONTENT_PATH. */
export function listRecordedEventIds(directory: string): string[] {
  const names = existsSync(`${directory}/.`) ? readdirSync(directory) : [];
  return names.filter(name => existsSync(path.join(directory, name, 'detail.json')));
}

function readRecordedDetail(directory: string, eventId: string): RecordedDetail {
  return JSON.parse(readFileSync(path.join(directory, eventId, 'detail.json'), 'utf8'));
}

/** Moves a forecast's windows so that it was made at `nowUtc`. Other files have no such times. */
function shiftForecast(body: string, nowUtc: number): string {
  const shiftMs = nowUtc - JSON.parse(body).creationTime;
  return body.replace(
    FORECAST_TIME_PATTERN,
    (_match, key, timeUtc) => `${key}${Number(timeUtc) + shiftMs}`,
  );
}

function readRecordedProducts(directory: string, eventId: string, nowUtc: number): FakeProducts {
  const { products } = readRecordedDetail(directory, eventId).properties;
  const entries = Object.entries(products).map(([type, [{ properties, contents }]]) => {
    const fileEntries = Object.keys(contents).flatMap(contentPath => {
      const filePath = path.join(directory, eventId, type, contentPath);
      return contentPath !== '' && existsSync(filePath)
        ? [[contentPath, shiftForecast(readFileSync(filePath, 'utf8'), nowUtc)]]
        : [];
    });
    return [type, { properties, files: Object.fromEntries(fileEntries) }];
  });
  return Object.fromEntries(entries);
}

/** Publishes the recorded events an hour apart before `nowUtc`, with the files that are recorded. */
export function replayRecordedDetails(
  agency: FakeAgencyServer,
  directory: string,
  nowUtc: number,
): void {
  const reports = listRecordedEventIds(directory).flatMap((eventId, index): Report[] => {
    const feature = parseUsgsFeature(readRecordedDetail(directory, eventId));
    return feature.status === 'valid'
      ? [{ ...feature.report, timeUtc: nowUtc - (index + 1) * HOUR_MS }]
      : [];
  });
  agency.publishReports(reports);
  agency.addRoute(
    createDetailsRoute(report => readRecordedProducts(directory, getAgencyId(report.id), nowUtc)),
  );
}

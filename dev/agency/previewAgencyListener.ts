import type { IncomingMessage, RequestListener } from 'node:http';
import { json } from 'node:stream/consumers';
import * as v from 'valibot';

import { SOURCES, type Report } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';
import {
  depthKmSchema,
  latitudeSchema,
  longitudeSchema,
  magnitudeSchema,
} from '@/services/agencies/featureParser';

import { AGENCY_FAULTS } from './agencyFaults';
import { createDetailsRoute } from './details/detailsRoute';
import { listRecordedEventIds, replayRecordedDetails } from './details/recordedDetails';
import { applyProductDelays, createSampleProducts } from './details/sampleProducts';
import { FakeAgencyServer, type BaseCatalog } from './FakeAgencyServer';
import { readShiftedRecording } from './recording';
import { createFeaturedReports } from './sample/featuredSequences';
import { createOriginReports } from './sample/originReports';
import { createSampleReports } from './sample/sampleCatalog';
import { SeededRandom } from './sample/SeededRandom';
import { NETWORK_NAMES, NETWORK_PROFILES } from './SimulatedNetwork';

interface PreviewAgencyOptions {
  /** A recording to serve in place of the sample catalog. */
  recordingDirectory?: string;
}

const faultRequestSchema = v.object({
  source: v.picklist(SOURCES),
  fault: v.nullable(v.picklist(AGENCY_FAULTS)),
});

const networkRequestSchema = v.object({ name: v.picklist(NETWORK_NAMES) });

const eventRequestSchema = v.object({
  magnitude: magnitudeSchema,
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  depthKm: v.optional(depthKmSchema, 12),
});

/** Leaves the featured earthquake the strongest of the last day, whatever the date. */
const MAX_RECENT_SAMPLE_MAGNITUDE = 6.2;

function createSampleCatalog(): BaseCatalog {
  const featuredReports = createFeaturedReports(Date.now());
  const recentFromUtc = Date.now() - DAY_MS;
  return ({ fromUtc, toUtc, minMagnitude }) => {
    const nowUtc = Date.now();
    return createSampleReports({ fromUtc, toUtc: Math.min(toUtc, nowUtc), minMagnitude })
      .filter(
        report => report.timeUtc < recentFromUtc || report.magnitude <= MAX_RECENT_SAMPLE_MAGNITUDE,
      )
      .concat(featuredReports)
      .filter(report => report.updatedUtc <= nowUtc);
  };
}

function createRecordedCatalog(directory: string): BaseCatalog {
  const reports = readShiftedRecording(directory, Date.now());
  return () => reports;
}

function createInjectedReports(request: v.InferOutput<typeof eventRequestSchema>): Report[] {
  const nowUtc = Date.now();
  const origin = { ...request, serialNumber: nowUtc, timeUtc: nowUtc, regionName: 'remote region' };
  return createOriginReports(new SeededRandom(nowUtc), origin);
}

/** `injectedReports` is read on each request. A recorded catalog gets no invented products. */
function createServer(
  injectedReports: readonly Report[],
  recordingDirectory?: string,
): FakeAgencyServer {
  const clock = { getNowUtc: Date.now };
  if (recordingDirectory && listRecordedEventIds(recordingDirectory).length > 0) {
    const server = new FakeAgencyServer({ clock, baseCatalog: () => injectedReports });
    replayRecordedDetails(server, recordingDirectory, Date.now());
    return server;
  }
  const catalog = recordingDirectory
    ? createRecordedCatalog(recordingDirectory)
    : createSampleCatalog();
  const server = new FakeAgencyServer({
    clock,
    baseCatalog: query => {
      const reports = catalog(query).concat(injectedReports);
      return recordingDirectory
        ? reports
        : reports.map(report => applyProductDelays(report, Date.now()));
    },
  });
  server.addRoute(createDetailsRoute(recordingDirectory ? () => ({}) : createSampleProducts));
  return server;
}

/**
 * Serves both agencies' endpoints, and three controls that take JSON:
 * POST /control/fault `{source, fault}`, POST /control/network `{name}` and
 * POST /control/event `{magnitude, latitude, longitude, depthKm?}`, which happens now.
 */
export function createPreviewAgencyListener({
  recordingDirectory,
}: PreviewAgencyOptions): RequestListener {
  const injectedReports: Report[] = [];
  const server = createServer(injectedReports, recordingDirectory);
  server.setNetwork(NETWORK_PROFILES.fast);

  async function applyControl(request: IncomingMessage): Promise<void> {
    const body = await json(request);
    if (request.url === '/control/fault') {
      const { source, fault } = v.parse(faultRequestSchema, body);
      server.setFault(source, fault);
    } else if (request.url === '/control/network') {
      server.setNetwork(NETWORK_PROFILES[v.parse(networkRequestSchema, body).name]);
    } else if (request.url === '/control/event') {
      injectedReports.push(...createInjectedReports(v.parse(eventRequestSchema, body)));
    } else {
      throw new RangeError(
        `path must be /control/fault, /control/network or /control/event, received ${request.url}`,
      );
    }
  }

  return (request, response) => {
    if (request.method !== 'POST') {
      server.requestListener(request, response);
      return;
    }
    applyControl(request).then(
      () => response.writeHead(204).end(),
      error => {
        const message = v.isValiError(error) ? v.summarize(error.issues) : String(error);
        response.writeHead(400, { 'content-type': 'text/plain; charset=utf-8' }).end(message);
      },
    );
  };
}

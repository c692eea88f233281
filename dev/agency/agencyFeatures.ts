import { getAgencyId } from '@/domain/event/agencyPage';
import type { EventKind, Report, Source } from '@/domain/quakeEvent';

const EVENT_TYPES: Record<Source, Record<EventKind, string>> = {
  US: {
    earthquake: 'earthquake',
    explosion: 'mining explosion',
    landslide: 'landslide',
    iceQuake: 'ice quake',
    eruption: 'volcanic eruption',
    other: 'other event',
  },
  EU: {
    earthquake: 'ke',
    explosion: 'km',
    landslide: 'kl',
    iceQuake: 'kr',
    eruption: 'kr',
    other: 'kr',
  },
};

export function createUsgsFeature(
  record: Report,
): Record<string, unknown> & { properties: object } {
  const id = getAgencyId(record.id);
  const network = id.slice(0, 2);
  return {
    type: 'Feature',
    properties: {
      mag: record.magnitude,
      place: record.place,
      time: record.timeUtc,
      updated: record.updatedUtc,
      tz: null,
      url: record.url,
      detail: `https://earthquake.usgs.gov/fdsnws/event/1/query?eventid=${id}&format=geojson`,
      felt: record.feltReportCount,
      cdi: record.reportedIntensity,
      mmi: record.modeledIntensity,
      alert: record.impactLevel,
      status: record.reviewStatus,
      tsunami: 0,
      sig: 312,
      net: network,
      code: id.slice(network.length),
      ids: `,${[...record.aliasIds, record.id].map(getAgencyId).join(',')},`,
      sources: `,${network},`,
      types: record.productTypes && `,${record.productTypes.join(',')},`,
      nst: 38,
      dmin: 2.541,
      rms: 0.96,
      gap: 93,
      magType: record.magType,
      type: EVENT_TYPES.US[record.kind],
      title: `M ${record.magnitude} - ${record.place ?? ''}`,
    },
    geometry: { type: 'Point', coordinates: [record.longitude, record.latitude, record.depthKm] },
    id,
  };
}

/** EMSC omits a fraction's trailing zeros, down to one digit. */
function formatEmscTimestamp(timeUtc: number): string {
  return new Date(timeUtc).toISOString().replace(/0{1,2}Z$/, 'Z');
}

function createEmscFeature(record: Report): object {
  const id = getAgencyId(record.id);
  const elevationKm = record.depthKm === null ? null : -record.depthKm;
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [record.longitude, record.latitude, elevationKm] },
    id,
    properties: {
      source_id: id.slice(-7),
      source_catalog: 'EMSC-RTS',
      lastupdate: formatEmscTimestamp(record.updatedUtc),
      time: formatEmscTimestamp(record.timeUtc),
      flynn_region: record.place?.toUpperCase() ?? null,
      lat: record.latitude,
      lon: record.longitude,
      depth: record.depthKm,
      evtype: EVENT_TYPES.EU[record.kind],
      auth: 'EMSC',
      mag: record.magnitude,
      magtype: record.magType,
      unid: id,
    },
  };
}

/** The body of a 200 response. EMSC indents its features and USGS does not. */
export function formatResponseBody(source: Source, records: readonly Report[]): string {
  const features = records.map(record =>
    source === 'US'
      ? JSON.stringify(createUsgsFeature(record))
      : JSON.stringify(createEmscFeature(record), null, 2),
  );
  const metadata = JSON.stringify({ count: records.length });
  return `{"type":"FeatureCollection","metadata":${metadata},"features":[${features.join(',')}]}`;
}

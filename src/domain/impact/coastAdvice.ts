import { wrapLongitude, type Coordinates } from '../geodesy';
import { getEventReports, type QuakeEvent, type Report } from '../quakeEvent';
import { DAY_MS } from '../time';

/** docs/event-details.md gives each center's area and its sources. */
export const WARNING_CENTER_URLS = {
  noaa: 'https://www.tsunami.gov/',
  jma: 'https://www.jma.go.jp/bosai/map.html#contents=tsunami',
  bmkg: 'https://inatews.bmkg.go.id/',
  phivolcs: 'https://tsunami.phivolcs.dost.gov.ph/',
  incois: 'https://tsunami.incois.gov.in/TEWS/',
  ingv: 'https://cat.ingv.it/',
  koeri: 'http://www.koeri.boun.edu.tr/sismo/2/en/',
  ipma: 'https://www.ipma.pt/pt/geofisica/tsunamis/',
};

export type WarningCenterId = keyof typeof WARNING_CENTER_URLS;

export interface CoastAdvice {
  /** Null for a sea that no listed center covers. */
  centerId: WarningCenterId | null;
}

/** An equirectangular grid of square cells, from the north-west corner of the world. */
export interface CoastGrid {
  /** Run-length encoded: each run is a letter and a cell count. */
  rows: readonly string[];
  /** A letter that is absent means inland. */
  adviceByLetter: Readonly<Record<string, CoastAdvice>>;
}

export const MIN_TSUNAMI_MAGNITUDE = 6.5;
export const MAX_SEA_DISTANCE_KM = 50;
const MAX_TSUNAMI_DEPTH_KM = 100;
export const ADVICE_DURATION_MS = DAY_MS;

function lookUpCell({ rows, adviceByLetter }: CoastGrid, point: Coordinates): CoastAdvice | null {
  const cellDegrees = 180 / rows.length;
  const rowIndex = Math.min(Math.floor((90 - point.latitude) / cellDegrees), rows.length - 1);
  const columnIndex = Math.floor((wrapLongitude(point.longitude) + 180) / cellDegrees);
  let endIndex = 0;
  for (const [, letter, cellCount] of rows[rowIndex].matchAll(/(\D)(\d+)/g)) {
    endIndex += Number(cellCount);
    if (columnIndex < endIndex) {
      return adviceByLetter[letter] ?? null;
    }
  }
  return null;
}

/** An unknown depth counts as shallow. */
function canCauseTsunami({ magnitude, depthKm }: Report): boolean {
  return magnitude >= MIN_TSUNAMI_MAGNITUDE && (depthKm ?? 0) < MAX_TSUNAMI_DEPTH_KM;
}

/**
 * Non-null for a day after a large, shallow event at or near the sea, by either agency's report.
 * It is neither a warning nor, when null, an all-clear.
 */
export function getCoastAdvice(
  event: QuakeEvent,
  grid: CoastGrid,
  nowUtc: number,
): CoastAdvice | null {
  if (nowUtc - event.timeUtc > ADVICE_DURATION_MS) {
    return null;
  }
  const reports = getEventReports(event).filter(canCauseTsunami);
  return reports.map(report => lookUpCell(grid, report)).find(Boolean) ?? null;
}

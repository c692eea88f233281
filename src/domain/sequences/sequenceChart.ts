import { getMagnitudeClassIndex, MAGNITUDE_CLASS_MINIMUMS } from '../magnitude';
import { selectApart } from '../math';
import type { QuakeEvent } from '../quakeEvent';
import { getRangeFraction, type TimeRange } from '../time';
import { getSequenceRange, type Sequence } from './sequence';

/** One dot is drawn per cell of this many points, which bounds the count by the plot's area. */
const DOT_CELL_SIZE = 4;

const MAX_PEAK_COUNT = 3;
const PEAK_CANDIDATE_COUNT = 6;
/** The size of a dot with its label, in points. */
const MIN_PEAK_SEPARATION = { x: 36, y: 34 };

interface PlotSize {
  width: number;
  height: number;
}

/** Points from the top left of the plot. */
export interface ChartPoint {
  event: QuakeEvent;
  x: number;
  y: number;
}

export interface SequenceChartLayout extends PlotSize {
  timeRange: TimeRange;
  gridLines: { magnitude: number; y: number }[];
  /** Parallel to `MAGNITUDE_CLASS_MINIMUMS`. */
  dotsByClass: ChartPoint[][];
  selectedPoint: ChartPoint;
  /** The labeled points: `selectedPoint`, then the strongest whose labels do not overlap. */
  peaks: ChartPoint[];
}

/** A label below `peak` would lie on its stem. */
function isBesideOrAbove(point: ChartPoint, peak: ChartPoint): boolean {
  return (
    Math.abs(point.x - peak.x) >= MIN_PEAK_SEPARATION.x || peak.y - point.y >= MIN_PEAK_SEPARATION.y
  );
}

function selectDots(points: readonly ChartPoint[]): ChartPoint[][] {
  const dotsByClass = MAGNITUDE_CLASS_MINIMUMS.map((): ChartPoint[] => []);
  const occupiedCells = new Set<string>();
  points.forEach(point => {
    const cellKey = `${Math.round(point.x / DOT_CELL_SIZE)},${Math.round(point.y / DOT_CELL_SIZE)}`;
    if (!occupiedCells.has(cellKey)) {
      occupiedCells.add(cellKey);
      dotsByClass[getMagnitudeClassIndex(point.event.magnitude)].push(point);
    }
  });
  return dotsByClass;
}

/** Magnitude against time, with the mainshock at or near the top of the plot. */
export function layOutSequenceChart(
  sequence: Sequence,
  selectedEvent: QuakeEvent,
  { width, height }: PlotSize,
): SequenceChartLayout {
  const { events } = sequence;
  const timeRange = getSequenceRange(events);
  const minMagnitude = Math.floor(events[events.length - 1].magnitude);
  const magnitudeSpan = Math.max(1, sequence.mainshock.magnitude - minMagnitude);

  function getY(magnitude: number): number {
    return height * (1 - (magnitude - minMagnitude) / magnitudeSpan);
  }

  function createPoint(event: QuakeEvent): ChartPoint {
    const x = width * getRangeFraction(timeRange, event.timeUtc);
    return { event, x, y: getY(event.magnitude) };
  }

  const points = events.map(createPoint);
  const selectedPoint = createPoint(selectedEvent);
  const peakCandidates = [selectedPoint, ...points.slice(0, PEAK_CANDIDATE_COUNT)];
  return {
    width,
    height,
    timeRange,
    gridLines: Array.from({ length: Math.floor(magnitudeSpan) + 1 }, (_, index) => ({
      magnitude: minMagnitude + index,
      y: getY(minMagnitude + index),
    })),
    dotsByClass: selectDots(points),
    selectedPoint,
    peaks: selectApart(peakCandidates, isBesideOrAbove).slice(0, MAX_PEAK_COUNT),
  };
}

import { MathUtils } from 'three/webgpu';

const RANDOM_SEED = 7;
const ITERATION_COUNT = 16;
const CELLS_PER_OUTLET = 12_000;
/** Stream-power law: a channel's slope falls with its drainage area to this power. */
const CONCAVITY = 0.5;
/** Cells with a smaller drainage area are hillsides, which all have the same slope. */
const HILLSIDE_AREA_CELLS = 5;
/** Random weight on each descent, which keeps valleys from following the grid's axes. */
const DESCENT_JITTER = 0.9;
/** Growth mostly continues from one of the newest cells, so the main valleys wind. */
const WALK_PROBABILITY = 0.98;
const WALK_CHOICE_COUNT = 6;

const NEIGHBOR_OFFSETS = [-1, 0, 1]
  .flatMap(x => [-1, 0, 1].map(y => ({ x, y, distance: Math.hypot(x, y) })))
  .filter(offset => offset.distance > 0);

/** Where each cell drains to, and how far away that is. An outlet is its own receiver. */
interface Drainage {
  receivers: Int32Array;
  distances: Float32Array;
}

function getNeighbor(cell: number, offset: { x: number; y: number }, size: number): number {
  const column = (cell + offset.x + size) % size;
  const row = (Math.floor(cell / size) + offset.y + size) % size;
  return row * size + column;
}

/** Grows a random tree from each outlet until every cell is on one. */
function growDrainage(size: number): Drainage {
  const receivers = new Int32Array(size * size).fill(-1);
  const distances = new Float32Array(size * size);
  const getRandomIndex = (length: number): number => Math.floor(MathUtils.seededRandom() * length);
  const frontier = Array.from({ length: receivers.length / CELLS_PER_OUTLET }, () =>
    getRandomIndex(receivers.length),
  );
  for (const outlet of frontier) {
    receivers[outlet] = outlet;
  }
  while (frontier.length > 0) {
    const isWalking = MathUtils.seededRandom() < WALK_PROBABILITY;
    const choiceCount = Math.min(frontier.length, isWalking ? WALK_CHOICE_COUNT : Infinity);
    const frontierIndex = frontier.length - 1 - getRandomIndex(choiceCount);
    const cell = frontier[frontierIndex];
    frontier[frontierIndex] = frontier[frontier.length - 1];
    frontier.pop();
    for (const offset of NEIGHBOR_OFFSETS) {
      const neighbor = getNeighbor(cell, offset, size);
      if (receivers[neighbor] < 0) {
        receivers[neighbor] = cell;
        distances[neighbor] = offset.distance;
        frontier.push(neighbor);
      }
    }
  }
  return { receivers, distances };
}

/** The heights at which erosion along `drainage` balances a uniform uplift. */
function solveSteadyHeights({ receivers, distances }: Drainage): Float32Array {
  const pendingDonorCounts = new Uint8Array(receivers.length);
  receivers.forEach(receiver => pendingDonorCounts[receiver]++);
  const areas = new Float32Array(receivers.length).fill(1);
  const downstreamOrder = [...receivers.keys()].filter(cell => pendingDonorCounts[cell] === 0);
  for (const cell of downstreamOrder) {
    areas[receivers[cell]] += areas[cell];
    if (--pendingDonorCounts[receivers[cell]] === 0) {
      downstreamOrder.push(receivers[cell]);
    }
  }

  const heights = new Float32Array(receivers.length);
  for (const cell of downstreamOrder.reverse()) {
    const slope = Math.min(1, HILLSIDE_AREA_CELLS / areas[cell]) ** CONCAVITY;
    heights[cell] = heights[receivers[cell]] + slope * distances[cell];
  }
  return heights;
}

function routeDownhill(heights: Float32Array, drainage: Drainage, size: number): void {
  heights.forEach((height, cell) => {
    let steepestDescent = 0;
    for (const offset of NEIGHBOR_OFFSETS) {
      const neighbor = getNeighbor(cell, offset, size);
      const jitter = 1 + DESCENT_JITTER * MathUtils.seededRandom();
      const descent = (jitter * (height - heights[neighbor])) / offset.distance;
      if (descent > steepestDescent) {
        steepestDescent = descent;
        drainage.receivers[cell] = neighbor;
        drainage.distances[cell] = offset.distance;
      }
    }
  });
}

/** Heights, in cells, of a seeded landscape of branching valleys that tiles in both directions. */
export function simulateErosion(size: number): Float32Array {
  MathUtils.seededRandom(RANDOM_SEED);
  const drainage = growDrainage(size);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    // The generator loses precision after a few million values, so each pass starts it again.
    MathUtils.seededRandom(RANDOM_SEED + iteration);
    routeDownhill(solveSteadyHeights(drainage), drainage, size);
  }
  return solveSteadyHeights(drainage);
}

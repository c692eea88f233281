import type { Coordinates } from '../geodesy';
import { SectionFile } from '../geography/SectionFile';
import { lerp } from '../math';

export const SLAB_FILE_PATH = 'slabs.bin';

/** Slab2's region codes. */
// prettier-ignore
export const SLAB_IDS = [
  'alu', 'cal', 'cam', 'car', 'cas', 'cot', 'hal', 'hel', 'him', 'hin', 'izu', 'ker', 'kur', 'mak',
  'man', 'mue', 'pam', 'phi', 'png', 'puy', 'ryu', 'sam', 'sco', 'sol', 'sul', 'sum', 'van',
] as const;
export type SlabId = (typeof SLAB_IDS)[number];

interface SlabHeader {
  id: SlabId;
  /** The position of column 0 and row 0. Rows run southwards. */
  west: number;
  north: number;
  stepDegrees: number;
}

export interface SlabFileMetadata {
  /** Largest slab first. */
  slabs: SlabHeader[];
}

/** The top of one sinking plate in the USGS Slab2 model. Each row stores one span of columns. */
export class SlabGrid {
  readonly id: SlabId;
  private readonly header: SlabHeader;
  private readonly firstColumns: Uint16Array;
  /** Indices into `depthsKm`: one for each row, and one for the end. */
  private readonly rowOffsets: Uint32Array;
  /** 0 is outside the slab. */
  private readonly depthsKm: Uint16Array;

  constructor(file: SectionFile, header: SlabHeader) {
    this.id = header.id;
    this.header = header;
    this.firstColumns = file.getUint16Array(`${header.id}.firstColumns`);
    this.rowOffsets = file.getUint32Array(`${header.id}.rowOffsets`);
    this.depthsKm = file.getUint16Array(`${header.id}.depthsKm`);
  }

  /** Below sea level, interpolated bilinearly. Null outside the slab. */
  getDepthKm({ latitude, longitude }: Coordinates): number | null {
    const { west, north, stepDegrees } = this.header;
    const y = (north - latitude) / stepDegrees;
    if (y < 0 || y >= this.firstColumns.length - 1) {
      return null;
    }
    const x = ((longitude - west + 360) % 360) / stepDegrees;
    const row = Math.floor(y);
    const northDepthKm = this.getRowDepthKm(row, x);
    const southDepthKm = this.getRowDepthKm(row + 1, x);
    return northDepthKm === null || southDepthKm === null
      ? null
      : lerp(northDepthKm, southDepthKm, y - row);
  }

  private getRowDepthKm(row: number, x: number): number | null {
    const index = this.rowOffsets[row] + Math.floor(x) - this.firstColumns[row];
    if (index < this.rowOffsets[row] || index + 1 >= this.rowOffsets[row + 1]) {
      return null;
    }
    const westDepthKm = this.depthsKm[index];
    const eastDepthKm = this.depthsKm[index + 1];
    return westDepthKm > 0 && eastDepthKm > 0 ? lerp(westDepthKm, eastDepthKm, x % 1) : null;
  }
}

/** Largest slab first. */
export function parseSlabGrids(buffer: ArrayBuffer): SlabGrid[] {
  const file = new SectionFile(buffer);
  const { slabs } = file.parseJson<SlabFileMetadata>('metadata');
  return slabs.map(header => new SlabGrid(file, header));
}

import type { Coordinates } from '@/domain/geodesy';
import type { BoundaryType } from '@/domain/tectonics/boundaryLines';

export interface Slab {
  maxDepthKm: number;
  maxDipDegrees: number;
  /** The share of the zone's events that lie below 70 km. */
  deepFraction: number;
}

export type ZoneGeometry =
  | { kind: 'namedBoundary'; boundaryId: string; slab?: Slab }
  | { kind: 'unnamedBoundaries'; type: BoundaryType }
  | { kind: 'cluster'; center: Coordinates; spreadKm: number; depthKm: number };

export interface SeismicZone {
  /** The place text far from any town; null takes the name of the plate boundary. */
  regionName: string | null;
  /** Roughly the yearly count of M4+ events. */
  largeEventWeight: number;
  /** Roughly the yearly count of smaller events, which only a local network records. */
  smallEventWeight: number;
  geometry: ZoneGeometry;
}

function createTrench(
  boundaryId: string,
  maxDepthKm: number,
  maxDipDegrees: number,
  deepFraction: number,
): ZoneGeometry {
  return { kind: 'namedBoundary', boundaryId, slab: { maxDepthKm, maxDipDegrees, deepFraction } };
}

function createBoundary(boundaryId: string): ZoneGeometry {
  return { kind: 'namedBoundary', boundaryId };
}

function createCluster(
  latitude: number,
  longitude: number,
  spreadKm: number,
  depthKm = 12,
): ZoneGeometry {
  return { kind: 'cluster', center: { latitude, longitude }, spreadKm, depthKm };
}

type ZoneRow = [string | null, large: number, small: number, ZoneGeometry];

// Approximate figures, chosen to look plausible. They are not a seismicity model.
const ZONE_ROWS: ZoneRow[] = [
  ['Fiji region', 1000, 100, createTrench('tongaTrench', 670, 54, 0.62)],
  ['Kermadec Islands region', 600, 500, createTrench('kermadecTrench', 550, 66, 0.4)],
  ['New Zealand region', 90, 1100, createTrench('hikurangiTrough', 280, 60, 0.4)],
  ['Vanuatu region', 650, 100, createTrench('vanuatuTrench', 300, 70, 0.35)],
  ['Solomon Islands', 250, 0, createTrench('southSolomonTrench', 150, 65, 0.2)],
  ['Papua New Guinea', 480, 0, createTrench('newBritainTrench', 550, 70, 0.35)],
  ['Papua region, Indonesia', 280, 2000, createTrench('newGuineaTrench', 130, 30, 0.1)],
  ['south of Java, Indonesia', 800, 5200, createTrench('sundaTrench', 300, 55, 0.25)],
  ['Philippine Islands region', 850, 3200, createTrench('philippineTrench', 200, 55, 0.25)],
  ['Luzon region, Philippines', 130, 700, createTrench('manilaTrench', 200, 55, 0.15)],
  ['Ryukyu Islands, Japan', 300, 700, createTrench('ryukyuTrench', 270, 55, 0.25)],
  ['south of Shikoku, Japan', 40, 300, createTrench('nankaiTrough', 90, 22, 0.05)],
  ['Mariana Islands region', 480, 100, createTrench('marianaTrench', 620, 84, 0.4)],
  ['Izu Islands, Japan region', 450, 100, createTrench('izuBoninTrench', 540, 60, 0.45)],
  ['Sea of Japan', 650, 1200, createTrench('japanTrench', 580, 30, 0.3)],
  ['Kuril Islands', 750, 500, createTrench('kurilKamchatkaTrench', 620, 47, 0.3)],
  ['Aleutian Islands, Alaska', 600, 4200, createTrench('aleutianTrench', 240, 52, 0.2)],
  ['off the coast of Oregon', 30, 200, createTrench('cascadiaSubductionZone', 80, 20, 0.02)],
  ['off the coast of Mexico', 650, 9000, createTrench('middleAmericaTrench', 230, 52, 0.2)],
  ['off the coast of Ecuador', 130, 400, createTrench('colombiaEcuadorTrench', 190, 32, 0.3)],
  ['off the coast of Chile', 1300, 7800, createTrench('peruChileTrench', 300, 29, 0.52)],
  ['Leeward Islands', 60, 400, createTrench('lesserAntillesSubductionZone', 180, 50, 0.2)],
  ['South Sandwich Islands region', 420, 0, createTrench('southSandwichTrench', 260, 65, 0.25)],
  ['central Mediterranean Sea', 170, 3000, createTrench('hellenicSubductionZone', 160, 35, 0.1)],
  ['Mid-Atlantic Ridge', 480, 0, createBoundary('midAtlanticRidge')],
  ['East Pacific Rise', 110, 0, createBoundary('eastPacificRise')],
  ['Pacific-Antarctic Ridge', 80, 0, createBoundary('pacificAntarcticRidge')],
  ['southeast Indian Ridge', 110, 0, createBoundary('southeastIndianRidge')],
  ['Southwest Indian Ridge', 90, 0, createBoundary('southwestIndianRidge')],
  ['Mid-Indian Ridge', 80, 0, createBoundary('centralIndianRidge')],
  ['Carlsberg Ridge', 70, 0, createBoundary('carlsbergRidge')],
  ['West Chile Rise', 40, 0, createBoundary('chileRidge')],
  ['Macquarie Island region', 50, 0, createBoundary('macquarieRidge')],
  ['East Africa', 110, 100, createBoundary('eastAfricanRift')],
  ['Gulf of California', 30, 500, createBoundary('gulfOfCaliforniaRift')],
  ['California', 35, 1500, createBoundary('sanAndreasFault')],
  ['Türkiye', 30, 1300, createBoundary('northAnatolianFault')],
  ['eastern Türkiye', 40, 1000, createBoundary('eastAnatolianFault')],
  ['southern Iran', 190, 300, createBoundary('zagrosThrustBelt')],
  ['Nepal', 130, 900, createBoundary('himalayanFront')],
  [null, 900, 2500, { kind: 'unnamedBoundaries', type: 'convergent' }],
  [null, 400, 1200, { kind: 'unnamedBoundaries', type: 'transform' }],
  ['Banda Sea', 420, 1000, createCluster(-6.9, 129.2, 110, 140)],
  ['Molucca Sea', 450, 2400, createCluster(1.3, 126.3, 130, 45)],
  ['Sulawesi, Indonesia', 140, 2400, createCluster(-0.8, 121.2, 130)],
  ['Taiwan', 200, 200, createCluster(23.8, 121.7, 45, 20)],
  ['Hindu Kush region, Afghanistan', 240, 400, createCluster(36.5, 70.9, 40, 180)],
  ['Xizang', 220, 300, createCluster(33, 88, 380)],
  ['Kyrgyzstan', 120, 700, createCluster(40.6, 76.5, 200)],
  ['western Türkiye', 50, 2000, createCluster(38.4, 27.9, 110)],
  ['central Italy', 20, 700, createCluster(42.3, 13.8, 170)],
  ['Iceland region', 25, 300, createCluster(64.2, -19.5, 70, 6)],
  ['Central Alaska', 50, 2200, createCluster(61.6, -151, 130, 70)],
  ['Island of Hawaii, Hawaii', 12, 800, createCluster(19.22, -155.41, 7, 30)],
  ['Puerto Rico region', 35, 1600, createCluster(18.5, -66.5, 70, 25)],
  ['western Texas', 10, 600, createCluster(31.65, -104.2, 25, 7)],
  ['Nevada', 10, 400, createCluster(38.3, -117.7, 110, 8)],
];

export const SEISMIC_ZONES: readonly SeismicZone[] = ZONE_ROWS.map(
  ([regionName, largeEventWeight, smallEventWeight, geometry]) => ({
    regionName,
    largeEventWeight,
    smallEventWeight,
    geometry,
  }),
);

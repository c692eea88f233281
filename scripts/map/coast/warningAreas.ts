import type { Coordinates } from '@/domain/geodesy';
import type { WarningCenterId } from '@/domain/impact/coastAdvice';

/** By ISO 3166 code. Such a center covers the sea that is nearer to its country than to another. */
export const NATIONAL_CENTERS: Record<string, WarningCenterId> = {
  JP: 'jma',
  ID: 'bmkg',
  PH: 'phivolcs',
};

/** Encloses the areas of `NATIONAL_CENTERS`. */
export const NATIONAL_BOUNDS = { west: 90, east: 160, south: -15, north: 50 };

/** Reaches past the trenches off Japan, Sumatra and Java. */
export const NATIONAL_RANGE_KM = 350;

/** Natural Earth's marine areas. A sea that is not listed gets no center. */
// prettier-ignore
const SEA_NAMES: [WarningCenterId, string[]][] = [
  ['noaa', [
    'North Pacific Ocean', 'South Pacific Ocean', 'Philippine Sea', 'East China Sea',
    'Sea of Japan', 'Tatar Strait', 'Sea of Okhotsk', 'Kronotskiy Gulf', 'Gulf of Kamchatka',
    'Karaginskiy Gulf', 'Bering Sea', 'Bristol Bay', 'Gulf of Alaska', 'Cook Inlet',
    'Prince William Sound', 'Cordova Bay', 'Dixon Entrance', 'Hecate Strait',
    'Queen Charlotte Sound', 'Queen Charlotte Strait', 'Salish Sea', 'San Francisco Bay',
    'Monterey Bay', 'Golfo de California', 'Golfo de Tehuantepec', 'Golfo de Panamá',
    'Golfo de Guayaquil', 'Golfo Corcovado', 'Golfo de Penas', 'Bismarck Sea', 'Solomon Sea',
    'Gulf of Papua', 'Coral Sea', 'Tasman Sea', 'Bay of Plenty', 'Cook Strait', 'Caribbean Sea',
    'Gulf of Honduras', 'Yucatan Channel', 'Gulf of Mexico', 'Straits of Florida',
  ]],
  ['incois', [
    'INDIAN OCEAN', 'Bay of Bengal', 'Andaman Sea', 'Gulf of Martaban', 'Laccadive Sea',
    'Gulf of Mannar', 'Arabian Sea', 'Gulf of Kutch', 'Gulf of Oman', 'Gulf of Aden',
    'Mozambique Channel',
  ]],
  ['ingv', [
    'Mediterranean Sea', 'Alboran Sea', 'Balearic Sea', 'Golfe du Lion', 'Ligurian Sea',
    'Tyrrhenian Sea', 'Adriatic Sea', 'Ionian Sea', 'Aegean Sea', 'Sea of Crete', 'Gulf of Gabès',
    'Gulf of Sidra',
  ]],
  ['koeri', ['Dardanelles', 'Sea of Marmara', 'Bosporus', 'Black Sea']],
  ['ipma', ['Bay of Biscay', 'Strait of Gibraltar']],
];

/** The middle of the ocean, the far north and the coast of West Africa get no center. */
function findNorthAtlanticCenter({ latitude, longitude }: Coordinates): WarningCenterId | null {
  if (longitude < -50 && latitude > 8) {
    return 'noaa';
  }
  return longitude > -35 && latitude > 27 && latitude < 60 ? 'ipma' : null;
}

export function findRegionalCenter(seaName: string, point: Coordinates): WarningCenterId | null {
  if (seaName === 'North Atlantic Ocean' || seaName === 'Sargasso Sea') {
    return findNorthAtlanticCenter(point);
  }
  return SEA_NAMES.find(([, names]) => names.includes(seaName))?.[0] ?? null;
}

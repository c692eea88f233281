import type { BoundingBox } from '@/domain/boundingBox';

// Every table is keyed by Natural Earth's ADM0_A3 code (countries) or ISO 3166-2 code (provinces).

/** Uninhabited reefs and disputed areas, which are not regions. */
// prettier-ignore
export const EXCLUDED_COUNTRY_CODES = new Set([
  'ATC', 'BJN', 'BRT', 'CLP', 'CSI', 'KAS', 'PGA', 'SCR', 'SER', 'SPI', 'UMI',
]);

/** Seismically active provinces. Every US state is included too, since USGS names places by state. */
// prettier-ignore
export const PROVINCE_CODES = new Set([
  'AR-A', 'AR-J', 'AR-M', 'AR-Y',
  'AU-SA', 'AU-VIC', 'AU-WA',
  'CA-BC', 'CA-QC', 'CA-YT',
  'CL-AN', 'CL-AT', 'CL-BI', 'CL-CO', 'CL-ML', 'CL-TA', 'CL-VS',
  'CN-GS', 'CN-QH', 'CN-SC', 'CN-XJ', 'CN-XZ', 'CN-YN',
  'EC-W',
  'FR-GP', 'FR-MQ', 'FR-RE', 'FR-YT',
  'GR-M',
  'IN-AN', 'IN-AS', 'IN-GJ', 'IN-UT',
  'JP-01', 'JP-47',
  'MX-BCN', 'MX-BCS', 'MX-CHP', 'MX-COL', 'MX-GRO', 'MX-JAL', 'MX-MIC', 'MX-OAX', 'MX-VER',
  'NO-21',
  'PK-BA',
  'PT-20',
  'RU-KAM', 'RU-SAK',
]);

/** Province names that differ from Natural Earth's English name, which stays as an alias. */
export const NAME_OVERRIDES: Record<string, string> = {
  'JP-01': 'Hokkaido',
  'JP-47': 'Okinawa',
  'RU-KAM': 'Kamchatka',
};

export const EXTRA_ALIASES: Record<string, string[]> = {
  ARE: ['UAE'],
  AUT: ['Österreich'],
  BRA: ['Brasil'],
  CHE: ['Schweiz', 'Suisse'],
  CHL: ['Chili'],
  COD: ['DRC', 'DR Congo'],
  DEU: ['Deutschland'],
  ESP: ['España'],
  FJI: ['Fiji Islands'],
  GBR: ['UK', 'Great Britain', 'England', 'Scotland', 'Wales', 'Northern Ireland'],
  GRC: ['Hellas'],
  HRV: ['Hrvatska'],
  ITA: ['Italia'],
  JPN: ['Nippon'],
  MEX: ['MX'],
  MMR: ['Burma'],
  NLD: ['Holland'],
  NZL: ['NZ', 'Aotearoa'],
  PHL: ['Philippine Islands', 'Pilipinas'],
  PNG: ['PNG'],
  PRI: ['PR'],
  SGS: ['South Sandwich Islands'],
  TWN: ['台灣'],
  USA: ['USA', 'US', 'America'],
};

/**
 * Boxes that the land outline does not give: those that reach out to an offshore trench or fault
 * zone, and those that leave out a large overseas territory.
 */
export const BOX_OVERRIDES: Record<string, BoundingBox> = {
  ATA: [-180, -90, 180, -60],
  ATG: [-62.5, 16.7, -60, 18.5],
  CHL: [-77, -56.5, -66.2, -17.4],
  COL: [-80, -4.4, -66.7, 12.8],
  CRI: [-87, 7.4, -82.4, 11.3],
  CUB: [-85.2, 19.2, -73.9, 23.5],
  CYP: [31.5, 33.8, 35, 36],
  DOM: [-72.1, 17.2, -67.9, 20.4],
  ECU: [-82, -5.1, -75.1, 1.9],
  FJI: [175.5, -22, -176.5, -14.5],
  FRA: [-5.5, 41.1, 9.9, 51.4],
  GRC: [19, 33.9, 28.6, 41.9],
  GTM: [-93, 12.6, -88.1, 17.9],
  GUM: [143, 11.3, 147, 14.2],
  IDN: [92.5, -11.8, 141.2, 6.3],
  ISL: [-25.5, 62.8, -13, 67.5],
  JPN: [122.7, 23, 148, 46],
  MEX: [-118.6, 13.5, -86.5, 32.8],
  MNP: [143.5, 14, 148.5, 21.5],
  NCL: [163, -23.8, 172, -19.3],
  NIC: [-88.5, 10.3, -82.5, 15.1],
  NOR: [3.5, 57.6, 31.4, 71.5],
  NZL: [163.5, -50, -175, -28.5],
  PAN: [-83.2, 5.5, -77, 10.3],
  PER: [-82.5, -19, -68.5, 0.1],
  PHL: [116.5, 4.3, 128.3, 21.3],
  PNG: [140.8, -12, 156.5, -1],
  PRI: [-68.2, 17.3, -65.1, 20],
  PRT: [-11.5, 35.6, -6.1, 42.3],
  SGS: [-38.5, -61, -23.5, -53.5],
  SLB: [154.8, -12.8, 168, -5.8],
  SLV: [-90.6, 11.9, -87.6, 14.5],
  TON: [-177, -24.5, -171.8, -14.5],
  TWN: [119, 21.2, 123, 25.8],
  USA: [171, 18.5, -66.6, 71.7],
  VIR: [-65.2, 17.3, -64, 19.9],
  VUT: [165.3, -21.5, 171, -12.7],
  WSM: [-173.5, -15.8, -171, -13],
  'CA-BC': [-139.2, 48, -113.9, 60.1],
  'CL-AN': [-72, -26.2, -66.8, -20.9],
  'CL-AT': [-72.8, -29.8, -68.2, -25.2],
  'CL-BI': [-75.2, -38.6, -70.9, -36.2],
  'CL-CO': [-73.2, -32.4, -69.7, -29],
  'CL-ML': [-74.5, -36.6, -70.2, -34.6],
  'CL-TA': [-71.8, -21.7, -68.2, -18.9],
  'CL-VS': [-73.4, -34.1, -69.9, -32],
  'FR-GP': [-62.1, 15.6, -59.5, 17],
  'FR-MQ': [-61.6, 14.1, -59, 15.3],
  'GR-M': [22.8, 33.9, 27, 36.1],
  'IN-AN': [91, 6, 95.5, 14.5],
  'JP-01': [138.8, 40.9, 147, 45.9],
  'JP-47': [122.7, 22.8, 131.6, 28.2],
  'MX-CHP': [-94.8, 13.5, -90.3, 18.1],
  'MX-COL': [-105.3, 17.8, -103.4, 19.6],
  'MX-GRO': [-102.4, 15.5, -97.9, 19],
  'MX-JAL': [-106.6, 18.2, -101.4, 22.9],
  'MX-MIC': [-104.1, 17, -100, 20.5],
  'MX-OAX': [-98.8, 14.7, -93.8, 18.8],
  'RU-KAM': [155, 49.5, 174.8, 65],
  'US-AK': [171, 50, -129.8, 71.7],
  'US-CA': [-126, 32.3, -114, 42.1],
  'US-HI': [-160.8, 18.4, -154.3, 22.6],
  'US-OR': [-130.5, 41.9, -116.4, 46.4],
  'US-WA': [-127, 45.5, -116.8, 49.1],
};

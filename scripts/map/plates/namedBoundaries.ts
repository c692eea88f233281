import type { BoundingBox } from '@/domain/boundingBox';

interface NamedBoundary {
  name: string;
  /** Pairs of plate codes, in any order. In "PA>OK", PA subducts beneath OK. */
  platePairs: readonly string[];
  /** Limits the name to part of those pairs' boundary. */
  box?: BoundingBox;
}

/** The first entry that matches a boundary step names it. */
export const NAMED_BOUNDARIES: readonly NamedBoundary[] = [
  { name: 'Japan Trench', platePairs: ['PA>OK'], box: [140, 34, 146, 41] },
  { name: 'Kuril–Kamchatka Trench', platePairs: ['PA>OK'] },
  { name: 'Nankai Trough', platePairs: ['PS>AM'] },
  { name: 'Sagami Trough', platePairs: ['PS>OK'] },
  { name: 'Ryukyu Trench', platePairs: ['PS>ON'] },
  { name: 'Izu–Bonin Trench', platePairs: ['PA>PS'], box: [138, 20, 146, 36] },
  { name: 'Mariana Trench', platePairs: ['PA>MA', 'PA>PS'] },
  { name: 'Manila Trench', platePairs: ['SU>PS'], box: [118, 17, 121, 22] },
  { name: 'Philippine Trench', platePairs: ['PS>SU'], box: [124.5, 2, 130, 15] },
  { name: 'Aleutian Trench', platePairs: ['PA>NA'], box: [164, 48, -144, 61] },
  { name: 'Cascadia Subduction Zone', platePairs: ['JF>NA'] },
  { name: 'Middle America Trench', platePairs: ['RI>NA', 'CO>NA', 'CO>CA', 'CO>PM'] },
  { name: 'Colombia–Ecuador Trench', platePairs: ['NZ>ND'] },
  { name: 'Peru–Chile Trench', platePairs: ['NZ>SA', 'NZ>AP', 'AN>SA'], box: [-85, -55, -68, 0] },
  { name: 'Puerto Rico Trench', platePairs: ['NA>CA'], box: [-69, 18, -61, 21] },
  { name: 'Lesser Antilles Subduction Zone', platePairs: ['SA>CA'], box: [-62, 11.5, -56, 20] },
  { name: 'South Sandwich Trench', platePairs: ['SA>SW'] },
  { name: 'Tonga Trench', platePairs: ['PA>TO'] },
  { name: 'Hikurangi Trough', platePairs: ['PA>KE'], box: [174, -43, -178, -37.7] },
  { name: 'Kermadec Trench', platePairs: ['PA>KE'] },
  { name: 'Vanuatu Trench', platePairs: ['AU>NH', 'AU>PA'], box: [164.5, -24, 175, -10] },
  { name: 'South Solomon Trench', platePairs: ['AU>PA'], box: [156, -13, 164.5, -7] },
  { name: 'New Britain Trench', platePairs: ['SS>SB', 'SS>NB'] },
  { name: 'New Guinea Trench', platePairs: ['CL>BH', 'CL>WL'] },
  { name: 'Puysegur Trench', platePairs: ['AU>PA'], box: [162, -50, 167.5, -45] },
  { name: 'Sunda Trench', platePairs: ['AU>SU', 'AU>BU', 'IN>BU'], box: [90, -13, 122, 14] },
  { name: 'Hellenic Subduction Zone', platePairs: ['NU>AS'] },
  { name: 'Cyprus Arc', platePairs: ['NU>AT'] },
  { name: 'Makran Trench', platePairs: ['AR>EU'], box: [57, 22, 66, 26.5] },
  { name: 'Timor Trough', platePairs: ['AU-TI'] },
  { name: 'Zagros Thrust Belt', platePairs: ['AR-EU'], box: [43, 25, 57, 38] },
  { name: 'Himalayan Front', platePairs: ['EU-IN'], box: [73, 26, 95.5, 35] },

  { name: 'San Andreas Fault', platePairs: ['NA-PA'], box: [-125, 33.2, -115.5, 40.5] },
  { name: 'Queen Charlotte Fault', platePairs: ['NA-PA'], box: [-137.5, 51, -130, 58.3] },
  { name: 'North Anatolian Fault', platePairs: ['AT-EU'] },
  { name: 'East Anatolian Fault', platePairs: ['AR-AT'] },
  { name: 'Dead Sea Transform', platePairs: ['AR-NU'], box: [33, 28, 38, 37] },
  { name: 'Alpine Fault', platePairs: ['AU-PA'], box: [167.5, -45, 172, -42] },
  { name: 'Owen Fracture Zone', platePairs: ['AR-IN'], box: [56, 14, 63, 22.5] },
  { name: 'Cayman Trough', platePairs: ['CA-NA'], box: [-88, 15, -75, 21] },
  { name: 'Macquarie Ridge', platePairs: ['AU-PA'], box: [155, -60, 166, -50] },

  { name: 'Gulf of California Rift', platePairs: ['NA-PA'], box: [-116, 22.5, -107, 32] },
  { name: 'Gakkel Ridge', platePairs: ['EU-NA'], box: [-8, 82.5, 130, 90] },
  {
    name: 'Mid-Atlantic Ridge',
    platePairs: ['EU-NA', 'NA-NU', 'NU-SA'],
    box: [-50, -56, 12, 82.5],
  },
  { name: 'East Pacific Rise', platePairs: ['PA-RI', 'CO-PA', 'GP-PA', 'NZ-PA', 'EA-PA', 'JZ-PA'] },
  { name: 'Pacific–Antarctic Ridge', platePairs: ['AN-PA'] },
  { name: 'American–Antarctic Ridge', platePairs: ['AN-SA'] },
  { name: 'Chile Ridge', platePairs: ['AN-NZ'] },
  { name: 'Galápagos Rift', platePairs: ['CO-NZ'], box: [-102, -1, -83.5, 5] },
  { name: 'Juan de Fuca Ridge', platePairs: ['JF-PA'], box: [-132, 44.4, -128, 49] },
  { name: 'Southeast Indian Ridge', platePairs: ['AN-AU'] },
  { name: 'Southwest Indian Ridge', platePairs: ['AN-SM', 'AN-NU'] },
  { name: 'Central Indian Ridge', platePairs: ['AU-SM'] },
  { name: 'Carlsberg Ridge', platePairs: ['IN-SM'] },
  { name: 'Aden Ridge', platePairs: ['AR-SM'] },
  { name: 'Red Sea Rift', platePairs: ['AR-NU'] },
  { name: 'East African Rift', platePairs: ['NU-SM'], box: [27, -20, 43, 12] },
];

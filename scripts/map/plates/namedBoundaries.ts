import type { BoundingBox } from '@/domain/boundingBox';
import type { BoundaryType } from '@/domain/tectonics/boundaryLines';

interface NamedBoundary {
  /** A key of `tectonics.boundaries` in the strings. */
  id: string;
  /** Replaces the steps' types. The bends of a strike-slip fault are otherwise typed by their angle. */
  type?: BoundaryType;
  /** Pairs of plate codes, in any order. In "PA>OK", PA subducts beneath OK. */
  platePairs: readonly string[];
  /** Limits the name to part of those pairs' boundary. */
  box?: BoundingBox;
}

/** The first entry that matches a boundary step names it. */
export const NAMED_BOUNDARIES: readonly NamedBoundary[] = [
  { id: 'japanTrench', platePairs: ['PA>OK'], box: [140, 34, 146, 41] },
  { id: 'kurilKamchatkaTrench', platePairs: ['PA>OK'] },
  { id: 'nankaiTrough', platePairs: ['PS>AM'] },
  { id: 'sagamiTrough', platePairs: ['PS>OK'] },
  { id: 'ryukyuTrench', platePairs: ['PS>ON'] },
  { id: 'izuBoninTrench', platePairs: ['PA>PS'], box: [138, 20, 146, 36] },
  { id: 'marianaTrench', platePairs: ['PA>MA', 'PA>PS'] },
  { id: 'manilaTrench', platePairs: ['SU>PS'], box: [118, 17, 121, 22] },
  { id: 'philippineTrench', platePairs: ['PS>SU'], box: [124.5, 2, 130, 15] },
  { id: 'aleutianTrench', platePairs: ['PA>NA'], box: [164, 48, -144, 61] },
  { id: 'cascadiaSubductionZone', platePairs: ['JF>NA'] },
  { id: 'middleAmericaTrench', platePairs: ['RI>NA', 'CO>NA', 'CO>CA', 'CO>PM'] },
  { id: 'colombiaEcuadorTrench', platePairs: ['NZ>ND'] },
  { id: 'peruChileTrench', platePairs: ['NZ>SA', 'NZ>AP', 'AN>SA'], box: [-85, -55, -68, 0] },
  { id: 'puertoRicoTrench', platePairs: ['NA>CA'], box: [-69, 18, -61, 21] },
  { id: 'lesserAntillesSubductionZone', platePairs: ['SA>CA'], box: [-62, 11.5, -56, 20] },
  { id: 'southSandwichTrench', platePairs: ['SA>SW'] },
  { id: 'tongaTrench', platePairs: ['PA>TO'] },
  { id: 'hikurangiTrough', platePairs: ['PA>KE'], box: [174, -43, -178, -37.7] },
  { id: 'kermadecTrench', platePairs: ['PA>KE'] },
  { id: 'vanuatuTrench', platePairs: ['AU>NH', 'AU>PA'], box: [164.5, -24, 175, -10] },
  { id: 'southSolomonTrench', platePairs: ['AU>PA'], box: [156, -13, 164.5, -7] },
  { id: 'newBritainTrench', platePairs: ['SS>SB', 'SS>NB'] },
  { id: 'newGuineaTrench', platePairs: ['CL>BH', 'CL>WL'] },
  { id: 'puysegurTrench', platePairs: ['AU>PA'], box: [162, -50, 167.5, -45] },
  { id: 'sundaTrench', platePairs: ['AU>SU', 'AU>BU', 'IN>BU'], box: [90, -13, 122, 14] },
  { id: 'hellenicSubductionZone', platePairs: ['NU>AS'] },
  { id: 'cyprusArc', platePairs: ['NU>AT'] },
  { id: 'makranTrench', platePairs: ['AR>EU'], box: [57, 22, 66, 26.5] },
  { id: 'timorTrough', platePairs: ['AU-TI'] },
  { id: 'zagrosThrustBelt', platePairs: ['AR-EU'], box: [43, 25, 57, 38] },
  { id: 'himalayanFront', platePairs: ['EU-IN'], box: [73, 26, 95.5, 35] },

  {
    id: 'sanAndreasFault',
    type: 'transform',
    platePairs: ['NA-PA'],
    box: [-125, 33.2, -115.5, 40.5],
  },
  {
    id: 'queenCharlotteFault',
    type: 'transform',
    platePairs: ['NA-PA'],
    box: [-137.5, 51, -130, 58.3],
  },
  { id: 'northAnatolianFault', type: 'transform', platePairs: ['AT-EU'] },
  { id: 'eastAnatolianFault', type: 'transform', platePairs: ['AR-AT'] },
  { id: 'deadSeaTransform', type: 'transform', platePairs: ['AR-NU'], box: [33, 28, 38, 37] },
  { id: 'alpineFault', type: 'transform', platePairs: ['AU-PA'], box: [167.5, -45, 172, -42] },
  { id: 'owenFractureZone', type: 'transform', platePairs: ['AR-IN'], box: [56, 14, 63, 22.5] },
  { id: 'caymanTrough', platePairs: ['CA-NA'], box: [-88, 15, -75, 21] },
  { id: 'macquarieRidge', platePairs: ['AU-PA'], box: [155, -60, 166, -50] },

  { id: 'gulfOfCaliforniaRift', platePairs: ['NA-PA'], box: [-116, 22.5, -107, 32] },
  { id: 'gakkelRidge', platePairs: ['EU-NA'], box: [-8, 82.5, 130, 90] },
  {
    id: 'midAtlanticRidge',
    platePairs: ['EU-NA', 'NA-NU', 'NU-SA'],
    box: [-50, -56, 12, 82.5],
  },
  { id: 'eastPacificRise', platePairs: ['PA-RI', 'CO-PA', 'GP-PA', 'NZ-PA', 'EA-PA', 'JZ-PA'] },
  { id: 'pacificAntarcticRidge', platePairs: ['AN-PA'] },
  { id: 'americanAntarcticRidge', platePairs: ['AN-SA'] },
  { id: 'chileRidge', platePairs: ['AN-NZ'] },
  { id: 'galapagosRift', platePairs: ['CO-NZ'], box: [-102, -1, -83.5, 5] },
  { id: 'juanDeFucaRidge', platePairs: ['JF-PA'], box: [-132, 44.4, -128, 49] },
  { id: 'southeastIndianRidge', platePairs: ['AN-AU'] },
  { id: 'southwestIndianRidge', platePairs: ['AN-SM', 'AN-NU'] },
  { id: 'centralIndianRidge', platePairs: ['AU-SM'] },
  { id: 'carlsbergRidge', platePairs: ['IN-SM'] },
  { id: 'adenRidge', platePairs: ['AR-SM'] },
  { id: 'redSeaRift', platePairs: ['AR-NU'] },
  { id: 'eastAfricanRift', platePairs: ['NU-SM'], box: [27, -20, 43, 12] },
];

import type { Position } from '@/domain/mapFeatures';

interface FaultTrace {
  name: string;
  positions: readonly Position[];
}

/**
 * Approximate, model-drawn traces of major faults that the plate boundaries do not follow.
 * `npm run check:faults` measures them against a reference.
 */
// prettier-ignore
export const FAULT_TRACES: readonly FaultTrace[] = [
  { name: 'Hayward Fault', positions: [[-122.8, 38.6], [-122.45, 38.15], [-122.25, 37.87], [-122.08, 37.67], [-121.8, 37.38]] },
  { name: 'Garlock Fault', positions: [[-118.9, 34.82], [-118.0, 35.3], [-117.2, 35.55], [-116.4, 35.6]] },
  { name: 'San Jacinto Fault', positions: [[-117.5, 34.27], [-116.95, 33.8], [-116.3, 33.3], [-115.7, 32.9]] },
  { name: 'Wasatch Fault', positions: [[-112.2, 42.2], [-111.95, 41.25], [-111.8, 40.65], [-111.62, 40.2], [-111.85, 39.4]] },
  { name: 'Denali Fault', positions: [[-154.0, 62.4], [-151.0, 63.2], [-148.8, 63.47], [-147.0, 63.52], [-145.7, 63.38], [-143.5, 62.8], [-141.0, 62.0], [-138.5, 61.0], [-137.0, 60.1]] },
  { name: 'Fairweather Fault', positions: [[-139.6, 60.1], [-138.5, 59.3], [-137.5, 58.65], [-136.8, 58.2]] },
  { name: 'Enriquillo Fault', positions: [[-74.4, 18.3], [-73.4, 18.4], [-72.5, 18.47], [-71.7, 18.45]] },
  { name: 'Liquiñe–Ofqui Fault', positions: [[-71.3, -38.2], [-71.85, -39.75], [-72.3, -41.4], [-72.5, -43.0], [-72.7, -44.5], [-73.3, -45.8], [-73.9, -46.7]] },
  { name: 'North Tabriz Fault', positions: [[45.6, 38.45], [46.3, 38.12], [47.1, 37.7]] },
  { name: 'Main Kopet Dag Fault', positions: [[55.5, 39.25], [57.0, 38.55], [58.3, 37.9]] },
  { name: 'Doruneh Fault', positions: [[57.0, 35.15], [58.4, 35.3], [59.3, 35.22], [60.2, 34.85]] },
  { name: 'Chaman Fault', positions: [[66.0, 28.8], [66.3, 30.0], [66.5, 30.9], [67.2, 32.1], [68.1, 33.3], [68.9, 34.5]] },
  { name: 'Talas–Fergana Fault', positions: [[71.0, 42.5], [72.8, 41.7], [74.2, 40.8], [75.0, 40.1]] },
  { name: 'Karakoram Fault', positions: [[75.6, 36.8], [77.1, 35.3], [78.2, 34.0], [79.6, 32.5], [80.8, 31.3]] },
  { name: 'Main Frontal Thrust', positions: [[76.8, 30.75], [78.1, 29.95], [79.5, 29.2], [81.3, 28.55], [83.4, 27.7], [85.0, 27.2], [87.0, 26.7], [88.4, 26.8], [90.4, 26.8], [92.5, 26.9]] },
  { name: 'Altyn Tagh Fault', positions: [[82.0, 36.1], [85.0, 37.2], [88.0, 38.1], [91.0, 38.75], [94.2, 39.4], [96.6, 39.9]] },
  { name: 'Kunlun Fault', positions: [[90.5, 36.0], [92.5, 35.85], [94.1, 35.7], [96.5, 35.6], [98.5, 35.3], [100.3, 34.5], [102.1, 34.05]] },
  { name: 'Haiyuan Fault', positions: [[101.3, 37.75], [103.0, 37.15], [104.3, 37.0], [105.5, 36.5], [106.2, 35.9]] },
  { name: 'Xianshuihe Fault', positions: [[100.2, 31.7], [101.1, 31.0], [101.95, 30.05], [102.35, 29.1]] },
  { name: 'Longmenshan Fault', positions: [[102.7, 30.3], [103.5, 31.05], [104.45, 31.85], [105.3, 32.55]] },
  { name: 'Red River Fault', positions: [[100.3, 25.5], [101.2, 24.4], [102.0, 23.6], [103.0, 23.15], [104.0, 22.5], [105.0, 21.6]] },
  { name: 'Sagaing Fault', positions: [[96.5, 25.4], [96.05, 23.9], [95.98, 22.0], [96.15, 20.0], [96.42, 18.4], [96.58, 16.9]] },
  { name: 'Great Sumatran Fault', positions: [[95.3, 5.5], [96.4, 4.5], [97.7, 3.5], [99.0, 2.0], [99.8, 0.5], [100.4, -0.4], [101.5, -2.1], [102.6, -3.6], [104.0, -4.9], [104.6, -5.5]] },
  { name: 'Philippine Fault', positions: [[120.98, 16.1], [121.35, 15.45], [121.7, 14.75], [122.4, 13.9], [123.75, 12.3]] },
  { name: 'Philippine Fault', positions: [[124.65, 11.15], [125.05, 10.4], [125.45, 9.65], [125.9, 8.3], [126.15, 7.0]] },
  { name: 'Median Tectonic Line', positions: [[132.1, 33.45], [133.2, 33.9], [134.5, 34.17], [135.7, 34.38]] },
];

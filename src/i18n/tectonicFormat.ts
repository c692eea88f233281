import { parsePlatePairId } from '@/domain/tectonics/boundaryLines';
import type { TectonicText } from '@/globe/globeView.types';

import type { tectonics } from './en/tectonics';
import { i18n } from './i18n';
import { LANGUAGES, type Language } from './languages';
import type { Locale } from './locale';

// The ids come from a JSON module. test/data/plateBoundaries.test.ts checks that each has a name.
type PlateId = keyof typeof tectonics.plates;
type NamedBoundaryId = keyof typeof tectonics.boundaries;

const OCTANTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
const FIRST_SPACE = / /;
const LAST_SPACE = / (?=\S+$)/;

/** Selects one of a sentence's eight translations. `bearingDegrees` must not be negative. */
export function getOctant(bearingDegrees: number): (typeof OCTANTS)[number] {
  return OCTANTS[Math.round((bearingDegrees / 360) * OCTANTS.length) % OCTANTS.length];
}

/** "Pacific Plate". */
export function formatPlateName(plateId: string): string {
  return i18n.t(`tectonics.plates.${plateId as PlateId}`);
}

/** "Pacific". */
export function formatShortPlateName(plateId: string): string {
  return i18n.t(`tectonics.shortPlates.${plateId as PlateId}`);
}

/** "Japan Trench", "Hayward Fault" or "Nazca–Pacific boundary". */
export function formatBoundaryName(boundaryId: string): string {
  const plateNames = parsePlatePairId(boundaryId)?.map(formatShortPlateName);
  return plateNames
    ? i18n.t('tectonics.platePair', { first: plateNames[0], second: plateNames[1] })
    : i18n.t(`tectonics.boundaries.${boundaryId as NamedBoundaryId}`);
}

/** `name` in the capitals of `language`, with the word for "plate" or "slab" on its own line. */
export function formatMapCapitals(name: string, language: Language): string {
  const lineBreak = LANGUAGES[language].isGenericTermFirst ? FIRST_SPACE : LAST_SPACE;
  return name.toLocaleUpperCase(language).replace(lineBreak, '\n');
}

export function createTectonicText({ language }: Locale): TectonicText {
  return {
    formatPlateLabel: plateId => formatMapCapitals(formatPlateName(plateId), language),
    formatShortPlateLabel: plateId => formatMapCapitals(formatShortPlateName(plateId), language),
    formatLineLabel: formatBoundaryName,
    formatBandLabel: boundaryId =>
      `${formatBoundaryName(boundaryId)}\n${i18n.t('tectonics.bandNote')}`,
    formatSpeed: speed => i18n.t('tectonics.speed', { speed }),
  };
}

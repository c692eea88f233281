/** Plates that only a schematic line separates from a neighbor, mapped to that neighbor. */
const PARENT_PLATE_CODES: Partial<Record<string, string>> = {
  CP: 'AU',
  LW: 'SM',
  MQ: 'AU',
  SR: 'SA',
};

/** Names that take another form before "Plate" than they have in the source file. */
const ADJECTIVAL_NAMES: Partial<Record<string, string>> = {
  AN: 'Antarctic',
  AR: 'Arabian',
  AT: 'Anatolian',
  AU: 'Australian',
  BH: "Bird's Head",
  EU: 'Eurasian',
  IN: 'Indian',
  NA: 'North American',
  NU: 'African',
  SA: 'South American',
  SM: 'Somali',
  SW: 'South Sandwich',
};

export function getParentPlateCode(code: string): string {
  return PARENT_PLATE_CODES[code] ?? code;
}

export function getPlateDisplayName(code: string, sourceName: string): string {
  return ADJECTIVAL_NAMES[code] ?? sourceName;
}

interface ParsedPlace {
  /** The "45 km SE of" prefix of a USGS place. */
  offset: { distanceKm: number; direction: string } | null;
  name: string;
}

const OFFSET_PATTERN = /^(\d+(?:\.\d+)?) ?km ([NSEW]{1,3}) of (.+)$/;

export function parsePlace(place: string): ParsedPlace {
  const match = OFFSET_PATTERN.exec(place);
  if (!match) {
    return { offset: null, name: place };
  }
  return { offset: { distanceKm: Number(match[1]), direction: match[2] }, name: match[3] };
}

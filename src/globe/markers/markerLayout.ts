/** A marker is two RGBA texels of a float texture. */
export const FLOATS_PER_MARKER = 8;
export const MARKERS_PER_TEXTURE_ROW = 256;

// Offsets within a marker. Its world position is at 0, 1 and 2.
export const RADIUS_OFFSET = 3;
export const MAGNITUDE_OFFSET = 4;
export const COLOR_INDEX_OFFSET = 5;
/** Milliseconds after the set's `originUtc`: a 32-bit float cannot hold an epoch time. */
export const TIME_OFFSET = 6;
/** The zoom, in points per Earth radius, below which the marker shows only its core. */
export const COLLAPSE_SCALE_OFFSET = 7;

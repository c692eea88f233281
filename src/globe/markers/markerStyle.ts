// Sizes that both the shaders and picking need.

export const CORE_RADIUS_RATIO = 0.32;

/** The radius, in points, of a marker whose rings last exactly the scene's `ringDurationMs`. */
export const RING_DURATION_BASE_RADIUS = 6;

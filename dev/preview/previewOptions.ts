import * as v from 'valibot';

const CoordinatesSchema = v.pipe(
  v.string(),
  v.transform(text => text.split(',').map(Number)),
  v.strictTuple([v.number(), v.number()]),
  v.transform(([latitude, longitude]) => ({ latitude, longitude })),
);

const PreviewOptionsSchema = v.object({
  /** Base URL of a fake agency server, or "live" for the real agencies. */
  agencyUrl: v.optional(v.string()),
  tier: v.optional(v.picklist(['free', 'pro'])),
  location: v.optional(v.union([v.literal('denied'), CoordinatesSchema])),
  notifications: v.optional(v.picklist(['undetermined', 'granted', 'denied']), 'undetermined'),
  globe: v.optional(v.picklist(['3d', 'list', 'unsupported']), '3d'),
});

export type PreviewQuery = v.InferInput<typeof PreviewOptionsSchema>;
export type PreviewOptions = v.InferOutput<typeof PreviewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  return v.parse(PreviewOptionsSchema, Object.fromEntries(new URLSearchParams(queryString)));
}

export type Position = readonly [longitude: number, latitude: number];

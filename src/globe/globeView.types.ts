import type { Ref } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { BoundingBox } from '@/domain/boundingBox';
import type { DepthSlice } from '@/domain/depth/depthSlice';
import type { Circle, Coordinates } from '@/domain/geodesy';
import type { Gazetteer } from '@/domain/geography/Gazetteer';
import type { ShakingMap } from '@/domain/impact/shakingMap';
import type { MarkerColoring } from '@/domain/markerColoring';
import type { QuakeEvent } from '@/domain/quakeEvent';
import type { BoundaryPoint } from '@/domain/tectonics/boundaryPoint';

import type { DepthDiagram } from './depth/depthDiagram';

export interface CameraPose {
  /** The point at the centre of the unobscured area. */
  target: Coordinates;
  /** Depth of the point that the camera orbits; 0 except in the depth view. */
  targetDepthKm: number;
  /** From the camera to the target. */
  distanceKm: number;
  /** Bearing of screen-up, clockwise from north. */
  headingDegrees: number;
  /** 0 looks straight down; 90 looks along the surface. */
  tiltDegrees: number;
}

export interface SavedView {
  /** False once a gesture or a command has sent the camera elsewhere. */
  isCurrent(): boolean;
  restoreView(): void;
}

export interface GlobeController {
  getCameraPose(): CameraPose;
  /** Calls `listener` at once, then in each frame of a zoom. Returns the unsubscribe function. */
  subscribeToDistance(listener: (distanceKm: number) => void): () => void;
  /** The distance at which a rectangle that faces the camera fills the unobscured area. */
  getDistanceToFitKm(widthKm: number, heightKm: number): number;
  /** Animates along the shorter arc; omitted fields keep their value. A gesture interrupts it. */
  flyTo(pose: Partial<CameraPose>): void;
  fitBox(box: BoundingBox): void;
  /** Flies to `pose`, and fits a rectangle that faces the camera until the user zooms. */
  fitExtent(widthKm: number, heightKm: number, pose: Partial<CameraPose>): void;
  /** Fits the whole Earth, north up and untilted, centred on `target` when given. */
  fitEarth(target?: Coordinates): void;
  /** `factor` above 1 zooms in. */
  zoomBy(factor: number): void;
  /** The view that the camera has or is flying to. */
  saveView(): SavedView;
}

/** Points of the view that panels cover on each side. The globe is centred in the rest. */
export interface GlobeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface LiveScene {
  kind: 'live';
  /** Newest first. */
  events: readonly QuakeEvent[];
  /** Each event after this time pulses for a few seconds when it first appears. */
  pulseSinceUtc: number | null;
}

export interface PlaybackScene {
  kind: 'playback';
  events: readonly QuakeEvent[];
  /** Only events at or before the playhead are drawn. */
  playheadUtc: SharedValue<number>;
  /** Timeline milliseconds for which an M4's rings expand. Stronger events' last longer. */
  ringDurationMs: number;
  /** Each is drawn solid, with its magnitude, while its rings expand. */
  largeEvents: readonly QuakeEvent[];
}

export interface DepthScene {
  kind: 'depth';
  /** Events inside `slice`, each with a known depth. */
  events: readonly QuakeEvent[];
  slice: DepthSlice;
  /** The same object while only `events` change. */
  diagram: DepthDiagram;
}

export type GlobeScene = LiveScene | PlaybackScene | DepthScene;

/** `unsupported`: the device has no WebGPU adapter. */
export type GlobeStatus = 'loading' | 'ready' | 'unsupported';

export type GlobeActionName =
  'zoomIn' | 'zoomOut' | 'panNorth' | 'panSouth' | 'panEast' | 'panWest';

/** Translated text for screen readers. */
export interface GlobeAccessibility {
  label: string;
  hint: string;
  actionLabels: Record<GlobeActionName, string>;
}

/** Translated labels of plates, boundaries and faults. Lines are separated by `\n`. */
export interface TectonicText {
  formatPlateLabel(plateId: string): string;
  formatShortPlateLabel(plateId: string): string;
  formatLineLabel(boundaryId: string): string;
  formatBandLabel(boundaryId: string): string;
  formatSpeed(speedMmPerYear: number): string;
}

export interface MapPin extends Coordinates {
  id: string;
  /** The user's text, in any script. */
  name: string;
}

export interface RadiusCircle extends Circle {
  /** Such as "100 km". */
  label: string;
}

/** In points from the view's top left corner. */
export interface ViewRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** What the layers draw. */
export interface GlobeContent {
  scene: GlobeScene;
  /** Drawn solid with its magnitude and a white ring, and joined to `userPosition` by an arc. */
  selectedEvent: QuakeEvent | null;
  /** Drawn solid with its magnitude. */
  featuredEvent: QuakeEvent | null;
  userPosition: Coordinates | null;
  /** Drawn beside the arc, such as "629 km". */
  distanceLabel: string | null;
  /** Drawn on the ground, with contours, numerals and the rupture's outline. */
  shakingMap: ShakingMap | null;
  outlinedBox: BoundingBox | null;
  platesVisible: boolean;
  plateMotionVisible: boolean;
  /** Highlighted along its whole length, with the motion of its two sides at this point. */
  selectedBoundary: BoundaryPoint | null;
  /** In playback, ages are measured from the playhead. */
  markerColoring: MarkerColoring;
  tectonicText: TectonicText;
  pins: readonly MapPin[];
  radiusCircle: RadiusCircle | null;
  /** Selects the glyphs, and the names of countries and seas. */
  language: string;
  /** In the magnitude on a solid marker. */
  decimalSeparator: '.' | ',';
  /** No town is named while it is null. */
  gazetteer: Gazetteer | null;
  /** The controls that float over the map, by id. Labels avoid them. */
  controlRects: Readonly<Record<string, ViewRect>>;
}

export interface GlobeViewProps extends GlobeContent {
  ref?: Ref<GlobeController>;
  accessibility: GlobeAccessibility;
  /** True while an opaque screen covers the view. Nothing is drawn and camera moves wait. */
  isCovered: boolean;
  isTiltEnabled: boolean;
  insets: GlobeInsets;
  /** `events` are the markers under the tap, best match first; never empty. */
  onEventsPress: (events: QuakeEvent[]) => void;
  /** Called for a tap on a pin with no marker under it. */
  onPinPress: (pin: MapPin) => void;
  /** Called for a tap on a plate boundary or fault with no marker or pin under it. */
  onBoundaryPress: (boundary: BoundaryPoint) => void;
  /** Called when the camera comes to rest, not per frame. */
  onCameraIdle: (pose: CameraPose) => void;
  onStatusChange: (status: GlobeStatus) => void;
}

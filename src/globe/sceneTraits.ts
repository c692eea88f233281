import type { DepthScene, GlobeScene, PlaybackScene } from './globeView.types';

/** What a scene draws. Layers read these, and never the scene's kind. */
export interface SceneTraits {
  /** While set, each event appears as the playhead passes it. */
  timeline: Pick<PlaybackScene, 'playheadUtc' | 'ringDurationMs' | 'largeEvents'> | null;
  /** While set, the Earth is cut open and each event is a dot at its hypocentre. */
  section: DepthScene | null;
  /** While set, each new event after this time pulses. */
  pulseSinceUtc: number | null;
  /** Labels, motion arrows and the user's dot are drawn, and a boundary takes a tap. */
  hasAnnotations: boolean;
}

type ScenesByKind = { [Scene in GlobeScene as Scene['kind']]: Scene };
type SceneKind = keyof ScenesByKind;

const SCENE_TRAITS: { [Kind in SceneKind]: (scene: ScenesByKind[Kind]) => SceneTraits } = {
  live: ({ pulseSinceUtc }) => ({
    timeline: null,
    section: null,
    pulseSinceUtc,
    hasAnnotations: true,
  }),
  playback: timeline => ({ timeline, section: null, pulseSinceUtc: null, hasAnnotations: true }),
  depth: section => ({ timeline: null, section, pulseSinceUtc: null, hasAnnotations: false }),
};

export function getSceneTraits<Kind extends SceneKind>(
  scene: ScenesByKind[Kind] & { kind: Kind },
): SceneTraits {
  return SCENE_TRAITS[scene.kind](scene);
}

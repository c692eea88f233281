import { createDepthLayer } from '../depth/createDepthLayer';
import type { LayerContext, LayerDefinition } from '../globeLayer';
import type { BaseMap } from '../map/createBaseMap';
import type { Cutaway } from '../map/Cutaway';
import { createLabelLayer, type LabelPlacement } from '../map/labels/createLabelLayer';
import { createBandLayer, hasBands } from '../map/lines/createBandLayer';
import { createLineLayer } from '../map/lines/createLineLayer';
import type { Terrain } from '../map/terrain';
import { createMarkerLayer } from '../markers/createMarkerLayer';
import { createSolidMarkerLayer } from '../markers/createSolidMarkerLayer';
import { createMotionLayer } from '../motion/createMotionLayer';
import { createPinLayer } from '../places/createPinLayer';
import { createRadiusLayer } from '../places/createRadiusLayer';
import { getSceneTraits } from '../sceneTraits';
import { createNumeralLayer } from '../shaking/createNumeralLayer';
import { createRuptureLayer } from '../shaking/createRuptureLayer';
import { createShakingLayer, type DrawnShaking } from '../shaking/createShakingLayer';
import { loadGlyphAtlas, type GlyphAtlas } from '../text/glyphAtlas';
import { createUserLayer } from '../user/createUserLayer';

/** Every layer above the surface, in the order in which they are created at launch. */
export function createLayerDefinitions(
  context: LayerContext,
  terrain: Terrain,
  cutaway: Cutaway,
  baseMap: BaseMap,
): LayerDefinition[] {
  const drawnShaking: DrawnShaking = { field: null };
  const labelPlacement: LabelPlacement = { markers: null, occupiedBoxes: [] };
  let glyphAtlas: Promise<GlyphAtlas> | undefined;
  const getGlyphAtlas = (): Promise<GlyphAtlas> => (glyphAtlas ??= loadGlyphAtlas(context));

  return [
    {
      name: 'marker',
      isNeeded: ({ scene }) => scene.events.length > 0,
      createLayer: () => createMarkerLayer(context, terrain, labelPlacement),
    },
    {
      name: 'solid marker',
      isNeeded: ({ scene, selectedEvent }) => scene.events.length > 0 || selectedEvent !== null,
      createLayer: async () => createSolidMarkerLayer(context, terrain, await getGlyphAtlas()),
    },
    {
      name: 'user',
      isNeeded: ({ userPosition }) => userPosition !== null,
      createLayer: async () => createUserLayer(context, terrain, await getGlyphAtlas()),
    },
    {
      name: 'line',
      isNeeded: () => true,
      createLayer: () => createLineLayer(context, terrain, cutaway),
    },
    {
      name: 'pin',
      isNeeded: ({ pins }) => pins.length > 0,
      createLayer: async () => createPinLayer(context, terrain, await getGlyphAtlas()),
    },
    {
      name: 'radius',
      isNeeded: ({ radiusCircle }) => radiusCircle !== null,
      createLayer: async () => createRadiusLayer(context, terrain, await getGlyphAtlas()),
    },
    {
      name: 'label',
      isNeeded: () => true,
      createLayer: async () =>
        createLabelLayer(context, terrain, await getGlyphAtlas(), labelPlacement),
    },
    {
      name: 'motion',
      isNeeded: ({ plateMotionVisible, selectedBoundary }) =>
        plateMotionVisible || selectedBoundary !== null,
      createLayer: async () =>
        createMotionLayer(context, terrain, await getGlyphAtlas(), labelPlacement),
    },
    {
      name: 'shaking',
      isNeeded: ({ shakingMap }) => shakingMap !== null,
      createLayer: () => createShakingLayer(context, terrain, baseMap, drawnShaking),
    },
    {
      name: 'intensity numeral',
      isNeeded: ({ shakingMap }) => shakingMap !== null,
      createLayer: () => createNumeralLayer(context, terrain, drawnShaking, labelPlacement),
    },
    {
      name: 'rupture',
      isNeeded: ({ shakingMap }) => Boolean(shakingMap?.rupture.length),
      createLayer: () => createRuptureLayer(context, terrain),
    },
    {
      name: 'band',
      isNeeded: (content, frame) => hasBands(content, frame) && !frame.isCameraMoving,
      createLayer: () => createBandLayer(context),
    },
    {
      name: 'depth',
      isNeeded: ({ scene }) => getSceneTraits(scene).section !== null,
      createLayer: async () => createDepthLayer(context, await getGlyphAtlas()),
    },
  ];
}

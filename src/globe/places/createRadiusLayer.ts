import { attribute, color, mix, uniform, varying, vec2, vec3, vec4 } from 'three/tsl';
import { Group, PlaneGeometry, RingGeometry, Vector3, type Node } from 'three/webgpu';

import { EARTH_RADIUS_KM } from '@/domain/geodesy';
import { RADIUS_TAG_COLOR } from '@/theme/dataColors';

import { RENDER_ORDER, type GlobeLayer, type LayerContext } from '../globeLayer';
import type { Terrain } from '../map/terrain';
import { getSceneTraits } from '../sceneTraits';
import type { GlobeUniforms } from '../shaders/globeUniforms';
import { createOverlayMesh, disposeMesh, type OverlayShader } from '../shaders/overlayMesh';
import {
  applyTerrainScale,
  getCoverage,
  getHorizonOpacity,
  offsetClipPosition,
  projectToClip,
} from '../shaders/screenSpace';
import { createTextBatch } from '../text/createTextBatch';
import type { GlyphAtlas } from '../text/glyphAtlas';
import { getSurfaceTangent, toWorldPosition } from '../worldSpace';
import { getRadiusTag, TAG_HALF_HEIGHT_POINTS } from './radiusTag';

const MAX_GLYPH_COUNT = 32;
const LINE_WIDTH_POINTS = 1.1;
const LINE_OPACITY = 0.6;
const FILL_OPACITY = 0.035;
/** The mesh extends past the circle, to hold the outer half of its line. */
const MESH_RADIUS_RATIO = 1.1;
const MESH_SEGMENT_COUNTS = [64, 4] as const;

/** The circle's plane: its centre, and two perpendicular radii. */
type CircleNodes = Record<'center' | 'east' | 'north', Node<'vec3'>>;

function createCircleShader(
  { center, east, north }: CircleNodes,
  terrain: Terrain,
  uniforms: GlobeUniforms,
): OverlayShader {
  const offset = attribute('position', 'vec3').xy;
  const direction = center.add(east.mul(offset.x)).add(north.mul(offset.y)).normalize();
  const position = direction.mul(terrain.getRadiusNode(direction));

  const radiusRatio = varying(offset).length();
  const ratioPerPixel = vec2(radiusRatio.dFdx(), radiusRatio.dFdy()).length();
  const edgeDistance = radiusRatio.sub(1).div(ratioPerPixel.mul(uniforms.pixelRatio));
  const line = getCoverage(edgeDistance.abs().sub(LINE_WIDTH_POINTS / 2), uniforms);
  const opacity = mix(getCoverage(edgeDistance, uniforms).mul(FILL_OPACITY), LINE_OPACITY, line);
  return {
    vertexNode: projectToClip(position),
    fragmentNode: vec4(vec3(1), opacity.mul(varying(getHorizonOpacity(position)))),
  };
}

function createTagShader(
  anchor: Node<'vec3'>,
  halfWidthPoints: Node<'float'>,
  uniforms: GlobeUniforms,
): OverlayShader {
  const position = applyTerrainScale(anchor, uniforms);
  const corner = attribute('position', 'vec3').xy.mul(
    vec2(halfWidthPoints, TAG_HALF_HEIGHT_POINTS).add(1),
  );

  const capCenter = vec2(halfWidthPoints.sub(TAG_HALF_HEIGHT_POINTS), 0);
  const edgeDistance = varying(corner)
    .abs()
    .sub(capCenter)
    .max(0)
    .length()
    .sub(TAG_HALF_HEIGHT_POINTS);
  const border = getCoverage(edgeDistance.add(LINE_WIDTH_POINTS), uniforms).oneMinus();
  const opacity = getCoverage(edgeDistance, uniforms).mul(varying(getHorizonOpacity(position)));
  return {
    vertexNode: offsetClipPosition(projectToClip(position), corner, uniforms),
    fragmentNode: vec4(
      mix(color(RADIUS_TAG_COLOR).rgb, vec3(1), border.mul(LINE_OPACITY)),
      opacity,
    ),
  };
}

/** The circle around a place, and the tag with its radius. */
export function createRadiusLayer(
  { uniforms }: LayerContext,
  terrain: Terrain,
  glyphAtlas: GlyphAtlas,
): GlobeLayer {
  const circle = {
    center: uniform(new Vector3()),
    east: uniform(new Vector3()),
    north: uniform(new Vector3()),
  };
  const tagAnchor = uniform(new Vector3());
  const tagHalfWidth = uniform(0);
  const batch = createTextBatch({
    glyphAtlas,
    uniforms,
    renderOrder: RENDER_ORDER.pins + 1,
    maxGlyphCount: MAX_GLYPH_COUNT,
  });
  const meshes = [
    createOverlayMesh(
      new RingGeometry(0, MESH_RADIUS_RATIO, ...MESH_SEGMENT_COUNTS),
      createCircleShader(circle, terrain, uniforms),
      RENDER_ORDER.radiusCircle,
    ),
    createOverlayMesh(
      new PlaneGeometry(2, 2),
      createTagShader(tagAnchor, tagHalfWidth, uniforms),
      RENDER_ORDER.pins,
    ),
    batch.mesh,
  ];
  const group = new Group().add(...meshes);

  return {
    object: group,

    setContent({ radiusCircle, scene }) {
      group.visible = radiusCircle !== null && getSceneTraits(scene).hasAnnotations;
      if (!radiusCircle) {
        return;
      }
      const { center, radiusKm } = radiusCircle;
      const angle = radiusKm / EARTH_RADIUS_KM;
      circle.center.value = toWorldPosition(center, Math.cos(angle));
      circle.east.value = getSurfaceTangent(center, 90).multiplyScalar(Math.sin(angle));
      circle.north.value = getSurfaceTangent(center, 0).multiplyScalar(Math.sin(angle));

      const { label, halfWidthPoints } = getRadiusTag(radiusCircle, terrain, glyphAtlas.font);
      tagAnchor.value = label.position;
      tagHalfWidth.value = halfWidthPoints;
      batch.setLabels([label]);
    },

    dispose: () => meshes.forEach(disposeMesh),
  };
}

import { attribute, color, unpremultiplyAlpha, varying, vec3, vec4 } from 'three/tsl';
import { BufferGeometry, type Vector3 } from 'three/webgpu';

import { EARTH_RADIUS_KM } from '@/domain/geodesy';
import type { Rupture } from '@/domain/impact/eventDetails';
import { MAP_SHADOW_COLOR } from '@/theme/dataColors';

import { createVertexGeometry } from '../depth/vertexGeometry';
import { RENDER_ORDER, type GlobeLayer, type LayerContext } from '../globeLayer';
import type { Terrain } from '../map/terrain';
import type { GlobeUniforms } from '../shaders/globeUniforms';
import {
  createOverlayMesh,
  disposeMesh,
  replaceGeometry,
  type OverlayShader,
} from '../shaders/overlayMesh';
import { projectTangent, rotateLeft } from '../shaders/projectTangent';
import {
  getCoverage,
  getHorizonOpacity,
  offsetClipPosition,
  projectToClip,
} from '../shaders/screenSpace';
import { paintOver } from '../shaders/sprites';
import { toWorldPosition } from '../worldSpace';

const LINE_HALF_WIDTH_POINTS = 0.75;
/** Keeps the white line visible on the palest intensities. */
const CASING = { halfWidthPoints: 1.5, opacity: 0.45 };
const RIBBON_HALF_WIDTH_POINTS = 2;
/** Short enough to follow the Earth's curve and the terrain. */
const MAX_SEGMENT_LENGTH = 20 / EARTH_RADIUS_KM;
/** Each is the index of a segment's end, and the side of the line. */
// prettier-ignore
const QUAD_CORNERS = [[0, -1], [1, -1], [1, 1], [0, -1], [1, 1], [0, 1]];

/** The outline from above, as pairs of unit vectors. An edge that runs straight down has none. */
export function getRuptureSegments(rupture: Rupture): Vector3[][] {
  return rupture.flatMap(ring =>
    ring.slice(1).flatMap((corner, cornerIndex) => {
      const start = toWorldPosition(ring[cornerIndex]);
      const end = toWorldPosition(corner);
      const segmentCount = Math.ceil(start.distanceTo(end) / MAX_SEGMENT_LENGTH);
      const getPoint = (index: number): Vector3 =>
        start
          .clone()
          .lerp(end, index / segmentCount)
          .normalize();
      return Array.from({ length: segmentCount }, (_, index) => [index, index + 1].map(getPoint));
    }),
  );
}

function createRuptureGeometry(segments: readonly Vector3[][]): BufferGeometry {
  return createVertexGeometry(
    segments.flatMap(ends => {
      const lineDirection = ends[1].clone().sub(ends[0]).normalize().toArray();
      return QUAD_CORNERS.map(([endIndex, side]) => ({
        position: ends[endIndex].toArray(),
        lineDirection,
        side: [side],
      }));
    }),
  );
}

function createRuptureShader(terrain: Terrain, uniforms: GlobeUniforms): OverlayShader {
  const direction = attribute('position', 'vec3');
  const clipPosition = projectToClip(direction.mul(terrain.getRadiusNode(direction)));
  const axis = projectTangent(clipPosition, attribute('lineDirection', 'vec3'), uniforms);
  const offset = attribute('side', 'float').mul(RIBBON_HALF_WIDTH_POINTS);

  const distance = varying(offset).abs();
  const casingCoverage = getCoverage(distance.sub(CASING.halfWidthPoints), uniforms);
  const lineCoverage = getCoverage(distance.sub(LINE_HALF_WIDTH_POINTS), uniforms);
  const casingColor = color(MAP_SHADOW_COLOR).rgb;
  const casing = paintOver(vec4(0), casingColor, casingCoverage.mul(CASING.opacity));
  const line = paintOver(casing, vec3(1), lineCoverage);

  return {
    vertexNode: offsetClipPosition(
      clipPosition,
      rotateLeft(axis.normalize()).mul(offset),
      uniforms,
    ),
    fragmentNode: unpremultiplyAlpha(line.mul(varying(getHorizonOpacity(direction)))),
  };
}

/** The outline of the fault planes that slipped. */
export function createRuptureLayer({ uniforms }: LayerContext, terrain: Terrain): GlobeLayer {
  const shader = createRuptureShader(terrain, uniforms);
  const mesh = createOverlayMesh(new BufferGeometry(), shader, RENDER_ORDER.rupture);
  mesh.visible = false;
  let rupture: Rupture | undefined;

  return {
    object: mesh,

    setContent({ shakingMap }) {
      if (shakingMap?.rupture === rupture) {
        return;
      }
      rupture = shakingMap?.rupture;
      const segments = getRuptureSegments(rupture ?? []);
      mesh.visible = segments.length > 0;
      if (mesh.visible) {
        replaceGeometry(mesh, createRuptureGeometry(segments));
      }
    },

    dispose: () => disposeMesh(mesh),
  };
}

import { uniform } from 'three/tsl';
import { Group, Vector3 } from 'three/webgpu';

import { EARTH_RADIUS_KM } from '@/domain/geodesy';

import { RENDER_ORDER, type GlobeLayer, type LayerContext } from '../globeLayer';
import type { Terrain } from '../map/terrain';
import { disposeMesh } from '../shaders/overlayMesh';
import { createSpriteMesh, setSpriteCount } from '../shaders/sprites';
import { createTextBatch } from '../text/createTextBatch';
import type { GlyphAtlas } from '../text/glyphAtlas';
import { getSurfaceTangent, toWorldPosition } from '../worldSpace';
import { createUserArc, getDistanceLabels, MAX_LABEL_LENGTH, type UserArc } from './distanceLabel';
import { getUserDotPosition } from './userDot';
import { ARC_DOT_SPACING_POINTS, createUserShader } from './userShader';

const USER_DOT_CLEARANCE_POINTS = 8;

/** The user's dot, and the dotted great circle that joins it to the selected event. */
export function createUserLayer(
  { uniforms }: LayerContext,
  terrain: Terrain,
  glyphAtlas: GlyphAtlas,
): GlobeLayer {
  const nodes = {
    userDotPosition: uniform(new Vector3()),
    eventDirection: uniform(new Vector3()),
    arcTangent: uniform(new Vector3()),
  };
  const mesh = createSpriteMesh(createUserShader(nodes, terrain, uniforms), RENDER_ORDER.user);
  const textBatch = createTextBatch({
    glyphAtlas,
    uniforms,
    renderOrder: RENDER_ORDER.user,
    maxGlyphCount: MAX_LABEL_LENGTH,
    isOnSurface: true,
  });
  const group = new Group().add(mesh, textBatch.mesh);
  let arc: UserArc | null = null;

  return {
    object: group,

    setContent(content) {
      const { userPosition, selectedEvent, distanceLabel } = content;
      const userDotPosition = getUserDotPosition(content, terrain);
      group.visible = userDotPosition !== null;
      arc =
        userPosition && selectedEvent && createUserArc(selectedEvent, userPosition, distanceLabel);
      if (userDotPosition) {
        nodes.userDotPosition.value = userDotPosition;
      }
      if (arc) {
        nodes.eventDirection.value = toWorldPosition(arc.start);
        nodes.arcTangent.value = getSurfaceTangent(arc.start, arc.bearingDegrees);
      }
    },

    updateFrame(frame) {
      const arcPoints = arc ? (arc.lengthKm / EARTH_RADIUS_KM) * frame.pointsPerUnit : 0;
      const dottedPoints = Math.max(0, arcPoints - USER_DOT_CLEARANCE_POINTS);
      setSpriteCount(mesh, 1 + Math.floor(dottedPoints / ARC_DOT_SPACING_POINTS));
      textBatch.setLabels(arc ? getDistanceLabels(arc, frame, terrain) : []);
    },

    dispose() {
      disposeMesh(mesh);
      disposeMesh(textBatch.mesh);
    },
  };
}

import { uniform } from 'three/tsl';
import { Group, Vector2, Vector3 } from 'three/webgpu';

import { EARTH_RADIUS_KM } from '@/domain/geodesy';

import { RENDER_ORDER, type GlobeLayer, type LayerContext } from '../globeLayer';
import type { GlobeContent } from '../globeView.types';
import type { Terrain } from '../map/terrain';
import { getSolidMarkerRadiusPoints } from '../markers/solidMarkerShader';
import { disposeMesh } from '../shaders/overlayMesh';
import { createSpriteMesh, setSpriteCount } from '../shaders/sprites';
import { createTextBatch } from '../text/createTextBatch';
import type { GlyphAtlas } from '../text/glyphAtlas';
import { getSurfaceTangent, toWorldPosition } from '../worldSpace';
import { createUserArc, getDistanceLabels, MAX_LABEL_LENGTH, type UserArc } from './distanceLabel';
import { getUserDotOffset, getUserDotPosition } from './userDot';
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
    userDotOffset: uniform(new Vector2()),
    arcStartPoints: uniform(0),
    eventDirection: uniform(new Vector3()),
    arcTangent: uniform(new Vector3()),
  };
  const mesh = createSpriteMesh(createUserShader(nodes, terrain, uniforms), RENDER_ORDER.user);
  const textBatch = createTextBatch({
    glyphAtlas,
    uniforms,
    renderOrder: RENDER_ORDER.user,
    maxGlyphCount: MAX_LABEL_LENGTH,
  });
  const group = new Group().add(mesh, textBatch.mesh);
  let content: GlobeContent;
  let arc: UserArc | null = null;

  return {
    object: group,

    setContent(nextContent) {
      content = nextContent;
      const { userPosition, selectedEvent, distanceLabel } = content;
      const userDotPosition = getUserDotPosition(content, terrain);
      group.visible = userDotPosition !== null;
      arc = null;
      textBatch.setLabels([]);
      if (userDotPosition) {
        nodes.userDotPosition.value = userDotPosition;
      }
      if (userPosition && selectedEvent) {
        arc = createUserArc(selectedEvent, userPosition, distanceLabel);
        nodes.arcStartPoints.value = getSolidMarkerRadiusPoints(selectedEvent.magnitude, true);
        nodes.eventDirection.value = toWorldPosition(arc.start);
        nodes.arcTangent.value = getSurfaceTangent(arc.start, arc.bearingDegrees);
      }
    },

    updateFrame(frame) {
      const arcPoints = arc ? (arc.lengthKm / EARTH_RADIUS_KM) * frame.pointsPerUnit : 0;
      const dottedPoints = Math.max(
        0,
        arcPoints - nodes.arcStartPoints.value - USER_DOT_CLEARANCE_POINTS,
      );
      nodes.userDotOffset.value = getUserDotOffset(
        nodes.userDotPosition.value,
        content,
        frame,
        terrain,
      );
      setSpriteCount(mesh, 1 + Math.floor(dottedPoints / ARC_DOT_SPACING_POINTS));
      if (arc) {
        textBatch.setLabels(getDistanceLabels(arc, frame, terrain, glyphAtlas.font));
      }
    },

    dispose: () => [mesh, textBatch.mesh].forEach(disposeMesh),
  };
}

import { attribute, mix, varying, vec4 } from 'three/tsl';
import type { Node } from 'three/webgpu';

import type { GlobeUniforms } from '../shaders/globeUniforms';
import type { OverlayShader } from '../shaders/overlayMesh';
import { projectTangent, rotateLeft } from '../shaders/projectTangent';
import { getCoverage, offsetClipPosition, projectToClip } from '../shaders/screenSpace';

/** Draws a `DiagramBuilder`'s geometry. `viewWeights` holds the map's, section's and volume's. */
export function createDiagramShader(
  viewWeights: Node<'vec3'>,
  uniforms: GlobeUniforms,
): OverlayShader {
  const position = attribute('position', 'vec3');
  const clipPosition = projectToClip(mix(position, position.normalize(), viewWeights.x));
  const forward = projectTangent(
    clipPosition,
    attribute('direction', 'vec3'),
    uniforms,
  ).normalize();
  const { x: forwardPoints, y: sidePoints, z: halfWidthPoints } = attribute('stroke', 'vec3');
  const screenOffset = forward.mul(forwardPoints).add(rotateLeft(forward).mul(sidePoints));
  const coverage = getCoverage(sidePoints.abs().sub(halfWidthPoints), uniforms);
  const opacity = varying(attribute('opacities', 'vec3').dot(viewWeights));

  return {
    vertexNode: offsetClipPosition(clipPosition, screenOffset, uniforms),
    fragmentNode: vec4(attribute('paintColor', 'vec3'), coverage.mul(opacity)),
  };
}

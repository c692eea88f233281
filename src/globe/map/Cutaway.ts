import { mix, smoothstep, uniform } from 'three/tsl';
import { Vector3, type Node } from 'three/webgpu';

import { EARTH_RADIUS_KM } from '@/domain/geodesy';

import type { GlobeFrame, LayerContext } from '../globeLayer';
import type { GlobeScene } from '../globeView.types';
import { getSceneTraits } from '../sceneTraits';
import { getSurfaceTangent } from '../worldSpace';
import { Fade } from './Fade';

/** The surface fades out between these distances in front of the slice's middle plane. */
const FADE_START = -60 / EARTH_RADIUS_KM;
const FADE_END = 620 / EARTH_RADIUS_KM;
/** Within this distance of the plane, in Earth radii, the camera is on neither side of it. */
const SIDE_TRANSITION_DISTANCE = 0.1;
const LINE_OPACITY = 0.55;

/** Opens the Earth for the depth view, on the camera's side of the slice. */
export class Cutaway {
  /** 1 in the depth view and 0 otherwise. */
  readonly ratio = uniform(0);
  /** Points to the camera's side of the plane, and shrinks to zero as the camera crosses it. */
  private readonly frontNormal = uniform(new Vector3());
  private readonly fade: Fade;
  private planeNormal = new Vector3();

  constructor(context: LayerContext) {
    this.fade = new Fade(context);
  }

  /** 1 where the surface at `direction` is cut away. */
  getRemovedRatio(direction: Node<'vec3'>): Node<'float'> {
    return smoothstep(FADE_START, FADE_END, direction.dot(this.frontNormal)).mul(this.ratio);
  }

  /** Lines vanish with the surface under them, and the rest recede behind the slice. */
  getLineOpacity(direction: Node<'vec3'>): Node<'float'> {
    return this.getRemovedRatio(direction)
      .oneMinus()
      .pow2()
      .mul(mix(1, LINE_OPACITY, this.ratio));
  }

  setScene(scene: GlobeScene): void {
    const slice = getSceneTraits(scene).section?.slice;
    this.fade.target = slice ? 1 : 0;
    if (slice) {
      this.planeNormal = getSurfaceTangent(slice.center, slice.strikeDegrees);
    }
  }

  updateFrame({ camera, timeMs }: GlobeFrame): void {
    this.ratio.value = this.fade.advanceTo(timeMs);
    if (this.ratio.value > 0) {
      const side = Math.tanh(camera.position.dot(this.planeNormal) / SIDE_TRANSITION_DISTANCE);
      this.frontNormal.value.copy(this.planeNormal).multiplyScalar(side);
    }
  }
}

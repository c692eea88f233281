import { getBoxCenter, type BoundingBox } from '@/domain/boundingBox';
import type { Coordinates } from '@/domain/geodesy';
import type { CameraPose, GlobeController, SavedView } from '@/globe/globeView.types';

const WHOLE_EARTH_POSE: CameraPose = {
  target: { latitude: 0, longitude: 0 },
  targetDepthKm: 0,
  distanceKm: 20_000,
  headingDegrees: 0,
  tiltDegrees: 0,
};

/** A camera that moves without animation. */
export class FakeGlobeController implements GlobeController {
  private pose = WHOLE_EARTH_POSE;
  private readonly distanceListeners = new Set<(distanceKm: number) => void>();

  constructor(private readonly onCameraIdle: (pose: CameraPose) => void) {}

  getCameraPose(): CameraPose {
    return this.pose;
  }

  subscribeToDistance(listener: (distanceKm: number) => void): () => void {
    listener(this.pose.distanceKm);
    this.distanceListeners.add(listener);
    return () => this.distanceListeners.delete(listener);
  }

  getDistanceToFitKm(widthKm: number, heightKm: number): number {
    return Math.max(widthKm, heightKm);
  }

  flyTo(pose: Partial<CameraPose>): void {
    this.pose = { ...this.pose, ...pose };
    this.distanceListeners.forEach(listener => listener(this.pose.distanceKm));
    this.onCameraIdle(this.pose);
  }

  fitBox(box: BoundingBox): void {
    this.flyTo({ target: getBoxCenter(box) });
  }

  fitExtent(widthKm: number, heightKm: number, pose: Partial<CameraPose>): void {
    this.flyTo({ ...pose, distanceKm: this.getDistanceToFitKm(widthKm, heightKm) });
  }

  fitEarth(target: Coordinates = this.pose.target): void {
    this.flyTo({ ...WHOLE_EARTH_POSE, target });
  }

  saveView(): SavedView {
    const { pose } = this;
    return { isCurrent: () => this.pose === pose, restoreView: () => this.flyTo(pose) };
  }

  zoomBy(factor: number): void {
    this.flyTo({ distanceKm: this.pose.distanceKm / factor });
  }
}

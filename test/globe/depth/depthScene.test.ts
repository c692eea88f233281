import { getDepthFraming, type DepthAngle } from '@/domain/depth/depthFraming';
import { EARTH_RADIUS_KM } from '@/domain/geodesy';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { getViewCenter } from '@/globe/camera/viewport';
import { createDiagramGeometry } from '@/globe/depth/diagramGeometry';
import { createDiagramLabels } from '@/globe/depth/diagramLabels';
import { getDotProjection, getDotTarget, projectDot } from '@/globe/depth/dotProjection';
import { selectLabels } from '@/globe/depth/selectLabels';
import { createSliceLocator } from '@/globe/depth/slicePosition';
import type { CameraPose, DepthScene } from '@/globe/globeView.types';
import { buildMarkerSet } from '@/globe/markers/buildMarkerSet';
import { pickEvents } from '@/globe/markers/pickEvents';
import { toWorldPosition } from '@/globe/worldSpace';
import { runToCompletion } from '@/scheduling/steps';

import { buildSection, createEventAt, PLACES } from '../../domain/depth/sectionFixtures';
import { createPose, FLAT_TERRAIN } from '../globeFixtures';
import { createFrame } from '../map/mapFixtures';

const { slice, slabs } = buildSection(PLACES.Athens);
/** Near the front of the slice, where parallax is greatest. */
const EVENT = createEventAt(50, -115, 75, slice);
const SCENE: DepthScene = {
  kind: 'depth',
  events: [EVENT, createEventAt(50, -115, 10, slice)],
  slice,
  diagram: {
    maxDepthKm: 500,
    depthScale: 2,
    levels: [0, 250, 500].map(depthKm => ({ depthKm, tickText: `${depthKm}`, contourText: '' })),
    slabs: slabs.map(slab => ({ ...slab, text: 'SLAB' })),
    boundary: null,
    towns: ['Athens', 'Piraeus', 'Peristeri'].map(text => ({ text, acrossKm: 0, alongKm: 0 })),
    northText: 'N',
  },
};
const locate = createSliceLocator(slice, SCENE.diagram.depthScale);

function getPose(angle: DepthAngle) {
  return createPose({ ...getDepthFraming(slice, SCENE.diagram, angle), distanceKm: 2500 });
}

function getDotPosition(event: QuakeEvent, pose: CameraPose) {
  const hypocenter = toWorldPosition(event, 1 - event.depthKm! / EARTH_RADIUS_KM);
  return projectDot(hypocenter, getDotProjection(SCENE, pose));
}

describe('a dot', () => {
  it.each(['tilted', 'side'] as const)('lies at its depth on the ruler’s plane when %s', angle => {
    const error = getDotPosition(EVENT, getPose(angle)).distanceTo(
      locate({ acrossKm: 50, depthKm: 75 }),
    );

    expect(error * EARTH_RADIUS_KM).toBeCloseTo(0);
  });

  it('lies at its epicentre from above', () => {
    const error = getDotPosition(EVENT, getPose('above')).distanceTo(toWorldPosition(EVENT));

    expect(error * EARTH_RADIUS_KM).toBeCloseTo(0);
  });

  it('leaves the plane when the camera turns away from the strike', () => {
    const pose = { ...getPose('tilted'), headingDegrees: slice.strikeDegrees + 60 };
    const expected = locate({ acrossKm: 50, alongKm: -115, depthKm: 75 });

    expect(getDotPosition(EVENT, pose).distanceTo(expected) * EARTH_RADIUS_KM).toBeCloseTo(0);
  });

  it('takes a tap at the centre after the camera flies to it', () => {
    const pose = getPose('tilted');
    const frame = createFrame({ ...pose, ...getDotTarget(SCENE, EVENT, pose) });
    const markers = runToCompletion(buildMarkerSet(SCENE, FLAT_TERRAIN));

    expect(pickEvents({ scene: SCENE, markers }, getViewCenter(frame.viewport), frame, 1)).toEqual([
      EVENT,
    ]);
  });
});

describe('the diagram', () => {
  function getTexts(angle: DepthAngle) {
    const labels = createDiagramLabels(SCENE).filter(
      label => label.isOnMap === (angle === 'above'),
    );
    const font = { measureText: (text: string) => ({ widthEm: text.length / 2, heightEm: 1 }) };
    return selectLabels(labels, createFrame(getPose(angle)), font).flatMap(
      label => label.text || [],
    );
  }

  it('has north, and the towns that fit, from above', () => {
    expect(getTexts('above')).toEqual(['N', 'Athens', 'Piraeus']);
  });

  it('has the ruler, the first town and the slab from the side', () => {
    expect(getTexts('side')).toEqual(['500', '250', '0', 'Athens', 'SLAB']);
  });

  it('has finite positions', () => {
    const { array } = createDiagramGeometry(SCENE).getAttribute('position');

    expect(array.every(Number.isFinite)).toBe(true);
  });
});

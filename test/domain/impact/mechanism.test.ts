import fc from 'fast-check';

import { projectToDisc, traceDilatationRings } from '@/domain/impact/beachball';
import {
  createPlaneMechanism,
  createTensorMechanism,
  getFaultingStyle,
} from '@/domain/impact/mechanism';
import { toRadians } from '@/domain/math';

import { isInsidePolygon } from '../../../scripts/map/isInsidePolygon';

const { sin, cos } = Math;

function isDrawnAsCompression(mechanism, azimuthDegrees, plungeDegrees) {
  const [azimuth, plunge] = [azimuthDegrees, plungeDegrees].map(toRadians);
  const ray = [cos(plunge) * cos(azimuth), cos(plunge) * sin(azimuth), sin(plunge)];
  return !isInsidePolygon(projectToDisc(ray), traceDilatationRings(mechanism));
}

/** The P-wave radiation pattern of Aki and Richards; positive is compression. */
function getRadiation(plane, azimuthDegrees, plungeDegrees) {
  const [dip, rake, azimuth, takeOff] = [
    plane.dip,
    plane.rake,
    azimuthDegrees - plane.strike,
    90 - plungeDegrees,
  ].map(toRadians);
  return (
    cos(rake) * sin(dip) * sin(takeOff) ** 2 * sin(2 * azimuth) -
    cos(rake) * cos(dip) * sin(2 * takeOff) * cos(azimuth) +
    sin(rake) * sin(2 * dip) * (cos(takeOff) ** 2 - sin(takeOff) ** 2 * sin(azimuth) ** 2) +
    sin(rake) * cos(2 * dip) * sin(2 * takeOff) * sin(azimuth)
  );
}

function createTensor(components) {
  return createTensorMechanism({ rr: 0, tt: 0, pp: 0, rt: 0, rp: 0, tp: 0, ...components });
}

describe('getFaultingStyle', () => {
  it.each([
    ['Tōhoku 2011', { strike: 193, dip: 9, rake: 78 }, 'reverse'],
    ['Türkiye 2023', { strike: 228, dip: 89, rake: -1 }, 'strikeSlip'],
    ['an oblique strike-slip fault', { strike: 124, dip: 59, rake: 159 }, 'strikeSlip'],
    ['a rift', { strike: 160, dip: 45, rake: -90 }, 'normal'],
  ])('classifies %s', (_name, plane, expected) => {
    expect(getFaultingStyle(createPlaneMechanism(plane))).toBe(expected);
  });

  it.each([
    [{ rr: 3e16, tt: -3e16 }, 'reverse'],
    [{ rr: -3e22, pp: 3e22 }, 'normal'],
    [{ tp: 1e18 }, 'strikeSlip'],
  ])('classifies the tensor %j', (components, expected) => {
    expect(getFaultingStyle(createTensor(components))).toBe(expected);
  });
});

describe('the beachball', () => {
  it('is dark in the middle for a thrust', () => {
    expect(
      isDrawnAsCompression(createPlaneMechanism({ strike: 10, dip: 45, rake: 90 }), 20, 85),
    ).toBe(true);
  });

  it('is dark in the NW and SE for a right-lateral fault that strikes north', () => {
    const mechanism = createPlaneMechanism({ strike: 0, dip: 90, rake: 180 });

    expect(
      [45, 135, 225, 315].filter(azimuth => isDrawnAsCompression(mechanism, azimuth, 30)),
    ).toEqual([135, 315]);
  });

  it.each([
    [{ rt: 1 }, 10],
    [{ rp: 1 }, 280],
    [{ tp: 1 }, 135],
  ])('is dark for the tensor %j at azimuth %d', (components, azimuth) => {
    expect(isDrawnAsCompression(createTensor(components), azimuth, 40)).toBe(true);
  });

  it('agrees with the radiation pattern for any plane and ray', () => {
    const angle = (min, max) => fc.integer({ min, max });
    const planes = fc.record({ strike: angle(0, 359), dip: angle(0, 90), rake: angle(-180, 180) });

    fc.assert(
      fc.property(planes, angle(0, 359), angle(2, 89), (plane, azimuth, plunge) => {
        const radiation = getRadiation(plane, azimuth + 0.5, plunge);
        fc.pre(Math.abs(radiation) > 0.02);
        expect(isDrawnAsCompression(createPlaneMechanism(plane), azimuth + 0.5, plunge)).toBe(
          radiation > 0,
        );
      }),
      { numRuns: 500 },
    );
  });
});

import { densifyLine } from '@/domain/tectonics/boundaryLines';
import { getBoxOutline } from '@/globe/map/lines/boxOutline';
import { createLineIndices, encodeLineVertices } from '@/globe/map/lines/lineVertices';

// prettier-ignore
describe('getBoxOutline', () => {
  it('closes an ordinary box', () => {
    expect(getBoxOutline([120, 20, 150, 46])).toEqual([
      [[120, 46], [150, 46], [150, 20], [120, 20], [120, 46]],
    ]);
  });

  it('splits a box at 180°, with no edge along the meridian', () => {
    expect(getBoxOutline([176, -21, -177, -12])).toEqual([
      [[180, -12], [176, -12], [176, -21], [180, -21]],
      [[-180, -12], [-177, -12], [-177, -21], [-180, -21]],
    ]);
  });

  it('outlines a polar cap with one parallel', () => {
    expect(getBoxOutline([-180, -90, 180, -60])).toEqual([[[-180, -60], [180, -60]]]);
  });
});

// prettier-ignore
describe('densifyLine', () => {
  it('follows a whole parallel', () => {
    const points = densifyLine([[-180, 0], [180, 0]], 10_100);

    expect(points.map(point => point.longitude)).toEqual([-180, -90, 0, 90, 180]);
  });

  it('drops a repeated position, which has no direction', () => {
    expect(densifyLine([[0, 0], [0, 0], [0.1, 0]], 40)).toHaveLength(2);
  });
});

// prettier-ignore
describe('createLineIndices', () => {
  it('joins the points of each line, and never two lines', () => {
    const vertices = encodeLineVertices(
      [
        { kind: 'transform', positions: [[0, 0], [0.1, 0]] },
        { kind: 'transform', positions: [[90, 0], [90.1, 0]] },
      ],
    );

    expect([...createLineIndices(vertices)]).toEqual([0, 1, 2, 2, 1, 3, 4, 5, 6, 6, 5, 7]);
  });
});

import { splitAtAntimeridian } from '../../scripts/map/plates/antimeridian';

// prettier-ignore
describe('splitAtAntimeridian', () => {
  it('keeps a polyline that does not cross', () => {
    expect(splitAtAntimeridian([[-10, 0], [10, 5]])).toEqual([[[-10, 0], [10, 5]]]);
  });

  it('ends both parts of an eastward crossing on the meridian', () => {
    expect(splitAtAntimeridian([[179, -16], [-177, -20]])).toEqual([
      [[179, -16], [180, -17]],
      [[-180, -17], [-177, -20]],
    ]);
  });

  it('splits at each of several crossings', () => {
    expect(splitAtAntimeridian([[-179, 0], [179, 2], [-179, 4]])).toEqual([
      [[-179, 0], [-180, 1]],
      [[180, 1], [179, 2], [180, 3]],
      [[-180, 3], [-179, 4]],
    ]);
  });

  it('does not repeat a position that lies on the meridian', () => {
    expect(splitAtAntimeridian([[179, 0], [180, 1], [-179, 2]])).toEqual([
      [[179, 0], [180, 1]],
      [[-180, 1], [-179, 2]],
    ]);
  });
});

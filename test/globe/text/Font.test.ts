import { loadFont } from './loadFont';

const font = loadFont();

it.each([
  ['left', 0],
  ['center', -0.5],
  ['right', -1],
] as const)('starts %s-aligned text at %d of its width', (alignment, ratio) => {
  const { glyphs, widthEm } = font.layoutText('Lima', alignment, 0);

  expect(glyphs[0].penXEm).toBeCloseTo(ratio * widthEm);
});

it('adds tracking between glyphs only', () => {
  expect(font.measureText('NAZCA', 0.25).widthEm - font.measureText('NAZCA').widthEm).toBeCloseTo(
    1,
  );
});

it('kerns a pair', () => {
  expect(font.layoutText('To', 'left', 0).glyphs[1].penXEm).toBeLessThan(
    font.measureText('T').widthEm,
  );
});

it('measures the longest line', () => {
  expect(font.measureText('PACIFIC\nPLATE').widthEm).toBe(font.measureText('PACIFIC').widthEm);
});

it.each([
  ['a narrow no-break space', '1\u202f200 km', '1 200 km'],
  ['a decomposed accent', 'Tekirdag\u0306', 'Tekirdağ'],
])('normalizes %s', (_name, text, expected) => {
  expect(font.layoutText(text, 'left', 0).glyphs).toHaveLength(expected.length);
  expect(font.measureText(text)).toEqual(font.measureText(expected));
});

it('draws no part of a text that has a character outside the atlas', () => {
  expect(font.layoutText('Tokyo 東京', 'left', 0).glyphs).toEqual([]);
});

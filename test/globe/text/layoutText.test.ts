import { getGlyph, layoutText } from '@/globe/text/layoutText';

describe('layoutText', () => {
  it.each([
    ['left', 0],
    ['center', -0.5],
    ['right', -1],
  ] as const)('starts %s-aligned text at %d of its width', (alignment, ratio) => {
    const { glyphs, widthEm } = layoutText('Lima', alignment, 0);

    expect(glyphs[0].penXEm).toBeCloseTo(ratio * widthEm);
  });

  it('adds tracking between glyphs only', () => {
    expect(
      layoutText('NAZCA', 'left', 0.25).widthEm - layoutText('NAZCA', 'left', 0).widthEm,
    ).toBeCloseTo(1);
  });

  it('kerns a pair', () => {
    expect(layoutText('To', 'left', 0).glyphs[1].penXEm).toBeLessThan(getGlyph('T').advanceEm);
  });

  it('is as wide as its longest line', () => {
    expect(layoutText('PACIFIC\nPLATE', 'center', 0).widthEm).toBe(
      layoutText('PACIFIC', 'center', 0).widthEm,
    );
  });
});

describe('getGlyph', () => {
  it.each([
    ['a no-break space', '\u00a0', ' '],
    ['a character outside the atlas', '東', '?'],
  ])('replaces %s', (_name, character, replacement) => {
    expect(getGlyph(character)).toBe(getGlyph(replacement));
  });
});

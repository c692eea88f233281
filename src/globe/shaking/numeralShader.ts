import { attribute, unpremultiplyAlpha, varying, vec2, vec3, vec4 } from 'three/tsl';
import type { BufferGeometry, Node } from 'three/webgpu';

import { INTENSITY_LEVELS, type IntensityLevel } from '@/domain/event/shaking';
import { INTENSITY_COLORS } from '@/theme/impactColors';

import { createVertexGeometry } from '../depth/vertexGeometry';
import type { GlobeUniforms } from '../shaders/globeUniforms';
import { createLookupTable, toColorCell, type TableCell } from '../shaders/lookupTable';
import type { OverlayShader } from '../shaders/overlayMesh';
import {
  applyTerrainScale,
  getCoverage,
  getHorizonOpacity,
  offsetClipPosition,
  projectToClip,
} from '../shaders/screenSpace';
import { paintOver } from '../shaders/sprites';
import { HEXAGON_HALF_SIZE_POINTS, type Numeral } from './placeNumerals';

// All lengths are in points.
const { halfWidth, halfHeight } = HEXAGON_HALF_SIZE_POINTS;
/** The outward normal of the hexagon's upper right side. */
const SIDE_NORMAL = vec2(Math.sqrt(3) / 2, 1 / 2);
const OUTLINE = { width: 0.75, opacity: 0.8 };
// prettier-ignore
const QUAD_CORNERS = [[-1, -1], [1, -1], [1, 1], [-1, -1], [1, 1], [-1, 1]];

/** Roman numerals are straight strokes, each given as the x of its bottom and of its top. */
// prettier-ignore
const LETTERS: Record<string, { width: number; strokes: number[][] }> = {
  I: { width: 2.9, strokes: [[0, 0]] },
  V: { width: 6.8, strokes: [[0, -2.4], [0, 2.4]] },
  X: { width: 6.6, strokes: [[-2.2, 2.2], [2.2, -2.2]] },
};
const LETTER_HEIGHT = 7.4;
const STROKE_WIDTH = 1.5;
/** That of VIII. */
const STROKE_COUNT = 5;
const COLUMNS = { fill: 0, numeral: 1, firstStroke: 2 };

/** The strokes of a centred numeral, repeated up to `STROKE_COUNT`. */
function getStrokeCells(level: IntensityLevel): TableCell[] {
  const letters = [...level].map(letter => LETTERS[letter]);
  let rightEdge = -letters.reduce((sum, { width }) => sum + width, 0) / 2;
  const cells = letters.flatMap(({ width, strokes }) => {
    rightEdge += width;
    return strokes.map(([bottomX, topX]): TableCell => {
      const middleX = rightEdge - width / 2 + (bottomX + topX) / 2;
      return [middleX, (topX - bottomX) / LETTER_HEIGHT, 0, 0];
    });
  });
  return Array.from({ length: STROKE_COUNT }, (_, index) => cells[index % cells.length]);
}

/** `numerals` must not be empty. */
export function createNumeralGeometry(numerals: readonly Numeral[]): BufferGeometry {
  return createVertexGeometry(
    numerals.flatMap(({ position, level }) =>
      QUAD_CORNERS.map(([x, y]) => ({
        position: position.toArray(),
        corner: [x * (halfWidth + 1), y * (halfHeight + 1)],
        levelIndex: [INTENSITY_LEVELS.indexOf(level)],
      })),
    ),
  );
}

export function createNumeralShader(uniforms: GlobeUniforms): OverlayShader {
  const readCell = createLookupTable(
    INTENSITY_LEVELS.map(level => {
      const { fill, numeral } = INTENSITY_COLORS[level];
      return [toColorCell(fill), toColorCell(numeral), ...getStrokeCells(level)];
    }),
  );
  const position = applyTerrainScale(attribute('position', 'vec3'), uniforms);
  const corner = attribute('corner', 'vec2');
  const row = varying(attribute('levelIndex', 'float')).round();
  const point = varying(corner);

  const sideDistance = point.abs().sub(vec2(halfWidth, 0)).dot(SIDE_NORMAL);
  const hexagonDistance = sideDistance.max(point.y.abs().sub(halfHeight));
  const strokeDistances = Array.from({ length: STROKE_COUNT }, (_, index): Node<'float'> => {
    const { x: middleX, y: slant } = readCell(row, COLUMNS.firstStroke + index);
    return point.x.sub(middleX).sub(slant.mul(point.y)).abs();
  });
  const numeralDistance = strokeDistances
    .reduce((nearest, distance) => nearest.min(distance))
    .sub(STROKE_WIDTH / 2)
    .max(point.y.abs().sub(LETTER_HEIGHT / 2));

  const outlineCoverage = getCoverage(hexagonDistance, uniforms);
  const fillCoverage = getCoverage(hexagonDistance.add(OUTLINE.width), uniforms);
  const numeralCoverage = getCoverage(numeralDistance, uniforms);
  const outline = paintOver(vec4(0), vec3(1), outlineCoverage.mul(OUTLINE.opacity));
  const hexagon = paintOver(outline, readCell(row, COLUMNS.fill).rgb, fillCoverage);
  const badge = paintOver(hexagon, readCell(row, COLUMNS.numeral).rgb, numeralCoverage);

  return {
    vertexNode: offsetClipPosition(projectToClip(position), corner, uniforms),
    fragmentNode: unpremultiplyAlpha(badge.mul(varying(getHorizonOpacity(position)))),
  };
}

import { uniform } from 'three/tsl';
import {
  BufferAttribute,
  BufferGeometry,
  Group,
  InterleavedBuffer,
  InterleavedBufferAttribute,
} from 'three/webgpu';

import { loadBoundaryLines } from '@/data/plateBoundaries';
import type { BoundingBox } from '@/domain/boundingBox';

import {
  CLOSE_RANGE_WIDTHS_KM,
  RENDER_ORDER,
  type GlobeFrame,
  type GlobeLayer,
  type LayerContext,
} from '../../globeLayer';
import type { GlobeContent } from '../../globeView.types';
import { getSceneTraits } from '../../sceneTraits';
import {
  createOverlayMesh,
  disposeMesh,
  replaceGeometry,
  type OverlayMesh,
} from '../../shaders/overlayMesh';
import { ASSET_PATHS } from '../assetFormats';
import type { Cutaway } from '../Cutaway';
import type { Terrain } from '../terrain';
import { getBoxOutline } from './boxOutline';
import { createLineShader } from './lineShader';
import { LINE_STYLES } from './lineStyles';
import {
  createLineIndices,
  encodeLineVertices,
  getBoundaryNumber,
  LINE_VERTEX_STRIDE,
  type MapLine,
} from './lineVertices';
import { hasFineLines, pickBoundary } from './pickBoundary';

type LineMeshes = [borders: OverlayMesh, tectonicLines: OverlayMesh];

function createLineGeometry(vertices: Int16Array): BufferGeometry {
  const buffer = new InterleavedBuffer(vertices, LINE_VERTEX_STRIDE);
  return new BufferGeometry()
    .setAttribute('directionAndCode', new InterleavedBufferAttribute(buffer, 4, 0, true))
    .setAttribute('tangentAndDistance', new InterleavedBufferAttribute(buffer, 4, 4, true))
    .setIndex(new BufferAttribute(createLineIndices(vertices), 1));
}

function createOutlineGeometry(box: BoundingBox): BufferGeometry {
  const lines = getBoxOutline(box).map((positions): MapLine => ({ kind: 'outline', positions }));
  return createLineGeometry(encodeLineVertices(lines));
}

/** Country borders, plate boundaries, faults and the outline of the chosen region. */
export async function createLineLayer(
  { assetReader, uniforms, requestFrame, logError }: LayerContext,
  terrain: Terrain,
  cutaway: Cutaway,
): Promise<GlobeLayer> {
  const selectedNumber = uniform(-1);
  const shader = createLineShader(selectedNumber, terrain, cutaway, uniforms);
  const outline = createOverlayMesh(new BufferGeometry(), shader, RENDER_ORDER.lines + 2);
  const group = new Group().add(outline);

  async function loadMesh(path: string, renderOrder: number): Promise<OverlayMesh> {
    const vertices = new Int16Array(await assetReader.readBytes(path));
    return createOverlayMesh(createLineGeometry(vertices), shader, renderOrder);
  }

  async function loadMeshes(bordersPath: string, tectonicPath: string): Promise<LineMeshes> {
    const meshes = await Promise.all([
      loadMesh(bordersPath, RENDER_ORDER.lines),
      loadMesh(tectonicPath, RENDER_ORDER.lines + 1),
    ]);
    group.add(...meshes);
    return meshes;
  }

  const coarseMeshes = await loadMeshes(ASSET_PATHS.coarseBorders, ASSET_PATHS.coarseTectonicLines);
  let fineMeshes: LineMeshes | null = null;
  let fineLoad: Promise<void> | null = null;
  let content: GlobeContent;
  let drawnBox: BoundingBox | null = null;

  /** After a failure, the coarse lines stay at every zoom. */
  async function loadFineMeshes(): Promise<void> {
    try {
      fineMeshes = await loadMeshes(ASSET_PATHS.fineBorders, ASSET_PATHS.fineTectonicLines);
      requestFrame();
    } catch (error) {
      logError('The fine map lines failed to load', error);
    }
  }

  function showMeshes(
    [borders, tectonicLines]: LineMeshes,
    isVisible: boolean,
    { viewWidthKm }: GlobeFrame,
  ): void {
    borders.visible = isVisible && viewWidthKm > LINE_STYLES.border.fadeWidthsKm[0];
    tectonicLines.visible = isVisible && content.platesVisible;
  }

  return {
    object: group,

    setContent(nextContent) {
      content = nextContent;
      const { outlinedBox, selectedBoundary } = content;
      selectedNumber.value = selectedBoundary
        ? getBoundaryNumber(loadBoundaryLines(), selectedBoundary.id)
        : -1;
      outline.visible = outlinedBox !== null;
      if (outlinedBox && outlinedBox !== drawnBox) {
        drawnBox = outlinedBox;
        replaceGeometry(outline, createOutlineGeometry(outlinedBox));
      }
    },

    updateFrame(frame) {
      const hasLines = frame.viewWidthKm > CLOSE_RANGE_WIDTHS_KM[0];
      const isFine = hasFineLines(frame);
      if (hasLines && isFine) {
        fineLoad ??= loadFineMeshes();
      }
      showMeshes(coarseMeshes, hasLines && !(isFine && fineMeshes), frame);
      if (fineMeshes) {
        showMeshes(fineMeshes, hasLines && isFine, frame);
      }
    },

    pickBoundary: (point, frame) =>
      content.platesVisible && getSceneTraits(content.scene).hasAnnotations
        ? pickBoundary(point, frame)
        : null,

    dispose: () => [outline, ...coarseMeshes, ...(fineMeshes ?? [])].forEach(disposeMesh),
  };
}

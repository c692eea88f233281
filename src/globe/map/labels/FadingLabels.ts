import type { LayerContext } from '../../globeLayer';
import type { TextBatch } from '../../text/createTextBatch';
import type { TextLabel } from '../../text/labelVertices';
import { Fade } from '../Fade';

export const MAX_GLYPH_COUNT = 1600;

interface ShownLabel {
  label: TextLabel;
  fade: Fade;
}

/** Equal for labels that are drawn alike. */
function getLabelId(label: TextLabel): string {
  const { text, sizePoints, color, position, offsetPoints = [], linePoints } = label;
  const values = [position.x, position.y, sizePoints, linePoints?.length() ?? 0, ...offsetPoints];
  // An offset is a difference of screen positions, so its last digits vary as the camera moves.
  return `${text} ${color} ${values.map(value => Math.round(value * 1e6))}`;
}

/** Draws each placement's labels, fading in the new ones and fading out those that are gone. */
export class FadingLabels {
  private shownById = new Map<string, ShownLabel>();
  private fades: Fade[] = [];
  private isFading = false;

  constructor(
    private readonly context: Pick<LayerContext, 'isMotionReduced' | 'requestFrame'>,
    private readonly batch: Pick<TextBatch, 'setLabels' | 'setLabelOpacity'>,
  ) {}

  setLabels(labels: readonly TextLabel[]): void {
    const previousById = this.shownById;
    const nextById = new Map<string, ShownLabel>();
    let glyphCount = 0;

    function addLabel(id: string, shown: ShownLabel, target: Fade['target']): void {
      glyphCount += shown.label.text.length;
      if (glyphCount <= MAX_GLYPH_COUNT) {
        shown.fade.target = target;
        nextById.set(id, shown);
      }
    }

    for (const label of labels) {
      const id = getLabelId(label);
      addLabel(id, previousById.get(id) ?? { label, fade: new Fade(this.context) }, 1);
    }
    previousById.forEach((shown, id) => {
      if (shown.fade.value > 0 && !nextById.has(id)) {
        addLabel(id, shown, 0);
      }
    });

    const shownLabels = [...nextById.values()];
    this.shownById = nextById;
    if (nextById.size !== previousById.size || shownLabels.some(({ fade }) => !fade.isSettled)) {
      this.batch.setLabels(shownLabels.map(({ label }) => label));
      this.fades = shownLabels.map(({ fade }) => fade);
      this.isFading = true;
    }
  }

  /** Call after the batch has reset its opacities, as it does when the font changes. */
  restoreOpacities(): void {
    this.isFading = true;
  }

  advanceTo(timeMs: number): void {
    if (this.isFading) {
      this.fades.forEach((fade, index) =>
        this.batch.setLabelOpacity(index, fade.advanceTo(timeMs)),
      );
      this.isFading = this.fades.some(fade => !fade.isSettled);
    }
  }
}

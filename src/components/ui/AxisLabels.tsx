import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontScaleLimits, spacing, typography } from '@/theme/tokens';

import { AppText } from './AppText';

const LABEL_WIDTH = 120;
/** A label this near an end of the axis is aligned to that end, so that it does not overflow. */
const EDGE_RATIO = 0.07;
/** A character's share of the narrowest axis. */
const CHARACTER_RATIO = 0.032;
const MARGIN_CHARACTER_COUNT = 3;

interface AxisLabel {
  text: string;
  /** In [0, 1]. */
  position: number;
}

interface AxisLabelsProps {
  labels: readonly AxisLabel[];
  /** Drawn in bold. It hides the labels that it could overlap. */
  mainLabel: AxisLabel;
}

/** A length in a style, as a share of the parent's. */
export function toPercentage(ratio: number): `${number}%` {
  return `${100 * ratio}%`;
}

function Label({ text, position, isMain }: AxisLabel & { isMain: boolean }): ReactElement {
  const edgeStyle = position < 0.5 ? styles.start : styles.end;
  const isAtEdge = Math.min(position, 1 - position) < EDGE_RATIO;
  return (
    <AppText
      variant="caption"
      color={isMain ? 'text' : 'secondaryText'}
      isCompact
      style={[
        styles.label,
        isAtEdge ? edgeStyle : [styles.centered, { left: toPercentage(position) }],
        isMain && styles.main,
      ]}
    >
      {text}
    </AppText>
  );
}

/** The labels below a chart's horizontal axis. */
export function AxisLabels({ labels, mainLabel }: AxisLabelsProps): ReactElement {
  const minSeparation = (mainLabel.text.length + MARGIN_CHARACTER_COUNT) * CHARACTER_RATIO;
  return (
    <View style={styles.axis}>
      {labels
        .filter(({ position }) => Math.abs(position - mainLabel.position) >= minSeparation)
        .map(label => (
          <Label key={label.position} {...label} isMain={false} />
        ))}
      <Label {...mainLabel} isMain />
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: typography.caption.lineHeight * fontScaleLimits.compact, marginTop: spacing.sm },
  label: { position: 'absolute' },
  centered: { width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' },
  start: { left: 0 },
  end: { right: 0 },
  main: { fontWeight: '600' },
});

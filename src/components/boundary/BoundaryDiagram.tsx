import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import {
  getBoundaryKind,
  getDiagramLayout,
  type BoundaryPoint,
} from '@/domain/tectonics/boundaryPoint';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { formatPlateName, formatShortPlateName, getOctant } from '@/i18n/tectonicFormat';
import { OCEAN_COLOR, PLATE_DIAGRAM_COLORS } from '@/theme/dataColors';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { RoundPath } from '../ui/RoundPath';
import {
  BOUNDARY_DRAWINGS,
  DRAWING_HEIGHT,
  DRAWING_WIDTH,
  type TextFrame,
} from './boundaryDrawings';

const TEXT_FRAME_HEIGHT = 32;
const MIRRORED_ALIGNMENTS = { left: 'right', center: 'center', right: 'left' } as const;

interface DiagramTextProps {
  text: string;
  frame: TextFrame;
  isMirrored: boolean;
  /** Set for a plate's name, which lies on the plate. */
  nameColor?: string;
}

function DiagramText({
  text,
  frame: { x, y, width, align },
  isMirrored,
  nameColor,
}: DiagramTextProps): ReactElement {
  const isNarrow = useIsNarrowSheet();
  const position = {
    [isMirrored ? 'right' : 'left']: `${(100 * x) / DRAWING_WIDTH}%`,
    top: `${(100 * y) / DRAWING_HEIGHT}%`,
    width: `${(100 * width) / DRAWING_WIDTH}%`,
  } as const;
  const textAlign = isMirrored ? MIRRORED_ALIGNMENTS[align] : align;
  return (
    <View style={[styles.textFrame, position]}>
      <Caption
        numberOfLines={2}
        maxFontSizeMultiplier={1}
        style={[
          styles.text,
          isNarrow && styles.narrowText,
          { textAlign },
          nameColor !== undefined && [styles.name, { color: nameColor }],
        ]}
      >
        {text}
      </Caption>
    </View>
  );
}

/** How the two sides of `boundary` move, drawn and in one sentence. */
export function BoundaryDiagram({ boundary }: { boundary: BoundaryPoint }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const kind = getBoundaryKind(boundary);
  const { plates, trench } = BOUNDARY_DRAWINGS[kind];
  const { sides, isMirrored } = getDiagramLayout(boundary);
  const plateNames = sides.map(({ plateId }) => (plateId ? formatPlateName(plateId) : ''));
  const shortPlateNames = sides.map(({ plateId }) =>
    plateId ? formatShortPlateName(plateId) : '',
  );
  const fillStyle = { backgroundColor: colors.group };

  return (
    <RowGroup>
      <View aria-hidden style={[styles.drawing, fillStyle]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}>
          <G transform={isMirrored ? `translate(${DRAWING_WIDTH} 0) scale(-1 1)` : undefined}>
            {trench && <Path d={trench.seaPath} fill={OCEAN_COLOR} />}
            {plates.map(({ path, arrowPath }, index) => (
              <Fragment key={path}>
                <Path d={path} fill={PLATE_DIAGRAM_COLORS[index].fill} />
                {arrowPath && (
                  <RoundPath
                    d={arrowPath}

                    stroke={PLATE_DIAGRAM_COLORS[index].content}
                    strokeWidth={1.6}
                  />
                )}
              </Fragment>
            ))}
            {trench && <Path d={trench.leaderPath} stroke={colors.secondaryText} />}
          </G>
        </Svg>
        {trench && (
          <DiagramText
            text={t('layers.boundary.trench')}
            frame={trench.nameFrame}
            isMirrored={isMirrored}
          />
        )}
        {plates.map(({ path, nameFrame, directionFrame }, index) => (
          <Fragment key={path}>
            <DiagramText
              text={shortPlateNames[index]}
              frame={nameFrame}
              isMirrored={isMirrored}
              nameColor={PLATE_DIAGRAM_COLORS[index].content}
            />
            <DiagramText
              text={t(`layers.boundary.sides.${getOctant(sides[index].bearingDegrees)}`)}
              frame={directionFrame}
              isMirrored={isMirrored}
            />
          </Fragment>
        ))}
      </View>
      <View style={[styles.description, fillStyle]}>
        <AppText>
          {boundary.plates
            ? t(`layers.boundary.descriptions.${kind}`, {
                first: plateNames[0],
                second: plateNames[1],
              })
            : t(`layers.boundary.faultDescriptions.${boundary.type}`)}
        </AppText>
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  drawing: {
    aspectRatio: DRAWING_WIDTH / DRAWING_HEIGHT,
    borderRadius: radii.inner,
    overflow: 'hidden',
  },
  textFrame: {
    position: 'absolute',
    height: TEXT_FRAME_HEIGHT,
    marginTop: -TEXT_FRAME_HEIGHT / 2,
    justifyContent: 'center',
  },
  text: { lineHeight: 13 },
  // The drawing shrinks with the sheet, and a plate must still hold a name of two lines.
  narrowText: { fontSize: 10, lineHeight: 10.5 },
  name: { fontWeight: '600' },
  description: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radii.inner,
  },
});

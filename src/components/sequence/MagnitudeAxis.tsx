import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Line, Text } from 'react-native-svg';

import type { PlotSize, SequenceChartLayout } from '@/domain/sequenceChart';
import { useTheme } from '@/theme/ThemeContext';
import { spacing, typography } from '@/theme/tokens';

interface MagnitudeAxisProps extends Pick<SequenceChartLayout, 'gridLines'> {
  plotSize: PlotSize;
}

export function MagnitudeAxis({ gridLines, plotSize }: MagnitudeAxisProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <G fill={colors.secondaryText} fontSize={typography.caption.fontSize}>
      {gridLines.map(({ magnitude, y }) => (
        <Fragment key={magnitude}>
          <Line x1={0} x2={plotSize.width} y1={y} y2={y} stroke={colors.hairline} />
          <Text x={plotSize.width + spacing.sm} y={y + spacing.xs}>
            {t('event.magnitude', { magnitude })}
          </Text>
        </Fragment>
      ))}
    </G>
  );
}

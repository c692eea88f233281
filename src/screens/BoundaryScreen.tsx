import { useRoute } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BoundaryDiagram } from '@/components/boundary/BoundaryDiagram';
import { BoundaryFacts } from '@/components/boundary/BoundaryFacts';
import { ModeContentContext } from '@/components/globe/globeContexts';
import { FittedPanel } from '@/components/layers/FittedPanel';
import { LookBeneathButton } from '@/components/layers/LookBeneathButton';
import { AppText } from '@/components/ui/AppText';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { getBoundaryKind } from '@/domain/tectonics/boundaryPoint';
import { getSceneTraits } from '@/globe/sceneTraits';
import { useAppStore } from '@/hooks/useAppContext';
import { formatBoundaryName } from '@/i18n/tectonicFormat';
import { joinDetails } from '@/i18n/textFormat';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

/** A camera that is already nearer keeps its distance. */
const MAX_VIEW_WIDTH_KM = 1400;
/** A longer name takes the smaller title. */
const MAX_TITLE_LENGTH = 21;

export function BoundaryScreen(): ReactElement {
  const { t } = useTranslation();
  const { boundary } = useRoute<ScreenProps<'Boundary'>['route']>().params;
  const { scene } = useContext(ModeContentContext);
  const controller = useAppStore('globe', state => state.controller);
  const isOnSurface = !scene || getSceneTraits(scene).section === null;
  const name = formatBoundaryName(boundary.id);

  useEffect(() => {
    if (controller && isOnSurface) {
      const maxDistanceKm = controller.getDistanceToFitKm(MAX_VIEW_WIDTH_KM, 0);
      const distanceKm = Math.min(controller.getCameraPose().distanceKm, maxDistanceKm);
      controller.flyTo({ target: boundary.point, distanceKm });
    }
  }, [controller, boundary, isOnSurface]);

  return (
    <FittedPanel
      content={{ selectedBoundary: boundary, platesVisible: true }}
      header={
        <SheetHeader>
          <AppText
            role="heading"
            variant={name.length > MAX_TITLE_LENGTH ? 'headline' : 'title'}
            isCompact
            style={styles.title}
          >
            {name}
          </AppText>
          <AppText color="secondaryText" isCompact style={styles.subtitle}>
            {boundary.plates
              ? t(`layers.boundary.kinds.${getBoundaryKind(boundary)}`)
              : joinDetails(
                  t(`layers.boundary.faultKinds.${boundary.type}`),
                  t('layers.boundary.approximate'),
                )}
          </AppText>
        </SheetHeader>
      }
      testID="boundary-sheet"
    >
      <BoundaryDiagram boundary={boundary} />
      <BoundaryFacts key={boundary.id} boundary={boundary} />
      <LookBeneathButton target={boundary.point} variant="filled" style={styles.action} />
    </FittedPanel>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.xs },
  subtitle: { paddingBottom: spacing.sm },
  action: { marginTop: spacing.xs },
});

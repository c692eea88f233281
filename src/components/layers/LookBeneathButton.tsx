import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Coordinates } from '@/domain/geodesy';
import { useHasGlobe } from '@/hooks/globe/useHasGlobe';
import { useAppStore } from '@/hooks/useAppContext';
import { useProAccess } from '@/hooks/useProAccess';

interface LookBeneathButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'style'> {
  /** Defaults to the camera's target. */
  target?: Coordinates;
}

/** Closes the open panels and starts the depth view. */
export function LookBeneathButton({
  target,
  ...buttonProps
}: LookBeneathButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro, runWithPro } = useProAccess();
  const setMode = useAppStore('globe', state => state.setMode);
  const hasGlobe = useHasGlobe();

  function startDepthView(): void {
    navigation.navigate('Globe', undefined, { pop: true });
    setMode({ kind: 'depth', target });
  }

  return hasGlobe ? (
    <Button
      label={t('layers.lookBeneath')}
      icon="box"
      isLocked={!isPro}
      onPress={() => runWithPro('depthView', startDepthView)}
      {...buttonProps}
    />
  ) : null;
}

import { useCallback, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GlassCapsule } from '@/components/ui/GlassCapsule';
import { IconButton } from '@/components/ui/IconButton';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { usePanelLayout } from '@/hooks/layout/usePanelLayout';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useAppStore } from '@/hooks/useAppContext';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';

const MAX_HEADING_WIDTH = 300;

interface ModeTopBarProps {
  title: string;
  subtitle: string;
  closeLabel: string;
}

/** The top bar of Playback and the depth view. `children` is the button at its end. */
export function ModeTopBar({
  title,
  subtitle,
  closeLabel,
  children,
}: PropsWithChildren<ModeTopBarProps>): ReactElement {
  const setMode = useAppStore('globe', state => state.setMode);
  const { isLandscape } = usePanelLayout();
  const isNarrow = useIsNarrowSheet();
  const exitMode = useCallback(() => setMode({ kind: 'live' }), [setMode]);
  useAndroidBackButton(exitMode);

  return (
    <>
      <GlassCapsule>
        <IconButton icon="x" variant="plain" label={closeLabel} onPress={exitMode} />
      </GlassCapsule>
      <GlassCapsule style={[styles.heading, isLandscape && styles.headingAbovePanel]}>
        <View accessible role="heading" style={styles.texts}>
          <AppText
            variant={isNarrow ? 'button' : 'section'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {title}
          </AppText>
          <Caption align="center" numberOfLines={1} adjustsFontSizeToFit>
            {subtitle}
          </Caption>
        </View>
      </GlassCapsule>
      <GlassCapsule>{children}</GlassCapsule>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, maxWidth: MAX_HEADING_WIDTH },
  headingAbovePanel: { marginRight: 'auto' },
  texts: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
});

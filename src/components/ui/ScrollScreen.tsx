import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useScreenScroll } from '@/hooks/layout/useScreenScroll';
import { spacing } from '@/theme/tokens';

import { Screen, type ScreenFrameProps } from './Screen';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';

interface ScrollScreenProps extends ScreenTitleProps, Pick<ScreenFrameProps, 'actions' | 'footer'> {
  scrollViewProps?: ComponentProps<typeof ScrollView>;
}

/** A full screen with a large title above scrolling sections. */
export function ScrollScreen({
  title,
  subtitle,
  scrollViewProps,
  children,
  ...frameProps
}: PropsWithChildren<ScrollScreenProps>): ReactElement {
  const { isTitleHidden, scrollProps } = useScreenScroll();
  return (
    <Screen barTitle={isTitleHidden ? title : undefined} {...frameProps}>
      <ScrollView
        {...scrollProps}
        {...scrollViewProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.sections]}
      >
        <ScreenTitle title={title} subtitle={subtitle} />
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
});

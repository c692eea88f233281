import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useScreenScroll } from '@/hooks/useScreenScroll';
import { spacing } from '@/theme/tokens';

import { Screen, type ScreenFrameProps } from './Screen';
import { ScreenTitle, type ScreenTitleProps } from './ScreenTitle';

type ScrollScreenProps = ScreenTitleProps & Pick<ScreenFrameProps, 'actions' | 'footer'>;

/** A full screen with a large title above scrolling sections. */
export function ScrollScreen({
  title,
  subtitle,
  children,
  ...frameProps
}: PropsWithChildren<ScrollScreenProps>): ReactElement {
  const { isTitleHidden, scrollProps } = useScreenScroll();
  return (
    <Screen barTitle={isTitleHidden ? title : undefined} {...frameProps}>
      <ScrollView
        {...scrollProps}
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

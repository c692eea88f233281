import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { RootStackParamList } from '@/navigation/routes';
import { useTheme } from '@/theme/ThemeContext';
import { FADE_DURATION_MS } from '@/theme/tokens';

import { SheetFrame, type SheetProps } from './SheetFrame';
import { useDismissSheet } from './SheetHeader';

/** The content of a transparentModal route: a sheet above a scrim. Dismissing it goes back. */
export function Sheet(props: SheetProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { key } = useRoute();
  const isAboveGlobe = useNavigationState(state => state.routes[1]?.key === key);
  const dismissSheet = useDismissSheet();

  // The route fades only on exit: on iOS, Liquid Glass that is laid out at zero opacity stays flat.
  useEffect(
    () =>
      navigation.addListener('transitionEnd', () =>
        navigation.setOptions({ animation: 'fade', animationDuration: FADE_DURATION_MS }),
      ),
    [navigation],
  );

  return (
    <>
      <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={dismissSheet}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
      </Animated.View>
      <SheetFrame {...props} isAboveGlobe={isAboveGlobe} />
    </>
  );
}

import { codegenNativeComponent, type ViewProps } from 'react-native';

interface NativeProps extends ViewProps {
  isDark: boolean;
}

// Codegen requires a default export. ios/Quakeglass/QGVisualEffectView.mm implements the view.
export default codegenNativeComponent<NativeProps>('VisualEffectView', {
  excludedPlatforms: ['android'],
});

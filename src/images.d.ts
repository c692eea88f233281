// Metro resolves an image to an asset id; the preview's bundler resolves it to a URL.
declare module '@/assets/*' {
  import type { ImageSourcePropType } from 'react-native';

  const source: ImageSourcePropType;
  export default source;
}

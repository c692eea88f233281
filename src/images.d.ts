// Metro resolves an image to an asset id; the preview's bundler resolves it to a URL.
declare module '@/assets/*' {
  const source: import('react-native').ImageSourcePropType;
  export default source;
}

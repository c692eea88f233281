import type { ReactElement } from 'react';
import { Path, type PathProps } from 'react-native-svg';

/** An SVG path with round ends and corners, and by default no fill. */
export function RoundPath(props: PathProps): ReactElement {
  return <Path fill="none" strokeLinecap="round" strokeLinejoin="round" {...props} />;
}

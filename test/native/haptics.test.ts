import { readdirSync, readFileSync } from 'node:fs';
import { NativeModules } from 'react-native';

let playedType;
NativeModules.RNHapticFeedback = { trigger: type => (playedType = type) };
const { haptics } = require('@/native/systemServices');

function readNativeSource(platform) {
  const directory = `node_modules/react-native-haptic-feedback/${platform}`;
  return readdirSync(directory, { recursive: true })
    .filter(filePath => /\.(java|mm)$/.test(filePath))
    .map(filePath => readFileSync(`${directory}/${filePath}`, 'utf8'))
    .join();
}

// The native code reports no error for a type that it does not know.
describe.each(['android', 'ios'])('the %s module', platform => {
  it.each(['tick', 'impact', 'success'])('implements the type that %s plays', effect => {
    playedType = undefined;

    haptics.playEffect(effect);

    expect(readNativeSource(platform)).toContain(`"${playedType}"`);
  });
});

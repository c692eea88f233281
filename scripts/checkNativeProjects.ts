// Checks what can be checked without a phone SDK. It compiles no native code.
import { describe } from 'node:test';

import { checkAndroidProject } from './native/checkAndroidProject';
import { checkIosProject } from './native/checkIosProject';
import { checkLibraries } from './native/checkLibraries';

describe('Android project', checkAndroidProject);
describe('iOS project', checkIosProject);
describe('native libraries', checkLibraries);

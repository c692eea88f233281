import { ENGLISH_STRINGS } from '../en';
import type { Strings } from '../strings';

export const TURKISH_STRINGS: Strings = { ...ENGLISH_STRINGS };

import { ENGLISH_STRINGS } from '../en';
import type { Strings } from '../strings';

export const JAPANESE_STRINGS: Strings = { ...ENGLISH_STRINGS };

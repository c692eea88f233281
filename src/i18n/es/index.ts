import { ENGLISH_STRINGS } from '../en';
import type { Strings } from '../strings';

export const SPANISH_STRINGS: Strings = { ...ENGLISH_STRINGS };

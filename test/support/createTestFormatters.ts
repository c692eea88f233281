import type { DistanceUnit } from '@/domain/units';
import { createFormatters } from '@/i18n/formatters';
import { activateLocale } from '@/i18n/i18n';
import { resolveLocale } from '@/i18n/locale';

import { createLocaleSettings } from '../../dev/fakes/localeSettings';
import { loadGazetteer } from '../../dev/gazetteerFiles';

interface TestFormatterOptions {
  languageTag?: string;
  units?: DistanceUnit;
}

/** Also activates the locale, as the locale store does. */
export function createTestFormatters({
  languageTag = 'en-GB',
  units = 'km',
}: TestFormatterOptions = {}) {
  const locale = resolveLocale(createLocaleSettings(languageTag), null);
  activateLocale(locale);
  return createFormatters(
    { locale, units, timeZone: 'UTC' },
    { gazetteer: loadGazetteer(locale.language) },
  );
}

import { LANGUAGE_CODES } from '@/i18n/languages';

// As on Hermes.
const NodePluralRules = Intl.PluralRules;
Object.assign(Intl, { PluralRules: undefined });
const { i18n } = require('@/i18n/i18n');

const COUNTS = [0, 1, 2, 21, 1000, 1001, 15_452];
const FORMS = { form_one: 'one', form_many: 'many', form_other: 'other' };

it.each(LANGUAGE_CODES)('selects the plural forms of %s without a native PluralRules', lng => {
  i18n.addResourceBundle(lng, 'translation', FORMS);

  const forms = COUNTS.map(count => i18n.t('form', { lng, count }));

  expect(forms).toEqual(COUNTS.map(count => new NodePluralRules(lng).select(count)));
});

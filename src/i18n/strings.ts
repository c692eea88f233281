import type { ENGLISH_STRINGS } from './en';

/** For the key "count_other": "count_zero", "count_one" and so on. */
type OptionalPluralKey<Key> = Key extends `${infer BaseKey}_other`
  ? `${BaseKey}_${'zero' | 'one' | 'two' | 'few' | 'many'}`
  : never;

type TranslatedGroup<Group> = {
  [Key in Exclude<keyof Group, OptionalPluralKey<keyof Group>>]: Translated<Group[Key]>;
} & { [Key in OptionalPluralKey<keyof Group>]?: string };

type Translated<Value> = Value extends string
  ? string
  : Value extends readonly string[]
    ? { readonly [Index in keyof Value]: string }
    : TranslatedGroup<Value>;

/** The keys of English, with any text. test/i18n/strings.test.ts checks the plural forms. */
export type Strings = Translated<typeof ENGLISH_STRINGS>;

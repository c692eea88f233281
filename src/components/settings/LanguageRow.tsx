import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ModalSheet } from '@/components/ui/ModalSheet';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useSheetLayout } from '@/hooks/layout/useSheetLayout';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetting } from '@/hooks/useSetting';
import { isLanguage, LANGUAGE_CODES, LANGUAGES, type Language } from '@/i18n/languages';
import { resolveLocale } from '@/i18n/locale';
import { spacing } from '@/theme/tokens';

import { RadioRow } from '../ui/Row';

/** By code point, so that the order is the same in every language. */
const SORTED_LANGUAGES = [...LANGUAGE_CODES].sort((first, second) =>
  LANGUAGES[first].nativeName < LANGUAGES[second].nativeName ? -1 : 1,
);

function LanguagePicker({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { bottomPadding } = useSheetLayout();
  const { deviceLocale } = useServices();
  const chosenLanguageCode = useSetting('language');
  const updateSettings = useAppStore('settings', state => state.updateSettings);
  const phoneLanguage = resolveLocale(deviceLocale.getLocaleSettings(), null).language;

  function selectLanguage(language: Language | null): void {
    updateSettings({ language });
    onClose();
  }

  return (
    <ModalSheet title={t('settings.language.title')} onClose={onClose}>
      <ScrollView contentContainerStyle={[styles.groups, { paddingBottom: bottomPadding }]}>
        <RowGroup>
          <RadioRow
            title={t('settings.language.system')}
            subtitle={LANGUAGES[phoneLanguage].nativeName}
            isSelected={!isLanguage(chosenLanguageCode)}
            onPress={() => selectLanguage(null)}
          />
        </RowGroup>
        <RowGroup>
          {SORTED_LANGUAGES.map(language => (
            <RadioRow
              key={language}
              title={LANGUAGES[language].nativeName}
              isSelected={language === chosenLanguageCode}
              onPress={() => selectLanguage(language)}
            />
          ))}
        </RowGroup>
      </ScrollView>
    </ModalSheet>
  );
}

/** A row of a `RowGroup`, which opens the list of languages. */
export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters().locale;
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <Row
        icon="globe"
        title={t('settings.language.title')}
        value={LANGUAGES[language].nativeName}
        onPress={() => setIsPickerVisible(true)}
      />
      {isPickerVisible && <LanguagePicker onClose={() => setIsPickerVisible(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.md, paddingHorizontal: spacing.lg },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;
  return (
    <TextField
      icon="search"
      isLabelHidden
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="x"
            label={t('common.clear')}
            variant="small"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'autoFocus' | 'style'> {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange, ...fieldProps }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      icon="magnify"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      value={query}
      onChangeText={onChange}
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
      {...fieldProps}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...props}
      isLabelHidden
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" size={20} color="textSecondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearSearch')}
            color="textSecondary"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}

interface SearchToggleProps {
  /** Null while the search field is closed. */
  searchText: string | null;
  onChange: (searchText: string | null) => void;
}

/** The header button that opens and closes a SearchField. */
export function SearchToggle({ searchText, onChange }: SearchToggleProps) {
  const { t } = useTranslation();
  return searchText === null ? (
    <IconButton
      icon="magnify"
      label={t('common.search')}
      onPress={() => onChange('')}
    />
  ) : (
    <IconButton
      icon="close"
      label={t('common.closeSearch')}
      onPress={() => onChange(null)}
    />
  );
}

import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';

type PasswordFieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormTextField<Values>>,
  'label'
> & {
  label?: string;
};

/** Asks for the current password unless `label`, `rules` and `autoComplete` say otherwise. */
export function PasswordField<Values extends FieldValues>({
  label,
  ...props
}: PasswordFieldProps<Values>) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      label={label ?? t('auth.password')}
      rules={{ required: t('auth.passwordRequired') }}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

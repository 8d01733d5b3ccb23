import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../common/FormTextField';

type EmailFieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormTextField<Values>>,
  'label' | 'rules'
>;

// Autofill and keyboard suggestions append a space, which the forms trim.
const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\s*$/;

export function EmailField<Values extends FieldValues>(
  props: EmailFieldProps<Values>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      rules={{
        required: t('auth.emailRequired'),
        pattern: { value: EMAIL_PATTERN, message: t('auth.emailInvalid') },
      }}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      {...props}
    />
  );
}

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  applyAmountEdit,
  rebaseKeystroke,
  toggleSign,
} from '../../utils/amountInput';
import { getCurrencySymbol } from '../../utils/money';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';

interface AmountFieldProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'error' | 'autoFocus' | 'onSubmitEditing'
> {
  currency: string;
  /** Grouped text. Convert with `formatAmountInput` and `parseAmount`. */
  value: string;
  onChangeText: (text: string) => void;
}

// Up to this font scale, -99,99,99,99,999.99 fits the field at 320 dp.
const MAX_FONT_SCALE = 1.25;

/** Groups digits as they are typed. It has a sign button because iOS's decimal pad has no minus key. */
export function AmountField({
  currency,
  value,
  onChangeText,
  ...fieldProps
}: AmountFieldProps) {
  const { t } = useTranslation();
  const [isDecimalFromComma, setIsDecimalFromComma] = useState(false);
  const reportedText = useRef(value);

  const handleChangeText = (nextText: string) => {
    const next = applyAmountEdit(
      { text: value, isDecimalFromComma },
      rebaseKeystroke(reportedText.current, nextText, value),
      currency,
    );
    reportedText.current = nextText;
    setIsDecimalFromComma(next.isDecimalFromComma);
    onChangeText(next.text);
  };

  const changeSign = () => {
    reportedText.current = toggleSign(value);
    onChangeText(reportedText.current);
  };

  return (
    <TextField
      {...fieldProps}
      value={value}
      onChangeText={handleChangeText}
      inputMode="decimal"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      autoCorrect={false}
      autoComplete="off"
      leading={
        <Text color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {getCurrencySymbol(currency)}
        </Text>
      }
      trailing={
        <IconButton
          icon="plus-minus-variant"
          label={t('common.changeSign')}
          color="primary"
          onPress={changeSign}
        />
      }
    />
  );
}

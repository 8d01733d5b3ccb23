import { Amount } from './Amount';
import { LabelValueRow } from './LabelValueRow';

interface AmountRowProps {
  label: string;
  value: string | null;
  currency: string;
}

export function AmountRow({ label, value, currency }: AmountRowProps) {
  return (
    <LabelValueRow label={label}>
      <Amount value={value} currency={currency} variant="label" />
    </LabelValueRow>
  );
}

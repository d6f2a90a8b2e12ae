import type { ReactNode } from 'react';

import { Select, type SelectProps } from '@/components/ui/Select';
import { CURRENCIES } from '@/domain/money/money';

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: code,
  description: name,
}));

export function CurrencySelect(props: Omit<SelectProps<string>, 'options'>): ReactNode {
  return <Select options={CURRENCY_OPTIONS} {...props} />;
}

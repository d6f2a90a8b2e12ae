import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CurrencySelect } from '@/components/fields/CurrencySelect';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { formatMoney } from '@/domain/money/money';
import { parseMoneyInput, setInputCurrency, type MoneyInput } from '@/domain/provenance/moneyInput';

interface MoneyFieldProps {
  label: string;
  value: MoneyInput;
  onChange: (value: MoneyInput) => void;
  error?: string;
  isRequired?: boolean;
  autoFocus?: boolean;
}

/** An amount beside its currency, which follows a symbol or code typed with the amount. */
export function MoneyField({ value, onChange, error, ...textProps }: MoneyFieldProps): ReactNode {
  const result = parseMoneyInput(value);
  const money = result.ok ? result.value : null;
  return (
    <Field error={error} reading={money && `Read as ${formatMoney(money)}`}>
      <View className="flex-row items-end gap-3">
        <View className="flex-[3]">
          <TextField
            {...textProps}
            kind="notation"
            placeholder="Amount"
            value={value.text}
            onChangeText={(text) => onChange({ ...value, text })}
            isInvalid={Boolean(error)}
          />
        </View>
        <View className="flex-[2]">
          <CurrencySelect
            label="Currency"
            value={money?.currency ?? value.currency}
            onChange={(currency) => onChange(setInputCurrency(value, currency))}
          />
        </View>
      </View>
    </Field>
  );
}

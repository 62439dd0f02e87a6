import { CURRENCIES } from '@shoal/core/rules/money';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactElement } from 'react';
import { bindField, type PresetInputProps } from '@/components/ui/bind-field';
import { SelectBox } from '@/components/ui/SelectField';

const options = CURRENCIES.map(({ code, currency }) => ({ value: code, label: `${code} · ${currency}` }));

function CurrencyBox({ label = 'Currency', ...input }: PresetInputProps<string>): ReactElement {
  return <SelectBox {...input} label={label} icon={Coins} options={options} />;
}

export const CurrencyField = bindField(CurrencyBox);

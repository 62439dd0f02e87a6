import { z } from 'zod';
import { parseHours } from '../rules/hours';
import { isCurrency } from '../rules/money';
import { byRule, decimal, typedNumber } from './fields';

export const currency = z.string().trim().toUpperCase().refine(isCurrency, 'Choose a currency, like EUR.');

export const hours = typedNumber.transform(byRule(parseHours));

export const money = z.object({ currency: z.string(), amount: decimal });

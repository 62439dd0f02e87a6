import type { InputProps } from './bind-field';

/** Every date here is a calendar day, `YYYY-MM-DD`, and never an instant. */
export interface DateProps extends InputProps<string | null> {
  min?: string;
  max?: string;
  clearable?: boolean;
}

export const DAY_FORMAT = 'YYYY-MM-DD';

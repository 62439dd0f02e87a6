import { CSV_ENCODINGS, type CsvEncoding } from '@shoal/core/contract/imports';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/ChoiceField';

const ENCODING_LABELS: Record<CsvEncoding, string> = {
  'windows-1252': 'English or Western European',
  'windows-1250': 'Central European',
  'windows-1257': 'Baltic',
  'windows-1254': 'Turkish',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-1258': 'Vietnamese',
  'windows-874': 'Thai',
  shift_jis: 'Japanese',
  gbk: 'Simplified Chinese',
  big5: 'Traditional Chinese',
  'euc-kr': 'Korean',
  macintosh: 'Western European, saved on a Mac',
};

const OPTIONS = CSV_ENCODINGS.map((value) => ({ value, label: ENCODING_LABELS[value] }));

export function EncodingQuestion({ onChoose }: { onChoose: (encoding: CsvEncoding) => void }): ReactElement {
  return (
    <Card selected>
      <Choices<CsvEncoding>
        label="Which language are the names in?"
        hint="This file does not say, and accents such as é and ł depend on it. Save it as “CSV UTF-8” or .xlsx to skip this question."
        options={OPTIONS}
        value={undefined}
        onChange={onChoose}
      />
    </Card>
  );
}

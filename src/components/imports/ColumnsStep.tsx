import {
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportField,
  importRoutes,
  type PoolImport,
} from '@shoal/core/contract/imports';
import type { ApiError } from '@shoal/core/errors';
import { validateMapping } from '@shoal/core/rules/imports/confirmation';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import type { Option } from '@/components/ui/bind-field';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SelectBox } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { useUpdateImport } from '@/hooks/imports';
import { showRefusal } from '@/hooks/ui/busy-press';
import { useWrite } from '@/hooks/writes';
import { cn } from '@/lib/cn';
import { toApiError } from '@/services/api-error';
import { DateOrderQuestion } from './DateOrderQuestion';
import { StepHeading, StepScreen } from './StepScreen';

type ColumnField = ImportField | null;

const FIELD_OPTIONS: Option<ColumnField>[] = [
  ...IMPORT_FIELDS.map((value) => ({ value, label: IMPORT_FIELD_LABELS[value] })),
  { value: null, label: 'Leave out' },
];

/** Sets `field` at `columnIndex`, and removes it from its previous column. `skills` can have several columns. */
function assignField(fields: ColumnField[], columnIndex: number, field: ColumnField): ColumnField[] {
  return fields.map((current, index) => {
    if (index === columnIndex) return field;
    return current === field && field !== 'skills' ? null : current;
  });
}

export function ColumnsStep({ preview }: { preview: PoolImport }): ReactElement {
  const { id, columns, ambiguous_date } = preview;
  const { mutate, isPending, variables } = useUpdateImport();
  const discardImport = useWrite(importRoutes.discard, { refresh: [importRoutes.list] });
  const [errors, setErrors] = useState<ApiError['fields']>();
  const pendingChanges = isPending ? variables : undefined;
  const fields = pendingChanges?.column_fields ?? columns.map(({ field }) => field);

  function updateMapping(changes: Omit<NonNullable<typeof variables>, 'id'>): void {
    setErrors(undefined);
    mutate({ id, ...changes }, { onError: showRefusal });
  }

  function goToReview(): void {
    try {
      validateMapping(preview);
      router.setParams({ step: 'review' });
    } catch (error) {
      setErrors(toApiError(error).fields);
    }
  }

  async function changeFile(): Promise<void> {
    await discardImport({ id });
    router.setParams({ import_id: undefined });
  }

  return (
    <StepScreen
      poolId={preview.pool_id}
      fileName={preview.file_name}
      footer={
        <>
          {errors && <Banner tone="bad" message={Object.values(errors).join(' ')} className="md:flex-1" />}
          <View className="flex-row flex-wrap gap-2">
            <Button variant="secondary" label="Change file" onPress={changeFile} className="grow md:grow-0" />
            <Button label="Continue" busy={isPending} onPress={goToReview} className="grow md:grow-0" />
          </View>
        </>
      }
    >
      <StepHeading step="columns" />
      {!!ambiguous_date && (
        <DateOrderQuestion
          exampleDate={ambiguous_date}
          value={pendingChanges?.date_order ?? preview.date_order ?? undefined}
          disabled={isPending}
          onChange={(date_order) => updateMapping({ date_order })}
        />
      )}
      <Card className="gap-0 py-1">
        {columns.map(({ header, example }, index) => (
          <View
            key={index}
            className={cn(
              'gap-2 py-3 md:flex-row md:items-center md:gap-3 md:py-2',
              index > 0 && 'border-t border-line',
            )}
          >
            <View className="flex-row items-center gap-3 md:flex-1">
              <Icon
                icon={fields[index] ? CircleCheck : CircleMinus}
                tone={fields[index] ? 'good' : 'muted'}
              />
              <View className="flex-1">
                <Text variant="strong" numberOfLines={2}>
                  {header}
                </Text>
                <Text variant="small" numberOfLines={1}>
                  {example || 'Empty'}
                </Text>
              </View>
            </View>
            <SelectBox
              hideLabel
              label={header}
              options={FIELD_OPTIONS}
              value={fields[index] ?? null}
              disabled={isPending}
              onChange={(field) => updateMapping({ column_fields: assignField(fields, index, field) })}
              className="md:w-64"
            />
          </View>
        ))}
      </Card>
    </StepScreen>
  );
}

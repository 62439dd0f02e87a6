import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { cn } from '@/lib/cn';
import { Badge } from './Badge';
import type { Option } from './bind-field';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

interface Props<V extends string> {
  label: string;
  options: readonly (Option<V> & { count?: number })[];
  value: V;
  onChange: (value: V) => void;
  className?: string;
}

export function Segments<V extends string>({
  label,
  options,
  value,
  onChange,
  className,
}: Props<V>): ReactElement {
  return (
    <View
      className={cn(
        'max-w-full overflow-hidden rounded-2xl border border-line bg-card md:self-start',
        className,
      )}
    >
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="grow-0"
        contentContainerClassName="grow"
      >
        <View role="tablist" aria-label={label} className="grow flex-row p-1">
          {options.map((option) => {
            const selected = option.value === value;
            const tone = selected ? 'accent' : 'muted';
            return (
              <Tap
                key={option.value}
                role="tab"
                aria-selected={selected}
                onPress={() => onChange(option.value)}
                className={cn(
                  'min-h-11 min-w-11 grow flex-row items-center justify-center gap-1.5 rounded-xl px-3 md:min-h-9 md:px-4',
                  selected ? 'bg-accent/15 hover:bg-accent/20' : 'hover:bg-white/5',
                )}
              >
                {option.icon && <Icon icon={option.icon} size={16} tone={tone} />}
                <Text variant="label" tone={tone} className="font-heading">
                  {option.label}
                </Text>
                <Badge count={option.count} />
              </Tap>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

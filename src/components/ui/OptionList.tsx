import { matchKey } from '@shoal/core/rules/text';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import type { Option } from './bind-field';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { TextBox } from './TextField';
import { arrowFocus } from './web-keys';

interface Props<V> {
  options: readonly Option<V>[];
  value: V | null | undefined;
  onChoose: (value: V) => void;
}

const SEARCH_FROM = 10;
const MOST_SHOWN = 60;

function moveToFront<V>(options: readonly Option<V>[], value: V | null | undefined): Option<V>[] {
  return [
    ...options.filter((option) => option.value === value),
    ...options.filter((option) => option.value !== value),
  ];
}

export function OptionList<V>({ options, value, onChoose }: Props<V>): ReactElement {
  const [search, setSearch] = useState('');
  // Otherwise the current choice could be among the options that `MOST_SHOWN` cuts off.
  const sortedOptions = options.length > MOST_SHOWN ? moveToFront(options, value) : options;
  const matches = sortedOptions.filter(({ label }) => matchKey(label).includes(matchKey(search)));
  return (
    <>
      {options.length >= SEARCH_FROM && (
        <TextBox
          label="Search the list"
          hideLabel
          placeholder="Search"
          icon={Search}
          autoCorrect={false}
          value={search}
          onChange={setSearch}
        />
      )}
      <View role="radiogroup" aria-label="Choices" {...arrowFocus('radio')}>
        {matches.slice(0, MOST_SHOWN).map((option) => {
          const chosen = option.value === value;
          return (
            <Tap
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChoose(option.value)}
              className={cn(
                'min-h-12 flex-row items-center gap-3 rounded-xl px-3 hover:bg-raised md:min-h-10',
                chosen && 'bg-raised',
              )}
            >
              {option.icon && <Icon icon={option.icon} />}
              <Text tone={chosen ? 'accent' : 'ink'} className="flex-1">
                {option.label}
              </Text>
              {chosen && <Icon icon={Check} tone="accent" />}
            </Tap>
          );
        })}
      </View>
      {matches.length === 0 && (
        <Text tone="muted">{search ? 'Nothing matches that.' : 'There is nothing to choose yet.'}</Text>
      )}
      {matches.length > MOST_SHOWN && (
        <Text variant="small">{`Search to find ${matches.length - MOST_SHOWN} more.`}</Text>
      )}
    </>
  );
}

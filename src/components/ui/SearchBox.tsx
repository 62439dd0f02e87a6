import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { IconButton } from './IconButton';
import { TextBox } from './TextField';

interface Props {
  label: string;
  value: string;
  /** Called once typing pauses. */
  onChange: (value: string) => void;
  className?: string;
}

const PAUSE_MS = 250;

export function SearchBox({ label, value, onChange, className }: Props): ReactElement {
  const [text, setText] = useState(value);
  const [sent, setSent] = useState(value);
  const [seen, setSeen] = useState(value);
  if (value !== seen) {
    setSeen(value);
    setSent(value);
    // Our own search coming back must not undo what has been typed since.
    if (value !== sent) setText(value);
  }

  function send(next: string): void {
    setText(next);
    setSent(next);
    onChange(next);
  }

  const onPause = useEffectEvent(() => send(text));
  useEffect(() => {
    if (text === sent) return undefined;
    const timer = setTimeout(() => onPause(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, sent]);

  return (
    <TextBox
      label={label}
      hideLabel
      placeholder={label}
      icon={Search}
      role="searchbox"
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      className={className}
      value={text}
      onChange={setText}
      onSubmitEditing={() => send(text)}
      trailing={text !== '' && <IconButton label="Clear search" icon={X} onPress={() => send('')} />}
    />
  );
}

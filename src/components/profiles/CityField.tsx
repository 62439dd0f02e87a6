import { profileRoutes } from '@shoal/core/contract/profiles';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { bindField } from '@/components/ui/bind-field';
import { SuggestBox } from '@/components/ui/SuggestBox';
import type { TextBoxProps } from '@/components/ui/TextField';
import { useSuggestions } from '@/hooks/suggestions';

interface Props extends TextBoxProps {
  onPick?: (city: string) => void;
}

export function CityBox({ onChange, ...box }: Props): ReactElement {
  // Apart from the value, so that a city that was filled in beforehand asks for nothing.
  const [typed, setTyped] = useState('');
  const suggestions = useSuggestions(profileRoutes.suggestCities, typed);

  function type(city: string): void {
    setTyped(city);
    onChange(city);
  }

  return (
    <SuggestBox
      icon={MapPin}
      autoCapitalize="words"
      maxLength={100}
      {...box}
      suggestions={suggestions}
      onChange={type}
    />
  );
}

export const CityField = bindField(CityBox);

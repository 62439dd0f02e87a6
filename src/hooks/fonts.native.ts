import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';
import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { useFonts } from 'expo-font';

/** Also true after a load error, in which case text uses the system font. */
export function useAreFontsReady(): boolean {
  const [isLoaded, error] = useFonts({
    Outfit_600SemiBold,
    Outfit_700Bold,
    SourceSans3_400Regular,
    SourceSans3_600SemiBold,
  });
  return isLoaded || error !== null;
}

import '../../../global.css';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { AccentProvider } from '@/components/ui/AccentProvider';
import { Hosts } from '@/components/ui/Hosts';
import { FontScaleProvider } from '@/hooks/ui/font-scale';
import { colors, type Side } from '@/lib/theme';

const navigationTheme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.page,
    card: colors.page,
    border: colors.line,
    text: colors.ink,
  },
};

export function RootFrame({ side, children }: { side: Side; children: ReactNode }): ReactElement {
  useEffect(() => void hideAsync(), []);
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="light" />
      <FontScaleProvider>
        <AccentProvider side={side} className="flex-1 bg-page">
          {/* Once, at the root, where it needs no offset for the bars around a screen. */}
          <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
            {children}
          </KeyboardAvoidingView>
          <Hosts />
        </AccentProvider>
      </FontScaleProvider>
    </ThemeProvider>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Main } from '@/components/ui/Main';
import { scrolling } from '@/components/ui/scrolling';
import { Text } from '@/components/ui/Text';
import { Wash } from '@/components/ui/Wash';
import { useAccent } from '@/hooks/ui/accent';
import { useLayout } from '@/hooks/ui/layout';
import { usePageTitle } from '@/hooks/ui/page-title';
import { Mark } from './Mark';

interface Props {
  title: string;
  subtitle?: string;
  /** Pinned to the bottom on a phone. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function AuthFrame({ title, subtitle, footer, children }: Props): ReactElement {
  usePageTitle(title);
  const { top, bottom } = useSafeAreaInsets();
  const { isPhone } = useLayout();
  const { fill } = useAccent();
  return (
    <Main className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <Wash />
      <ScrollView
        {...scrolling}
        className="flex-1"
        contentContainerClassName="w-full max-w-md grow justify-center gap-4 self-center px-6 py-10"
      >
        <View className="mb-4 gap-2">
          <View className="mb-4 self-center rounded-2xl" style={{ boxShadow: `0 0 64px ${fill}99` }}>
            <Mark size={56} />
          </View>
          <Text variant="display" className="text-center">
            {title}
          </Text>
          {!!subtitle && (
            <Text tone="muted" className="text-center">
              {subtitle}
            </Text>
          )}
        </View>
        {children}
        {!!footer && !isPhone && <View className="mt-2 gap-2">{footer}</View>}
      </ScrollView>
      {!!footer && isPhone && (
        <View className="border-t border-line">
          <View className="w-full max-w-md gap-2 self-center px-6 py-3">{footer}</View>
        </View>
      )}
    </Main>
  );
}

import type { Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import type { Tone } from '@/lib/theme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  label: string;
  value: string | number;
  tone?: Tone;
  href?: Href;
  className?: string;
}

/** Figures share a line when their parent is `flex-row flex-wrap gap-2`. */
export function Figure({ icon, label, value, tone, href, className }: Props): ReactElement {
  return (
    <Card
      href={href}
      className={cn(
        'min-w-[45%] max-w-full grow flex-row items-center gap-3 p-3 md:min-w-40 md:py-4',
        className,
      )}
    >
      {/* Hidden on narrow phones, so that two figures still share a row. */}
      <View className="hidden min-[380px]:flex">
        <IconTile icon={icon} tone={tone} />
      </View>
      <View className="shrink">
        <Text variant="figure" className="text-xl md:text-2xl">
          {value}
        </Text>
        <Text variant="small">{label}</Text>
      </View>
    </Card>
  );
}

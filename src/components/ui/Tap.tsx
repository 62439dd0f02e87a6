import { Link, type Href } from 'expo-router';
import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type View, type ViewStyle } from 'react-native';
import { cn } from '@/lib/cn';
import { dismissErrorToasts } from '@/stores/toast';
import { webKeys } from './web-keys';

export interface TapProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  href?: Href;
  onPress?: () => unknown;
  style?: ViewStyle;
  ref?: Ref<View>;
  children?: ReactNode;
}

/** The base of whatever can be pressed: a real link when it has an `href`, otherwise a button. */
export function Tap({
  href,
  onPress,
  role = href ? 'link' : 'button',
  className,
  ...rest
}: TapProps): ReactElement {
  // react-native-web answers the space bar on buttons only, but checkboxes, tabs and the like need it too.
  const needsSpaceBar = role !== 'button' && !href && !rest.disabled;

  function handlePress(): void {
    // Otherwise the error of a failed attempt would stay on screen after a successful retry.
    dismissErrorToasts();
    void onPress?.();
  }

  const control = (
    <Pressable
      role={role}
      className={cn('active:opacity-70', rest.disabled && 'opacity-50', className)}
      onPress={handlePress}
      {...(needsSpaceBar && webKeys({ ' ': handlePress }))}
      {...rest}
    />
  );
  return href && !rest.disabled ? (
    <Link href={href} asChild>
      {control}
    </Link>
  ) : (
    control
  );
}

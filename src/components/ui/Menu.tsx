import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { LayoutRectangle, View } from 'react-native';
import { showRefusal } from '@/hooks/ui/busy-press';
import { cn } from '@/lib/cn';
import { Icon } from './Icon';
import { MenuList, type MenuItem } from './MenuList';
import { Overlay } from './Overlay';
import { Tap } from './Tap';

interface Props {
  label: string;
  /** False entries are left out, so that an item can be written `allowed && {...}`. */
  items: readonly (MenuItem | false)[];
  header?: ReactNode;
  className?: string;
  /** What the button shows in place of three dots. */
  children?: ReactNode;
}

export function Menu({ label, items, header, className, children }: Props): ReactElement {
  const button = useRef<View>(null);
  const [open, setOpen] = useState(false);
  const [anchor, setAnchor] = useState<LayoutRectangle>({ x: 0, y: 0, width: 0, height: 0 });

  function show(): void {
    button.current?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
    setOpen(true);
  }

  function choose({ href, onPress }: MenuItem): void {
    setOpen(false);
    if (href) router.navigate(href);
    Promise.resolve(onPress?.()).catch(showRefusal);
  }

  return (
    <>
      <Tap
        ref={button}
        aria-label={label}
        aria-haspopup="menu"
        aria-expanded={open}
        onPress={show}
        className={cn(
          'min-h-11 min-w-11 flex-row items-center justify-center gap-1 rounded-xl hover:bg-white/10 md:min-h-10 md:min-w-10',
          className,
        )}
      >
        {children ?? <Icon icon={Ellipsis} size={20} tone="soft" />}
      </Tap>
      {open && (
        <Overlay label={label} clear onClose={() => setOpen(false)}>
          <MenuList
            label={label}
            anchor={anchor}
            header={header}
            items={items.filter((item) => item !== false)}
            onChoose={choose}
          />
        </Overlay>
      )}
    </>
  );
}

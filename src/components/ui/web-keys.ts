import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

type KeyHandler = (event: KeyboardEvent<HTMLElement>) => void;

/** Props for a view that answers keys by name on the web. */
export function webKeys(handlers: Record<string, KeyHandler>): object {
  if (Platform.OS !== 'web') return {};
  const onKeyDown: KeyHandler = (event) => {
    const handle = handlers[event.key];
    if (!handle) return;
    event.preventDefault();
    handle(event);
  };
  return { onKeyDown };
}

/** The up and down arrows move focus among a view's descendants of one role. */
export function arrowFocus(role: string): object {
  const move =
    (step: number): KeyHandler =>
    (event) => {
      const items = [...event.currentTarget.querySelectorAll<HTMLElement>(`[role="${role}"]`)];
      items.at((items.findIndex((item) => item === event.target) + step) % items.length)?.focus();
    };
  return webKeys({ ArrowDown: move(1), ArrowUp: move(-1) });
}

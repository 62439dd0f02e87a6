import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';
import { CODE_DIGITS } from '@shoal/core/contract/accounts';
import type { Settings } from '../settings';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function randomCode(): string {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
}

/** A random token is too long to guess, so its hash needs no key and outlives a change of `APP_SECRET`. */
export function tokenHash(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For what could be guessed from its plain hash, such as a code or an address. */
export function keyedHash(settings: Settings, purpose: string, value: string): string {
  return createHmac('sha256', settings.APP_SECRET).update(`${purpose}\0${value}`).digest('base64url');
}

declare module 'to-utf-8' {
  import type { Duplex } from 'node:stream';

  export default function createDecoder(options: { newline: boolean; detectSize: number }): Duplex;
}

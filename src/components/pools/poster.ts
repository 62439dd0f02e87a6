import type { PublicPool } from '@shoal/core/contract/pools';
import escape from 'escape-html';
import { renderSVG } from 'uqr';

/** Includes the four-module quiet zone that scanners require. */
export function renderQrCodeSvg(url: string): string {
  return renderSVG(url, { ecc: 'M', border: 4 });
}

// Dark on white, for an office printer. It fits both A4 and Letter.
const STYLE = `
  @page { margin: 0 }
  body { margin: 0; padding: 20mm 18mm 0; font: 18pt/1.3 system-ui, sans-serif; color: #18181b; text-align: center; overflow-wrap: anywhere }
  header { font-weight: 700; letter-spacing: 0.1em; text-transform: uppercase; color: #6d23b6 }
  h1 { margin: 6mm 0; font-size: 44pt; line-height: 1.1 }
  h1.long { font-size: 26pt }
  p { margin: 0 }
  svg { display: block; width: 120mm; max-width: 100%; margin: 4mm auto; shape-rendering: crispEdges }
  footer { font-size: 14pt; color: #52525b }
  strong { display: block; font-size: 17pt; color: #18181b }`;

const LONG_NAME_LENGTH = 30;

export function renderPosterHtml(pool: PublicPool, url: string): string {
  const name = escape(pool.name);
  return `<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>Join ${name}</title><style>${STYLE}</style></head>
      <body>
        <header>${escape(pool.company_name)}</header>
        <h1 class="${pool.name.length > LONG_NAME_LENGTH ? 'long' : ''}">Join ${name}</h1>
        <p>Hear first about our jobs and events in ${escape(pool.city)}.</p>
        ${renderQrCodeSvg(url)}
        <footer>Scan the code with your phone's camera, or go to<strong>${escape(url)}</strong></footer>
      </body>
    </html>`;
}

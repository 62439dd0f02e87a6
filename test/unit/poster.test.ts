import { expect, test } from 'vitest';
import { renderPosterHtml } from '../../src/components/pools/poster';

test.each(['name', 'city', 'company_name'])('the poster escapes HTML in %s', (field) => {
  const pool = { name: 'Riggers', city: 'Porto', company_name: 'Douro Marine', [field]: '<b>A & B</b>' };
  const html = renderPosterHtml(pool, 'https://shoal.example/join/abc');
  expect(html).toContain('&lt;b&gt;A &amp; B&lt;/b&gt;');
  expect(html).not.toContain('<b>');
});

import { buildSignHtml } from './sign';
import { buildAgent, buildListing } from '../../test/records';

const buildHtml = (overrides) =>
  buildSignHtml({ url: 'https://doorbook.example/v/abc', qrCodeSvg: '<svg></svg>', agent: buildAgent(), ...overrides });

test('escapes the text of the agent and the listing', () => {
  const html = buildHtml({
    agent: buildAgent({ name: '<u>Dana</u>', brokerage: '<u>A & B', licenseNumber: '<u>1' }),
    listing: buildListing({ address: '<u>1 Elm, <u>Austin' }),
  });

  expect(html).not.toContain('<u>');
  expect(html).toContain('&lt;u&gt;A &amp; B');
});

test('shows the address of the form without its scheme', () => {
  expect(buildHtml()).toContain('<b>doorbook.example/v/abc</b>');
});

test('has a welcome and no photo without a listing', () => {
  const html = buildHtml();

  expect(html).toContain('Welcome');
  expect(html).not.toContain('<img');
});

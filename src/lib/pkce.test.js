import { computeCodeChallenge, generateCodeVerifier } from './pkce';

test('computes the challenge of the example in RFC 7636', async () => {
  expect(await computeCodeChallenge('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
    'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  );
});

test('generates a verifier of the length and alphabet that RFC 7636 allows', () => {
  expect(generateCodeVerifier()).toMatch(/^[\w.~-]{43,128}$/);
});

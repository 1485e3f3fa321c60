import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, getRandomBytes } from 'expo-crypto';

const VERIFIER_BYTE_COUNT = 32;

export function generateCodeVerifier() {
  return Array.from(getRandomBytes(VERIFIER_BYTE_COUNT), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Resolves to the S256 challenge of RFC 7636. */
export async function computeCodeChallenge(codeVerifier) {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

import { getRandomBytes } from 'expo-crypto';
import uuid from 'react-native-uuid';

/** Returns a UUID from the system's random bytes; the library's default is Math.random. */
export function generateId() {
  return uuid.v4({ random: Array.from(getRandomBytes(16)) });
}

import { Platform } from 'react-native';

/** TextInput props for a shared device: no autofill, no suggestions and no access to the clipboard. */
export const PRIVATE_INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  contextMenuHidden: true,
  importantForAutofill: 'no',
  spellCheck: false,
  textContentType: 'none',
};

// Android keyboards remember addresses typed in an email field, and never what is typed in a password field.
export const PRIVATE_EMAIL_KEYBOARD = Platform.OS === 'android' ? 'visible-password' : 'email-address';

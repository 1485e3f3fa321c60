import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * The identity check before a sensitive change. Pass `sheetProps` to a ReauthenticationSheet.
 *
 * - `confirmIdentity()` shows the sheet unless a token is held, and resolves to false when the user closes it.
 * - `sendReauthenticated(sendRequest)` confirms, calls `sendRequest(headers)`, and resolves to whether it was sent.
 *   The server spends the token only on success, so a refused change can be corrected without another check.
 */
export default function useReauthentication() {
  const [isVisible, setIsVisible] = useState(false);
  const token = useRef(null);
  const resolvePrompt = useRef(null);

  async function confirmIdentity() {
    if (!token.current) {
      Keyboard.dismiss();
      setIsVisible(true);
      await new Promise((resolve) => {
        resolvePrompt.current = resolve;
      });
    }
    return token.current !== null;
  }

  async function sendReauthenticated(sendRequest) {
    if (!(await confirmIdentity())) return false;
    try {
      await sendRequest({ 'X-Reauthentication-Token': token.current });
    } catch (error) {
      if (error.code !== 'reauthentication_required') throw error;
      token.current = null;
      return sendReauthenticated(sendRequest);
    }
    token.current = null;
    return true;
  }

  const sheetProps = {
    isVisible,
    onConfirm(newToken) {
      token.current = newToken;
      setIsVisible(false);
    },
    onClose: () => setIsVisible(false),
    // iOS presents a provider's prompt only once the sheet is gone.
    onHidden: () => resolvePrompt.current?.(),
  };

  return { confirmIdentity, sendReauthenticated, sheetProps };
}

import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * Returns stable functions that show the app's toast and dialog.
 *
 * - `showToast(message, tone = 'success')`
 * - `showDialog({ title, message?, icon?, tone?, actions })` resolves to the `value` of the chosen action, or to
 *   undefined when dismissed. Each action is `{ label, value?, variant? }`; the first is the main one.
 * - `confirm({ title, message?, icon?, confirmLabel, cancelLabel?, isDestructive? })` resolves to a boolean.
 */
export default function useFeedback() {
  return useContext(FeedbackContext);
}

import { useNavigation } from '@react-navigation/native';

import useKiosk from './useKiosk';

/** Returns the form's way back to the slideshow or the QR code, or undefined when the kiosk started on the form. */
export default function useFormBackAction() {
  const navigation = useNavigation();
  return useKiosk().lock.mode === 'form' ? undefined : () => navigation.goBack();
}

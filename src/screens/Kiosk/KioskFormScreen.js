import { useState } from 'react';

import KioskForm from './KioskForm';
import ThankYou from './ThankYou';
import useKiosk from './useKiosk';

/** Alternates between the form and the thank-you. Each visitor gets a newly mounted form. */
export default function KioskFormScreen({ navigation }) {
  const { lock } = useKiosk();
  const [formIndex, setFormIndex] = useState(0);
  const [confirmation, setConfirmation] = useState(null);

  function resetForm() {
    setConfirmation(null);
    setFormIndex(formIndex + 1);
    // A form that was opened from the slideshow or the QR code returns there.
    if (lock.mode !== 'form' && navigation.isFocused()) navigation.goBack();
  }

  if (confirmation) return <ThankYou {...confirmation} onFinish={resetForm} />;
  return <KioskForm key={`${lock.openHouseId}/${formIndex}`} onSaved={setConfirmation} onAbandoned={resetForm} />;
}

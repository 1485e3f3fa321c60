import { View } from 'react-native';

import useKiosk from './useKiosk';
import AppText from '../../components/ui/AppText';
import { getStreet } from '../../lib/listing';

const LONG_STREET_LENGTH = 36;
const SMALLER_VARIANTS = { display: 'title', title: 'figure' };

/** "Welcome to 48 Ridgeline Terrace", over a photo. `variant` is the address's text variant. */
export default function WelcomeTitle({ variant = 'title', textStyle }) {
  const { listing } = useKiosk();
  const street = listing ? getStreet(listing) : 'our open house';
  const streetVariant = street.length > LONG_STREET_LENGTH ? SMALLER_VARIANTS[variant] : variant;

  return (
    <View>
      <AppText variant="section" color="onPhoto" style={textStyle}>
        Welcome to
      </AppText>
      <AppText variant={streetVariant} color="onPhoto" role="heading" numberOfLines={3} style={textStyle}>
        {street}
      </AppText>
    </View>
  );
}

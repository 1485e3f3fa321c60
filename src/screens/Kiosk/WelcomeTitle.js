import { View } from 'react-native';

import useKiosk from './useKiosk';
import AppText from '../../components/ui/AppText';
import { getStreet } from '../../lib/listing';

/** "Welcome to 48 Ridgeline Terrace", over a photo. `variant` is the address's text variant. */
export default function WelcomeTitle({ variant = 'title', textStyle }) {
  const { listing } = useKiosk();

  return (
    <View>
      <AppText variant="section" color="onPhotoSecondary" style={textStyle}>
        Welcome to
      </AppText>
      <AppText variant={variant} color="onPhoto" role="heading" numberOfLines={3} style={textStyle}>
        {listing ? getStreet(listing) : 'our open house'}
      </AppText>
    </View>
  );
}

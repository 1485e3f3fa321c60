import { useNavigation } from '@react-navigation/native';

import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import { useCollection } from '../../hooks/useRecords';

export default function OpenHousesEmptyState() {
  const navigation = useNavigation();
  const hasListings = useCollection('listings').size > 0;

  return hasListings ? (
    <EmptyState
      icon="calendar-outline"
      title="Plan your first open house"
      message="Pick a home and a time. You get a sign-in kiosk and a QR code for the door."
    >
      <Button label="Create an open house" icon="add" onPress={() => navigation.navigate('OpenHouseEditor')} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="calendar-outline"
      title="Start with the home"
      message="Add the listing you’re showing, then pick a time for its open house."
    >
      <Button
        label="Add a listing"
        icon="add"
        onPress={() => navigation.navigate('ListingEditor', { returnTo: 'OpenHouseEditor' })}
      />
    </EmptyState>
  );
}

import ListingEditor from './ListingEditor';
import MissingRecordScreen from '../../components/MissingRecordScreen';
import Screen from '../../components/ui/Screen';
import { useRecord } from '../../hooks/useRecords';
import useStoredDraft from '../../hooks/useStoredDraft';

export default function ListingEditorScreen({ navigation, route }) {
  const { listingId, returnTo } = route.params ?? {};
  const listing = useRecord('listings', listingId);
  const draftStorage = useStoredDraft(listingId);

  function leaveEditor(savedListingId) {
    if (listingId) navigation.goBack();
    else if (returnTo) navigation.popTo(returnTo, { listingId: savedListingId }, { merge: true });
    else navigation.replace('ListingDetail', { listingId: savedListingId });
  }

  if (listingId && !listing) return <MissingRecordScreen noun="listing" />;
  if (!draftStorage) return <Screen />;
  return <ListingEditor listing={listing} draftStorage={draftStorage} onSaved={leaveEditor} />;
}

import { useNavigation } from '@react-navigation/native';

import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';
import SectionLabel from '../../components/ui/SectionLabel';
import { useAgent, useIsPremium } from '../../hooks/useAgent';
import { useCollection } from '../../hooks/useRecords';
import { formatCount } from '../../lib/text';

const SUBSCRIPTION_NOTICE =
  'Deleting your account doesn’t cancel a subscription. Cancel it in the App Store or Google Play, or you’ll keep being charged.';

/** What a deletion removes, and what to do before it. */
export default function DeletionSummary() {
  const navigation = useNavigation();
  const { subscriptionProductId } = useAgent();
  const isPremium = useIsPremium();
  const listings = useCollection('listings');
  const openHouses = useCollection('openHouses');
  const visitors = useCollection('visitors');

  return (
    <>
      <SectionLabel label="Deleted for good" />
      <RowGroup>
        <ListRow
          icon="people-outline"
          tone="neutral"
          label={visitors ? formatCount(visitors.size, 'lead') : 'Your leads'}
          description="With their answers, notes and emails"
        />
        <ListRow
          icon="home-outline"
          tone="neutral"
          label={`${formatCount(listings.size, 'listing')} and ${formatCount(openHouses.size, 'open house')}`}
          description="With their photos and unsent follow-ups"
        />
        <ListRow
          icon="link-outline"
          tone="neutral"
          label="Your links and QR codes"
          description="Pages, reports and signs stop working"
        />
      </RowGroup>
      <SectionLabel label="Before you go" />
      <RowGroup>
        <ListRow
          icon="download-outline"
          label="Export your leads"
          description="Keep a copy as a spreadsheet"
          onPress={() => navigation.navigate('Export')}
        />
      </RowGroup>
      {isPremium && subscriptionProductId ? (
        <Banner tone="warning" message={SUBSCRIPTION_NOTICE} />
      ) : (
        <AppText variant="secondary">{SUBSCRIPTION_NOTICE}</AppText>
      )}
    </>
  );
}

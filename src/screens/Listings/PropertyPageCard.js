import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import SwitchRow from '../../components/ui/SwitchRow';
import useLinkActions from '../../hooks/useLinkActions';
import { usePublicUrl, useSyncStatus } from '../../hooks/useSyncStatus';
import useWrite from '../../hooks/useWrite';
import { getPageUrl } from '../../lib/listing';
import common from '../../styles/common';

function getNotice({ pagePublished }, url, isChangeDelayed) {
  if (!url) return pagePublished && 'The link will be ready once this listing has uploaded.';
  if (!isChangeDelayed) return undefined;
  return `You’re offline. The page ${pagePublished ? 'goes live' : 'comes down'} when you’re back online.`;
}

export default function PropertyPageCard({ listing }) {
  const write = useWrite();
  const url = getPageUrl(listing, usePublicUrl());
  const { copyLink, shareLink, openLink } = useLinkActions(url, listing.address);
  const isChangeDelayed = useSyncStatus(
    ({ isOnline, mutations }) =>
      !isOnline && mutations.some(({ recordId, body }) => recordId === listing.id && body?.pagePublished !== undefined),
  );
  const notice = getNotice(listing, url, isChangeDelayed);

  return (
    <Card style={common.stack}>
      <SwitchRow
        label="Publish page"
        description={
          listing.pagePublished ? 'Anyone with the link can see this home.' : 'Get a web page that you can share.'
        }
        value={listing.pagePublished}
        onValueChange={(pagePublished) =>
          write({ type: 'patchListing', recordId: listing.id, body: { pagePublished } })
        }
      />
      {notice ? <Banner tone="warning" icon="cloud-upload-outline" message={notice} /> : null}
      {listing.pagePublished && url ? (
        <>
          <AppText variant="label" color="accent" numberOfLines={1} ellipsizeMode="middle" selectable>
            {url}
          </AppText>
          <View style={common.wrap}>
            <Button label="Copy link" icon="copy-outline" variant="tinted" onPress={copyLink} style={styles.action} />
            <Button label="Share" icon="share-outline" variant="tinted" onPress={shareLink} style={styles.action} />
            <Button label="View" icon="open-outline" variant="tinted" onPress={openLink} style={styles.action} />
          </View>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: 10 },
});

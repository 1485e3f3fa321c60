import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import SwitchRow from '../../components/ui/SwitchRow';
import useFeedback from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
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
  const { share, system } = useServices();
  const { showToast } = useFeedback();
  const url = getPageUrl(listing, usePublicUrl());
  const isChangeDelayed = useSyncStatus(
    ({ isOnline, mutations }) =>
      !isOnline && mutations.some(({ recordId, body }) => recordId === listing.id && body?.pagePublished !== undefined),
  );
  const notice = getNotice(listing, url, isChangeDelayed);

  const runAction = (action) => action().catch(() => showToast('That didn’t work. Please try again.', 'danger'));
  const actions = [
    { label: 'Copy link', icon: 'copy-outline', run: () => share.copyText(url).then(() => showToast('Link copied')) },
    { label: 'Share', icon: 'share-outline', run: () => share.shareLink(url, listing.address) },
    { label: 'View', icon: 'open-outline', run: () => system.openUrl(url) },
  ];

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
            {actions.map(({ run, ...buttonProps }) => (
              <Button
                key={buttonProps.label}
                variant="tinted"
                onPress={() => runAction(run)}
                style={styles.action}
                {...buttonProps}
              />
            ))}
          </View>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: 10 },
});

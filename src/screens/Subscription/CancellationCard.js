import { Platform } from 'react-native';

import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import SectionLabel from '../../components/ui/SectionLabel';
import useFeedback from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import common from '../../styles/common';

const STORE = Platform.select({
  android: { name: 'Google Play', url: 'https://play.google.com/store/account/subscriptions' },
  default: { name: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' },
});

export default function CancellationCard() {
  const { system } = useServices();
  const { showToast } = useFeedback();

  const openStore = () =>
    system.openUrl(STORE.url).catch(() => showToast(`Couldn’t open ${STORE.name} on this device.`, 'danger'));

  return (
    <>
      <SectionLabel label="How to cancel" />
      <Card style={common.stack}>
        <AppText color="textSecondary">
          Cancel under Subscriptions in the store where you subscribed. Premium lasts until the date above, and you keep
          every lead afterwards.
        </AppText>
        <Button variant="plain" icon="open-outline" label={`Manage in ${STORE.name}`} onPress={openStore} />
      </Card>
    </>
  );
}

import CrmAddressForm from './CrmAddressForm';
import CrmAddressHelp from './CrmAddressHelp';
import CrmStatusCard from './CrmStatusCard';
import AppText from '../../components/ui/AppText';
import BrandCard from '../../components/ui/BrandCard';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import Icon from '../../components/ui/Icon';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import { useAgent, useIsPremium } from '../../hooks/useAgent';
import useFeedback from '../../hooks/useFeedback';
import useWrite from '../../hooks/useWrite';
import common from '../../styles/common';

export default function CrmConnectionScreen({ navigation }) {
  const { id, crmEmail } = useAgent();
  const isPremium = useIsPremium();
  const write = useWrite();
  const { confirm, showToast } = useFeedback();

  async function disconnectCrm() {
    const isConfirmed = await confirm({
      title: 'Disconnect your CRM?',
      message: 'New leads stay in Doorbook only. Those already sent stay in your CRM.',
      icon: 'git-network-outline',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed && (await write({ type: 'patchAccount', recordId: id, body: { crmEmail: null } }))) {
      showToast('CRM disconnected');
    }
  }

  return (
    <Screen>
      <Header title="CRM connection" subtitle="New leads, sent as they sign in" />
      <ScreenScrollView>
        {crmEmail ? (
          <CrmStatusCard />
        ) : (
          <BrandCard style={common.stack}>
            <Icon name="git-network" size={28} color="highlight" />
            <AppText variant="figure" color="onPhoto">
              Never retype a lead
            </AppText>
            <AppText color="onPhotoSecondary">
              Most CRMs give you an email address that turns messages into contacts. Doorbook sends each new visitor
              there, with their answers.
            </AppText>
          </BrandCard>
        )}
        {isPremium ? (
          <CrmAddressForm />
        ) : (
          <Button label="Connect with Premium" onPress={() => navigation.navigate('Paywall', { reason: 'crm' })} />
        )}
        <CrmAddressHelp />
        {crmEmail ? <Button variant="danger" label="Disconnect CRM" onPress={disconnectCrm} /> : null}
      </ScreenScrollView>
    </Screen>
  );
}

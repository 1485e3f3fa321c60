import { useDispatch } from 'react-redux';

import AppearanceRow from './AppearanceRow';
import ProfileCard from './ProfileCard';
import useSignOut from './useSignOut';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import SectionLabel from '../../components/ui/SectionLabel';
import { useAgent } from '../../hooks/useAgent';
import useNow from '../../hooks/useNow';
import { useCollection } from '../../hooks/useRecords';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { getPlanName } from '../../lib/billing';
import { IDENTITY_PROVIDERS } from '../../lib/identityProviders';
import { isPremium } from '../../lib/plan';
import { getSyncState, SYNC_STATES } from '../../lib/syncSummary';
import { startTour } from '../../redux/actions/tourActions';

const getLoginMethodName = (method) => IDENTITY_PROVIDERS.find(({ id }) => id === method)?.label ?? 'Email';

function getCrmStatus(agent, now) {
  if (!isPremium(agent, now)) return 'Premium';
  if (!agent.crmEmail) return 'Off';
  return agent.crmError ? 'Not delivering' : 'On';
}

export default function SettingsScreen({ navigation }) {
  const dispatch = useDispatch();
  const agent = useAgent();
  const now = useNow();
  const questionSets = useCollection('questionSets');
  const emailTemplates = useCollection('emailTemplates');
  const syncState = useSyncStatus(getSyncState);
  const signOut = useSignOut();

  const renderLink = (routeName, icon, label, value) => (
    <ListRow icon={icon} label={label} value={value} onPress={() => navigation.navigate(routeName)} />
  );

  return (
    <Screen>
      <Header variant="tab" title="Settings" subtitle={syncState.title} />
      <ScreenScrollView>
        <ProfileCard onPress={() => navigation.navigate('Profile')} />
        {syncState === SYNC_STATES.failed && (
          <Banner tone="warning" message="Some changes couldn’t be uploaded. They’re safe on this device.">
            <Button variant="plain" label="Review" onPress={() => navigation.navigate('SyncStatus')} />
          </Banner>
        )}
        <SectionLabel label="Hosting" />
        <RowGroup>
          {renderLink('QuestionSets', 'help-circle-outline', 'Question sets', String(questionSets.size))}
          {renderLink('EmailTemplates', 'mail-outline', 'Email templates', String(emailTemplates.size))}
          {renderLink('KioskPin', 'keypad-outline', 'Kiosk PIN', agent.kioskPinHash ? 'Set' : 'Not set')}
          {renderLink('CrmConnection', 'git-network-outline', 'CRM connection', getCrmStatus(agent, now))}
          {renderLink('PermanentQrCode', 'qr-code-outline', 'Permanent QR code')}
        </RowGroup>
        <SectionLabel label="Account" />
        <RowGroup>
          {renderLink('Subscription', 'card-outline', 'Subscription', getPlanName(agent, now))}
          {renderLink(
            'LoginMethods',
            'link-outline',
            'Sign-in methods',
            agent.loginMethods.map(getLoginMethodName).join(', '),
          )}
          <ListRow
            icon="at-outline"
            label="Change email"
            description={agent.email}
            onPress={() => navigation.navigate('ChangeEmail')}
          />
          {renderLink(
            'ChangePassword',
            'lock-closed-outline',
            agent.loginMethods.includes('password') ? 'Change password' : 'Set a password',
          )}
        </RowGroup>
        <SectionLabel label="This device" />
        <RowGroup>
          {renderLink('SyncStatus', syncState.icon, 'Sync status', syncState.label)}
          <AppearanceRow />
          <ListRow icon="compass-outline" label="Replay tour" onPress={() => dispatch(startTour())} />
          <ListRow icon="log-out-outline" label="Sign out" onPress={signOut} />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="trash-outline"
            tone="danger"
            label="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}

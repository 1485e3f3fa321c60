import { useState } from 'react';

import DeletionSummary from './DeletionSummary';
import ReauthenticationSheet from './ReauthenticationSheet';
import useDeleteAccount from './useDeleteAccount';
import useReauthentication from './useReauthentication';
import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Header from '../../components/ui/Header';
import IconTile from '../../components/ui/IconTile';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import TextField from '../../components/ui/TextField';
import { useAgent } from '../../hooks/useAgent';
import { describeError } from '../../lib/errorMessages';
import { cleanLine } from '../../lib/text';
import common from '../../styles/common';
import useRequestRunner from '../Auth/useRequestRunner';

const CONFIRMATION_WORD = 'DELETE';

export default function DeleteAccountScreen({ navigation }) {
  const { email } = useAgent();
  const deleteAccount = useDeleteAccount();
  const { confirmIdentity, sendReauthenticated, sheetProps } = useReauthentication();
  const { runRequest, runningName, error } = useRequestRunner();
  const [isIdentityConfirmed, setIsIdentityConfirmed] = useState(false);
  const [typedWord, setTypedWord] = useState('');

  return (
    <Screen>
      <Header title="Delete account" subtitle={email} />
      {isIdentityConfirmed ? (
        <ScreenScrollView key="confirmation">
          <Card style={common.stack}>
            <IconTile icon="trash-outline" tone="danger" size={48} />
            <AppText variant="header" role="heading">
              This can’t be undone
            </AppText>
            <AppText color="textSecondary">
              Your listings, photos, leads and emails will be erased from Doorbook and from this device.
            </AppText>
            <TextField
              label={`Type ${CONFIRMATION_WORD} to confirm`}
              value={typedWord}
              onChangeText={setTypedWord}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              returnKeyType="done"
            />
          </Card>
          {error && <Banner tone="danger" message={describeError(error)} />}
          <Button
            label="Delete my account"
            variant="destructive"
            disabled={cleanLine(typedWord).toUpperCase() !== CONFIRMATION_WORD}
            isBusy={runningName === 'delete'}
            onPress={() => runRequest('delete', () => sendReauthenticated(deleteAccount))}
          />
          <Button
            label="Keep my account"
            variant="plain"
            disabled={runningName === 'delete'}
            onPress={() => navigation.goBack()}
          />
        </ScreenScrollView>
      ) : (
        <ScreenScrollView key="summary">
          <DeletionSummary />
          <Button
            label="Continue to delete"
            variant="destructive"
            onPress={async () => setIsIdentityConfirmed(await confirmIdentity())}
          />
        </ScreenScrollView>
      )}
      <ReauthenticationSheet {...sheetProps} />
    </Screen>
  );
}

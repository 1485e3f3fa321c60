import { useState } from 'react';
import { Keyboard } from 'react-native';

import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import TextField from '../../components/ui/TextField';
import { useAgent } from '../../hooks/useAgent';
import useDiscardPrompt from '../../hooks/useDiscardPrompt';
import useExclusiveAction from '../../hooks/useExclusiveAction';
import useFeedback from '../../hooks/useFeedback';
import { useApi, useSyncEngine } from '../../hooks/useRuntime';
import useWrite from '../../hooks/useWrite';
import { checkEmail } from '../../lib/accountForm';
import { describeError } from '../../lib/errorMessages';
import { cleanEmail } from '../../lib/text';
import common from '../../styles/common';

export default function CrmAddressForm() {
  const savedAddress = useAgent().crmEmail ?? '';
  const api = useApi();
  const engine = useSyncEngine();
  const write = useWrite();
  const { showToast } = useFeedback();
  const [runningName, runAction] = useExclusiveAction();
  // Without a draft, the field follows the saved address.
  const [draft, setDraft] = useState(null);
  const [fieldError, setFieldError] = useState();
  const [testResult, setTestResult] = useState();
  const address = cleanEmail(draft ?? savedAddress);
  const hasChanges = address !== savedAddress;
  const needsSave = hasChanges || !savedAddress;
  useDiscardPrompt(hasChanges);

  /** Resolves to whether the address is valid and stored. */
  async function storeAddress() {
    const message = checkEmail(address, 'Enter your CRM’s lead email address.');
    setFieldError(message);
    if (message) return false;
    Keyboard.dismiss();
    if (hasChanges && !(await write({ type: 'patchAccount', recordId: engine.agentId, body: { crmEmail: address } }))) {
      return false;
    }
    setDraft(null);
    return true;
  }

  /** The server sends the test to the address that it holds, so the address has to upload first. */
  async function uploadAddress() {
    await engine.syncNow();
    const unsentPatch = engine.getStatus().mutations.find(({ body }) => body?.crmEmail === address);
    if (unsentPatch) {
      throw Object.assign(new Error('crmEmail has not uploaded'), { code: unsentPatch.error?.code ?? 'unreachable' });
    }
  }

  const saveAddress = () =>
    runAction('save', async () => {
      if (await storeAddress()) showToast('Address saved');
    });

  const sendTestLead = () =>
    runAction('test', async () => {
      setTestResult(undefined);
      if (!(await storeAddress())) return;
      try {
        await uploadAddress();
        await api.request('POST', '/account/crm-test');
        setTestResult({ tone: 'success', message: `Test lead sent to ${address}. Look for it in your CRM.` });
      } catch (error) {
        setTestResult({ tone: 'danger', message: `The test lead wasn’t sent. ${describeError(error)}` });
      }
    });

  function changeDraft(text) {
    setDraft(text);
    setFieldError(undefined);
    setTestResult(undefined);
  }

  return (
    <Card style={common.stack}>
      <TextField
        label="CRM lead email address"
        placeholder="you@leads.yourcrm.com"
        value={draft ?? savedAddress}
        error={fieldError}
        onChangeText={changeDraft}
        onSubmitEditing={saveAddress}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {needsSave && <Button label="Save address" isBusy={runningName === 'save'} onPress={saveAddress} />}
      <Button
        variant={needsSave ? 'tinted' : 'solid'}
        icon="paper-plane-outline"
        label="Send a test lead"
        isBusy={runningName === 'test'}
        onPress={sendTestLead}
      />
      {testResult && savedAddress ? <Banner {...testResult} /> : null}
    </Card>
  );
}

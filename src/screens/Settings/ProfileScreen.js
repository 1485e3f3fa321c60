import { useState } from 'react';

import ProfilePhotoCard from './ProfilePhotoCard';
import PhoneField from '../../components/PhoneField';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import TextField from '../../components/ui/TextField';
import { useAgent } from '../../hooks/useAgent';
import useDiscardPrompt from '../../hooks/useDiscardPrompt';
import useExclusiveAction from '../../hooks/useExclusiveAction';
import useFeedback from '../../hooks/useFeedback';
import { useSyncEngine } from '../../hooks/useRuntime';
import useWrite from '../../hooks/useWrite';
import { createProfileInput, validateProfile } from '../../lib/profile';
import common from '../../styles/common';

export default function ProfileScreen({ navigation }) {
  const agent = useAgent();
  const { agentId } = useSyncEngine();
  const write = useWrite();
  const { showToast } = useFeedback();
  const [runningName, runAction] = useExclusiveAction();
  const [initialInput] = useState(() => createProfileInput(agent));
  const [input, setInput] = useState(initialInput);
  const [shownErrors, setShownErrors] = useState({});
  const [textInputs] = useState(() => new Map());
  const { changes, errors } = validateProfile(input, initialInput);
  const hasChanges = Object.keys(changes).length > 0;
  const allowLeave = useDiscardPrompt(hasChanges);

  const saveProfile = () =>
    runAction('save', async () => {
      setShownErrors(errors);
      const [firstInvalidName] = Object.keys(errors);
      if (firstInvalidName) return textInputs.get(firstInvalidName).focus();
      if (hasChanges && !(await write({ type: 'patchAccount', recordId: agentId, body: changes }))) return;
      showToast('Profile saved');
      allowLeave();
      navigation.goBack();
    });

  function getFieldProps(name, nextName, changeProp = 'onChangeText') {
    return {
      ref: (textInput) => void textInputs.set(name, textInput),
      value: input[name],
      error: shownErrors[name],
      [changeProp]: (value) => {
        setInput((current) => ({ ...current, [name]: value }));
        setShownErrors((current) => ({ ...current, [name]: undefined }));
      },
      autoCorrect: false,
      returnKeyType: nextName ? 'next' : 'done',
      submitBehavior: 'submit',
      onSubmitEditing: () => (nextName ? textInputs.get(nextName).focus() : saveProfile()),
    };
  }

  return (
    <Screen>
      <Header title="Profile" subtitle="On your forms, signs and emails" />
      <ScreenScrollView>
        <ProfilePhotoCard />
        <Card style={common.stack}>
          <TextField label="Name" autoCapitalize="words" autoComplete="name" {...getFieldProps('name', 'brokerage')} />
          <TextField label="Brokerage" autoCapitalize="words" {...getFieldProps('brokerage', 'licenseNumber')} />
          <TextField
            label="License number"
            autoCapitalize="characters"
            {...getFieldProps('licenseNumber', 'phoneE164')}
          />
          <PhoneField label="Phone" autoComplete="tel" {...getFieldProps('phoneE164', 'replyToEmail', 'onChange')} />
          <TextField
            label="Reply-to email"
            hint="Replies to your follow-ups go here."
            placeholder={agent.email}
            keyboardType="email-address"
            autoCapitalize="none"
            autoComplete="email"
            {...getFieldProps('replyToEmail', 'officeAddress')}
          />
          <TextField
            label="Office address"
            hint="The postal address at the foot of your emails."
            autoCapitalize="words"
            autoComplete="street-address"
            {...getFieldProps('officeAddress')}
          />
        </Card>
        <Button label="Save profile" isBusy={runningName === 'save'} onPress={saveProfile} />
      </ScreenScrollView>
    </Screen>
  );
}

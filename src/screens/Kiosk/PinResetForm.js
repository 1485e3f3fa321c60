import { useState } from 'react';
import { useSelector } from 'react-redux';

import usePinReset from './usePinReset';
import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import FieldError from '../../components/ui/FieldError';
import IconTile from '../../components/ui/IconTile';
import TextField from '../../components/ui/TextField';
import { PRIVATE_INPUT_PROPS } from '../../constants/privateInput';
import { useAgent } from '../../hooks/useAgent';
import common from '../../styles/common';

const MAX_CODE_LENGTH = 20;
const METHODS = {
  password: {
    message: 'Enter your Doorbook password to save the new PIN.',
    requiredMessage: 'Please enter your password.',
    inputProps: { label: 'Password', secureTextEntry: true },
  },
  code: {
    message: 'A 6-digit code goes to your account’s email.',
    requiredMessage: 'Please enter the code from the email.',
    inputProps: { label: 'Code', keyboardType: 'number-pad', maxLength: MAX_CODE_LENGTH },
  },
};

/**
 * Saves `pinHash` once the agent gives the password or an emailed code. It offers no Google or Apple prompt, which a
 * visitor could tap through. An expired session cannot request a code, so it offers a link that sets a password.
 */
export default function PinResetForm({ pinHash, onReset }) {
  const isSessionExpired = useSelector((state) => state.session.isExpired);
  const hasPassword = useAgent().loginMethods.includes('password');
  const { busyRequest, error, setError, submitCredential, sendCode, sendPasswordLink } = usePinReset(pinHash);
  const [sentEmail, setSentEmail] = useState(null);
  const [text, setText] = useState('');
  const method = isSessionExpired || (hasPassword && sentEmail !== 'code') ? 'password' : 'code';
  const { message, requiredMessage, inputProps } = METHODS[method];
  const hasInput = method === 'password' || sentEmail === 'code';

  function submitForm() {
    if (text.trim() === '') setError(requiredMessage);
    else submitCredential({ [method]: text }, onReset);
  }

  function requestEmail() {
    const sendEmail = isSessionExpired ? sendPasswordLink : sendCode;
    sendEmail(() => {
      setSentEmail(isSessionExpired ? 'passwordLink' : 'code');
      setText('');
    });
  }

  const codeLabel = sentEmail === 'code' ? 'Send a new code' : 'Email me a code';

  return (
    <Card style={common.stack}>
      <IconTile icon="key-outline" size={48} />
      <AppText variant="header" role="heading">
        Confirm it’s you
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
      {sentEmail === 'passwordLink' && (
        <Banner tone="success" message="Link sent. Open it on another device, set a password, then enter it here." />
      )}
      {sentEmail === 'code' && method === 'code' && <Banner tone="success" message="Code sent. Check your email." />}
      {hasInput ? (
        <>
          <TextField
            key={method}
            {...PRIVATE_INPUT_PROPS}
            {...inputProps}
            value={text}
            onChangeText={setText}
            error={error}
            autoCapitalize="none"
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
          <Button label="Save new PIN" isBusy={busyRequest === 'reset'} onPress={submitForm} />
        </>
      ) : (
        <FieldError message={error} />
      )}
      <Button
        variant={hasInput ? 'text' : 'solid'}
        label={isSessionExpired ? 'Email me a link to set a password' : codeLabel}
        isBusy={busyRequest === 'email'}
        onPress={requestEmail}
      />
    </Card>
  );
}

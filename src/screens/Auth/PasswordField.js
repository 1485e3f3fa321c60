import { useState } from 'react';

import IconButton from '../../components/ui/IconButton';
import TextField from '../../components/ui/TextField';

export default function PasswordField(props) {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      label="Password"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide password' : 'Show password'}
          variant="bare"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

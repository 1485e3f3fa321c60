import { StyleSheet, View } from 'react-native';

import PasswordField from './PasswordField';
import PasswordMeter from './PasswordMeter';
import { SPACING } from '../../constants/theme';
import { loadPasswordEstimator } from '../../lib/password';

/** A password field with its meter. `rating` is the result of ratePassword; the return key needs an acceptable one. */
export default function NewPasswordField({ rating, onSubmitEditing, ...props }) {
  return (
    <View style={styles.field}>
      <PasswordField
        autoComplete="new-password"
        passwordRules="minlength: 16; maxlength: 72;"
        onFocus={loadPasswordEstimator}
        onSubmitEditing={() => rating.isAcceptable && onSubmitEditing()}
        {...props}
      />
      {!props.error && <PasswordMeter rating={rating} isEmpty={props.value === ''} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});

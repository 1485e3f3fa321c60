import TextField from '../../components/ui/TextField';

/** The account's address, which password managers store as the user name. */
export default function EmailField(props) {
  return (
    <TextField
      label="Email"
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      {...props}
    />
  );
}

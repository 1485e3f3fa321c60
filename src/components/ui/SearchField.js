import { StyleSheet } from 'react-native';

import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';
import { SPACING } from '../../constants/theme';
import { useThemedStyles } from '../../styles/useTheme';

export default function SearchField({ placeholder, value, onChangeText, ...props }) {
  const styles = useThemedStyles(createStyles);

  return (
    <TextField
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
      boxStyle={styles.box}
      inputStyle={styles.input}
      leading={<Icon name="search" color="textSecondary" style={styles.icon} />}
      trailing={
        value ? (
          <IconButton icon="close-circle" label="Clear search" variant="bare" onPress={() => onChangeText('')} />
        ) : null
      }
      {...props}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    box: { minHeight: 46, backgroundColor: colors.surface },
    input: { minHeight: 44, paddingLeft: SPACING.sm, paddingRight: 0 },
    icon: { marginLeft: 14 },
  });

import { StyleSheet } from 'react-native';

import AppText from '../../components/ui/AppText';
import { splitPlaceholders } from '../../lib/placeholders';
import { useThemedStyles } from '../../styles/useTheme';

/** Shows each placeholder as a highlighted label. Nest it in an AppText of the same `variant`. */
export default function PlaceholderText({ text, variant }) {
  const styles = useThemedStyles(createStyles);

  return splitPlaceholders(text).map((segment, index) =>
    segment.label ? (
      <AppText key={index} variant={variant} color="accent" style={styles.placeholder}>
        {` ${segment.label} `.replaceAll(' ', '\u00a0')}
      </AppText>
    ) : (
      segment.text
    ),
  );
}

const createStyles = ({ colors }) => StyleSheet.create({ placeholder: { backgroundColor: colors.tint } });

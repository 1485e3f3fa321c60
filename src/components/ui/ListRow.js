import { Pressable, StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import { SPACING } from '../../constants/theme';
import common from '../../styles/common';

/** A row of a RowGroup or a sheet. With `onPress` it is a button, and `trailing` defaults to a chevron. */
export default function ListRow({ icon, tone, leading, label, description, value, trailing, onPress, ...props }) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={common.grow}>
        <AppText variant="strong" color={tone === 'danger' ? 'danger' : 'text'} numberOfLines={2}>
          {label}
        </AppText>
        {description ? (
          <AppText variant="secondary" numberOfLines={3}>
            {description}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="secondary" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} color="textSecondary" /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={[label, description, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && common.dimmed]}
      {...props}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  value: { maxWidth: '45%', textAlign: 'right' },
});

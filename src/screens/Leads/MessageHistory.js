import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText';
import Divider from '../../components/ui/Divider';
import IconTile from '../../components/ui/IconTile';
import { SPACING } from '../../constants/theme';
import { listMessageEvents } from '../../lib/emailHistory';
import common from '../../styles/common';

/** What happened to one email message, a line for each event. */
export default function MessageHistory({ message, timeZone, now, hasDivider, isRecipientShown }) {
  return (
    <>
      {hasDivider && <Divider />}
      {isRecipientShown && <AppText variant="label">To {message.recipient}</AppText>}
      {listMessageEvents(message, timeZone, now).map(({ icon, tone, label, value, description }) => (
        <View key={label} accessible style={common.row}>
          <IconTile icon={icon} tone={tone} size={32} />
          <View style={styles.text}>
            <AppText variant="strong">{label}</AppText>
            <AppText variant="secondary">{value ?? description}</AppText>
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

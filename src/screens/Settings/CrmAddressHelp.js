import { StyleSheet, View } from 'react-native';

import AppText from '../../components/ui/AppText';
import RowGroup from '../../components/ui/RowGroup';
import SectionLabel from '../../components/ui/SectionLabel';
import { SPACING } from '../../constants/theme';

const CRM_HINTS = [
  { name: 'Follow Up Boss', hint: 'Look for “lead email address” in your settings. It ends in @followupboss.me.' },
  { name: 'Top Producer', hint: 'Look for the lead email address in your lead provider settings.' },
  { name: 'Wise Agent', hint: 'Look for the lead capture address in your lead settings.' },
  { name: 'BoomTown and others', hint: 'Search your CRM’s help for “lead parsing email”, or ask its support.' },
];

export default function CrmAddressHelp() {
  return (
    <>
      <SectionLabel label="Where to find the address" />
      <RowGroup>
        {CRM_HINTS.map(({ name, hint }) => (
          <View key={name} accessible style={styles.row}>
            <AppText variant="strong">{name}</AppText>
            <AppText variant="secondary">{hint}</AppText>
          </View>
        ))}
      </RowGroup>
      <AppText variant="secondary">
        Doorbook hasn’t been tested with these CRMs, and their menus change. Send a test lead to check yours.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
});

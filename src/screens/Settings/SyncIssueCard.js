import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import StatusCard from './StatusCard';
import useIssueActions from './useIssueActions';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import common from '../../styles/common';

/** `issue` is from classifyMutations. `onMove(visitorIds)` opens the choice of another open house. */
export default function SyncIssueCard({ issue, onMove }) {
  const navigation = useNavigation();
  const { retryIssue, exportVisitors, discardIssue } = useIssueActions(issue);
  const { title, subject, reason, visitorIds, canMove, editRoute, paywallReason } = issue;

  const actions = [
    canMove
      ? { label: 'Move', variant: 'tinted', onPress: () => onMove(visitorIds) }
      : { label: 'Retry', variant: 'tinted', onPress: retryIssue },
    canMove && { label: 'Export', variant: 'plain', onPress: exportVisitors },
    editRoute && { label: 'Edit', variant: 'plain', onPress: () => navigation.navigate(...editRoute) },
    { label: 'Discard', variant: 'danger', onPress: discardIssue },
  ];

  return (
    <StatusCard icon={visitorIds ? 'people-outline' : 'alert'} tone="warning" title={title} message={subject}>
      <AppText>{reason}</AppText>
      {paywallReason ? (
        <Button label="Get Premium" onPress={() => navigation.navigate('Paywall', { reason: paywallReason })} />
      ) : null}
      <View style={common.wrap}>
        {actions.filter(Boolean).map((action) => (
          <Button key={action.label} style={styles.action} {...action} />
        ))}
      </View>
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});

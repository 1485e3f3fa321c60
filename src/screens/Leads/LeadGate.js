import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import MissingRecordScreen from '../../components/MissingRecordScreen';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView';
import Skeleton from '../../components/ui/Skeleton';
import { FREE_VISITOR_LIMIT } from '../../constants/limits';
import { useCollection } from '../../hooks/useRecords';
import common from '../../styles/common';

/** Renders `children(visitor)`, or the screen for a visitor that is loading, deleted or locked. */
export default function LeadGate({ visitorId, isLoading = false, children }) {
  const navigation = useNavigation();
  const visitors = useCollection('visitors');

  if (!visitors || isLoading) {
    return (
      <Screen>
        <Header title="Lead" />
        <View style={common.column}>
          <Skeleton cardCount={3} />
        </View>
      </Screen>
    );
  }
  const visitor = visitors.get(visitorId);
  if (!visitor) return <MissingRecordScreen noun="lead" />;
  if (!visitor.isLocked) return children(visitor);
  return (
    <Screen>
      <Header title={visitor.firstName} />
      <ScreenScrollView>
        <EmptyState
          icon="lock-closed-outline"
          title="Saved, and locked"
          message={`The free plan shows ${FREE_VISITOR_LIMIT} visitors for each open house. Premium unlocks the rest.`}
        >
          <Button
            label="Unlock with Premium"
            onPress={() => navigation.navigate('Paywall', { reason: 'lockedVisitors' })}
          />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

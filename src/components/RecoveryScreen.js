import Button from './ui/Button';
import EmptyState from './ui/EmptyState';
import Screen from './ui/Screen';

export default function RecoveryScreen({ onRetry, children }) {
  return (
    <Screen>
      <EmptyState
        icon="refresh"
        tone="warning"
        title="Something went wrong"
        message="Every sign-in so far is saved. Try again to pick up where you were."
      >
        <Button label="Try again" onPress={onRetry} />
        {children}
      </EmptyState>
    </Screen>
  );
}

import Button from '../../components/ui/Button';

/** `purchases` is the result of usePurchases. */
export default function RestoreButton({ purchases }) {
  return (
    <Button
      variant="text"
      label="Restore purchases"
      isBusy={purchases.runningName === 'restore'}
      disabled={!purchases.canRestore}
      onPress={purchases.restorePurchases}
    />
  );
}

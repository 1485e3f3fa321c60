import EmptyState from './ui/EmptyState';
import Header from './ui/Header';
import Screen from './ui/Screen';

/** Replaces a screen whose record was deleted while it was open. `noun` is, for example, "listing". */
export default function MissingRecordScreen({ noun }) {
  return (
    <Screen>
      <Header title="Deleted" />
      <EmptyState icon="trash-outline" title={`This ${noun} was deleted`} message="It is no longer in your account." />
    </Screen>
  );
}

import ReauthenticationForm from './ReauthenticationForm';
import Sheet from '../../components/ui/Sheet';
import { useAgent } from '../../hooks/useAgent';

/** Takes the `sheetProps` of useReauthentication. The form unmounts with the sheet, so no password is kept. */
export default function ReauthenticationSheet({ onConfirm, ...sheetProps }) {
  const { email } = useAgent();

  return (
    <Sheet title="Confirm it’s you" subtitle={email} {...sheetProps}>
      <ReauthenticationForm onConfirm={onConfirm} />
    </Sheet>
  );
}

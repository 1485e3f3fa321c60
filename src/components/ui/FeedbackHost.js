import { createContext, useContext, useEffect, useId } from 'react';

import Dialog from './Dialog';
import Toast from './Toast';

export const FeedbackStateContext = createContext(null);

/** Draws the toast and the dialog. A Modal covers the root's host, so each sheet has its own; the newest draws. */
export default function FeedbackHost({ isRoot = false }) {
  const { toast, dialog, topHostId, setHostIds } = useContext(FeedbackStateContext);
  const hostId = useId();

  useEffect(() => {
    if (isRoot) return undefined;
    setHostIds((hostIds) => [...hostIds, hostId]);
    return () => setHostIds((hostIds) => hostIds.filter((id) => id !== hostId));
  }, [hostId, isRoot, setHostIds]);

  if (topHostId !== (isRoot ? undefined : hostId)) return null;
  return (
    <>
      {dialog && <Dialog {...dialog} />}
      {toast && <Toast {...toast} />}
    </>
  );
}

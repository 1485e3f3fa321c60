import { useState } from 'react';

import useDiscardPrompt from '../../hooks/useDiscardPrompt';
import useExclusiveAction from '../../hooks/useExclusiveAction';
import useFeedback from '../../hooks/useFeedback';
import { useRecord } from '../../hooks/useRecords';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import useWrite from '../../hooks/useWrite';
import { buildReport, checkComment, getReportError, getReportState, listChartableQuestions } from '../../lib/report';

const REVOCATION_DIALOG = {
  title: 'Revoke this link?',
  message: 'Anyone who has it will no longer see the report. You can create a new link later.',
  icon: 'unlink-outline',
  confirmLabel: 'Revoke',
  isDestructive: true,
};

/** Holds the unsaved edits of an open house's report, and the state of its link. */
export default function useSellerReport(openHouse) {
  const write = useWrite();
  const { confirm, showToast } = useFeedback();
  const questions = listChartableQuestions(useRecord('questionSets', openHouse.questionSetId));
  const state = useSyncStatus(({ mutations }) => getReportState(openHouse, mutations));
  const uploadError = useSyncStatus(({ mutations }) => getReportError(openHouse, mutations));
  const [edits, setEdits] = useState({});
  const [, runAction] = useExclusiveAction();

  const storedValues = { comment: openHouse.reportComment ?? '', questionIds: openHouse.reportQuestionIds };
  const values = { ...storedValues, ...edits };
  const report = buildReport(values, questions);
  const commentError = checkComment(report.comment);
  const hasChanges = JSON.stringify(report) !== JSON.stringify(buildReport(storedValues, questions));
  useDiscardPrompt(hasChanges);

  async function saveReport() {
    if (commentError) {
      showToast('Your comment is too long to save.', 'danger');
    } else if (await write({ type: 'putReport', recordId: openHouse.id, body: report })) {
      // An edit made during the write stays.
      setEdits((current) => (current === edits ? {} : current));
      if (openHouse.reportToken) showToast('Report saved');
    }
  }

  async function revokeLink() {
    if (await confirm(REVOCATION_DIALOG)) await write({ type: 'deleteReport', recordId: openHouse.id });
  }

  return {
    state,
    uploadError,
    questions,
    values,
    commentError,
    hasChanges,
    changeValues: (changes) => setEdits((current) => ({ ...current, ...changes })),
    saveReport: () => runAction('save', saveReport),
    revokeLink: () => runAction('revoke', revokeLink),
  };
}

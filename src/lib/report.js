import { checkText, cleanMultiline } from './text';
import { MAX_LONG_TEXT_LENGTH } from '../constants/limits';

/** A text answer could identify a visitor, so it is never charted. */
export function listChartableQuestions(questionSet) {
  return (questionSet?.questions ?? []).filter(({ type }) => type !== 'text');
}

/** Returns the body of a putReport mutation. Its `questionIds` follow the order of `questions`. */
export function buildReport({ comment, questionIds }, questions) {
  return {
    comment: cleanMultiline(comment ?? ''),
    questionIds: questions.map(({ id }) => id).filter((id) => questionIds.includes(id)),
  };
}

export const checkComment = (comment) => checkText(comment, { maxLength: MAX_LONG_TEXT_LENGTH });

/**
 * Returns the state of the report's link from the open house and the outbox's `mutations`:
 * 'none', 'creating', 'active', 'updating' or 'revoking'.
 */
export function getReportState(openHouse, mutations) {
  const latestType = listReportMutations(openHouse, mutations)
    .filter(({ state }) => state === 'pending')
    .at(-1)?.type;
  if (latestType === 'deleteReport') return 'revoking';
  if (latestType === 'putReport') return openHouse.reportToken ? 'updating' : 'creating';
  return openHouse.reportToken ? 'active' : 'none';
}

/** Returns the error of the latest report mutation, when the server refused it. */
export function getReportError(openHouse, mutations) {
  const mutation = listReportMutations(openHouse, mutations).at(-1);
  return mutation?.state === 'failed' ? mutation.error : undefined;
}

function listReportMutations(openHouse, mutations) {
  return mutations.filter(
    ({ type, recordId }) => recordId === openHouse.id && (type === 'putReport' || type === 'deleteReport'),
  );
}

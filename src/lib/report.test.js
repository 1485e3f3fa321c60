import { buildReport, getReportError, getReportState } from './report';

const buildMutation = (type, fields) => ({ type, recordId: 'house', state: 'pending', ...fields });

test.each([
  ['none', undefined, []],
  ['none', undefined, [buildMutation('putReport', { recordId: 'other' })]],
  ['none', undefined, [buildMutation('putReport', { state: 'failed' })]],
  ['creating', undefined, [buildMutation('deleteReport'), buildMutation('putReport')]],
  ['revoking', undefined, [buildMutation('putReport'), buildMutation('deleteReport')]],
  ['active', 'token', [buildMutation('patchOpenHouse')]],
  ['updating', 'token', [buildMutation('putReport')]],
])('derives the state %s (case %#)', (expectedState, reportToken, mutations) => {
  expect(getReportState({ id: 'house', reportToken }, mutations)).toBe(expectedState);
});

test('reports a refusal only until the next attempt', () => {
  const refusal = buildMutation('putReport', { state: 'failed', error: { code: 'not_found' } });

  expect(getReportError({ id: 'house' }, [refusal])).toEqual({ code: 'not_found' });
  expect(getReportError({ id: 'house' }, [refusal, buildMutation('putReport')])).toBeUndefined();
});

test('drops the ids of removed questions', () => {
  const report = buildReport({ comment: ' Busy ', questionIds: ['b', 'removed', 'a'] }, [{ id: 'a' }, { id: 'b' }]);

  expect(report).toEqual({ comment: 'Busy', questionIds: ['a', 'b'] });
});

import { hasAnswers, selectMissingQuestions, validateQuestion, validateQuestionSet } from './questionSet';
import { buildQuestion } from '../../test/records';

const buildChoice = (options) => buildQuestion({ type: 'single', label: 'When?', options });

describe('validateQuestion', () => {
  test('cleans the label and the options', () => {
    const { values } = validateQuestion({ ...buildChoice([' Now ', 'Later\u200b']), label: ' When?\n' }, []);
    expect(values).toMatchObject({ label: 'When?', options: ['Now', 'Later'] });
  });

  test('drops an empty option when two others are filled', () => {
    expect(validateQuestion(buildChoice(['Now', ' ', 'Later']), []).values.options).toEqual(['Now', 'Later']);
  });

  test('drops the options and the semantic type of a text question', () => {
    const question = buildQuestion({ type: 'text', options: ['', ''], semanticType: 'has_buyer_agent' });
    expect(validateQuestion(question, []).values).toEqual({ ...question, options: [], semanticType: undefined });
  });

  test.each([
    [['Now', ' '], 'This option is empty.'],
    [['Just looking', ' just  LOOKING'], 'This is the same as option 1.'],
    [['Caf\u00e9', 'Cafe\u0301'], 'This is the same as option 1.'],
    [['Now', 'a'.repeat(301)], 'Use at most 300 characters.'],
  ])('reports the second option (case %#)', (options, expectedMessage) => {
    expect(validateQuestion(buildChoice(options), []).errors.options).toEqual([undefined, expectedMessage]);
  });

  test.each([
    [' ', 'Write your question.'],
    ['are you working with an agent', 'This set already asks that question.'],
  ])('rejects the label %p', (label, expectedMessage) => {
    expect(validateQuestion(buildQuestion({ label }), [buildQuestion()]).errors.label).toBe(expectedMessage);
  });
});

test('requires a name and a question in a set', () => {
  expect(validateQuestionSet({ name: ' ', questions: [] }).errors).toEqual({
    name: 'Give this set a name.',
    questions: 'Add at least one question.',
  });
});

describe('selectMissingQuestions', () => {
  const agentQuestion = buildQuestion({ semanticType: 'has_buyer_agent' });
  const saleQuestion = buildQuestion({ label: 'Do you have a home to sell?' });
  const suggestions = [agentQuestion, saleQuestion];

  test('skips a label that differs only in case and punctuation', () => {
    const questions = [buildQuestion({ label: 'do you have a home to sell' })];
    expect(selectMissingQuestions(questions, suggestions)).toEqual([agentQuestion]);
  });

  test('skips a reworded buyer agent question', () => {
    const questions = [buildQuestion({ label: 'Got a Realtor?', semanticType: 'has_buyer_agent' })];
    expect(selectMissingQuestions(questions, suggestions)).toEqual([saleQuestion]);
  });

  test('stops at the limit of a set', () => {
    const questions = Array.from({ length: 29 }, (_, index) => buildQuestion({ label: `Question ${index}` }));
    expect(selectMissingQuestions(questions, suggestions)).toEqual([agentQuestion]);
  });
});

test('counts "No" as an answer, and tolerates a locked visitor', () => {
  const visitors = new Map(Object.entries({ locked: { isLocked: true }, maya: { answers: { first: false } } }));
  expect(['first', 'second'].map((questionId) => hasAnswers(questionId, visitors))).toEqual([true, false]);
});

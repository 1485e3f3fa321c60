import { validateTemplate } from './emailTemplate';
import { isBuyerAgentQuestion, validateQuestion } from './questionSet';
import { buildSuggestedQuestionSet, buildSuggestedTemplate } from './suggestions';

test('suggests valid questions, one of them about a buyer agent', () => {
  const { questions } = buildSuggestedQuestionSet();

  expect(questions.map((question) => validateQuestion(question, []).values)).toEqual(questions);
  expect(questions.filter(isBuyerAgentQuestion)).toHaveLength(1);
});

test('never shares a question id between two suggested sets', () => {
  const questions = [...buildSuggestedQuestionSet().questions, ...buildSuggestedQuestionSet().questions];

  expect(new Set(questions.map(({ id }) => id)).size).toBe(8);
});

test('suggests a valid template', () => {
  expect(validateTemplate(buildSuggestedTemplate())).toEqual({ values: buildSuggestedTemplate() });
});

/** Returns a Map, by id, of every question that an answer can refer to. Active questions come first. */
export function indexQuestions(questionSets, archivedQuestions) {
  const questions = new Map();
  questionSets.forEach((set) => set.questions.forEach((question) => questions.set(question.id, question)));
  archivedQuestions.forEach((question, id) => questions.has(id) || questions.set(id, question));
  return questions;
}

export function formatAnswer(answer) {
  if (typeof answer === 'boolean') return answer ? 'Yes' : 'No';
  return Array.isArray(answer) ? answer.join(', ') : answer;
}

/** Returns the visitor's answer to "Are you working with an agent?": true, false or undefined. */
export function getHasBuyerAgent(visitor, questions) {
  for (const questionId in visitor.answers) {
    if (questions.get(questionId)?.semanticType === 'has_buyer_agent') return visitor.answers[questionId];
  }
  return undefined;
}

/** Returns the visitor's answer to the first single-choice question, which the lead list shows. */
export function getFirstChoice(visitor, questions) {
  for (const question of questions) {
    if (question.type === 'single' && visitor.answers?.[question.id]) return visitor.answers[question.id];
  }
  return undefined;
}

export function getQuestionLabel(questionId, questions) {
  return questions.get(questionId)?.label ?? 'Deleted question';
}

/** Returns the visitor's answers as `{ id, label, text }`: those of `questionSet` in its order, then the rest. */
export function listAnswers(visitor, questions, questionSet) {
  const answers = visitor.answers ?? {};
  const questionIds = new Set([...(questionSet?.questions ?? []).map(({ id }) => id), ...Object.keys(answers)]);
  return [...questionIds]
    .filter((id) => answers[id] !== undefined)
    .map((id) => ({ id, label: getQuestionLabel(id, questions), text: formatAnswer(answers[id]) }));
}

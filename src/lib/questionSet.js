import { checkText, cleanLine, foldText, formatCount } from './text';
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_QUESTION_COUNT } from '../constants/limits';

export const MIN_OPTION_COUNT = 2;
export const BUYER_AGENT_TYPE = 'has_buyer_agent';

export const QUESTION_TYPES = {
  yes_no: { label: 'Yes or no', icon: 'toggle-outline' },
  single: { label: 'Single choice', icon: 'radio-button-on-outline', hasOptions: true },
  multi: { label: 'Multiple choice', icon: 'checkbox-outline', hasOptions: true },
  text: { label: 'Text', icon: 'text-outline' },
};

const getOptionKey = (option) => option.normalize().toLowerCase().replace(/\s+/g, ' ');
const getLabelKey = (label) => foldText(label).replace(/[\s?.!-]/g, '');
const isSameLabel = (first, second) => getLabelKey(first.label) === getLabelKey(second.label);

export const isBuyerAgentQuestion = (question) => question.semanticType === BUYER_AGENT_TYPE;

/** "Single choice · 4 options" */
export function describeQuestionType({ type, options }) {
  const { label, hasOptions } = QUESTION_TYPES[type];
  return hasOptions ? `${label} · ${formatCount(options.length, 'option')}` : label;
}

/** An empty option is an error only while too few others are filled. */
function checkOptions(options) {
  const keys = options.map(getOptionKey);
  const hasEnoughOptions = options.filter(Boolean).length >= MIN_OPTION_COUNT;
  return options.map((option, index) => {
    if (option === '') return hasEnoughOptions ? undefined : 'This option is empty.';
    const firstIndex = keys.indexOf(keys[index]);
    if (firstIndex < index) return `This is the same as option ${firstIndex + 1}.`;
    return checkText(option, { maxLength: MAX_LABEL_LENGTH });
  });
}

/**
 * Returns `{ values }`, the question without the fields that its type does not use, or `{ errors }`, which has a
 * `label` message and an `options` list of messages by index. `otherQuestions` is the rest of its set.
 */
export function validateQuestion({ semanticType, ...draft }, otherQuestions) {
  const label = cleanLine(draft.label);
  const options = QUESTION_TYPES[draft.type].hasOptions ? draft.options.map((option) => cleanLine(option)) : [];
  const isDuplicate = otherQuestions.some((question) => isSameLabel(question, { label }));
  const errors = {
    label:
      checkText(label, { maxLength: MAX_LABEL_LENGTH, requiredMessage: 'Write your question.' }) ??
      (isDuplicate ? 'This set already asks that question.' : undefined),
    options: checkOptions(options),
  };
  if (errors.label || errors.options.some(Boolean)) return { errors };
  const values = { ...draft, label, options: options.filter(Boolean) };
  return { values: draft.type === 'yes_no' && semanticType ? { ...values, semanticType } : values };
}

/** Returns `{ values }`, the body of a putQuestionSet mutation, or `{ errors }`, a message by field. */
export function validateQuestionSet(draft) {
  const name = cleanLine(draft.name);
  const errors = {
    name: checkText(name, { maxLength: MAX_NAME_LENGTH, requiredMessage: 'Give this set a name.' }),
    questions: draft.questions.length === 0 ? 'Add at least one question.' : undefined,
  };
  return errors.name || errors.questions ? { errors } : { values: { name, questions: draft.questions } };
}

/** Returns the `suggestions` that `questions` does not ask yet, as many as fit in a set. */
export function selectMissingQuestions(questions, suggestions) {
  const isAsked = (suggestion) =>
    questions.some(
      (question) =>
        isSameLabel(question, suggestion) || (isBuyerAgentQuestion(question) && isBuyerAgentQuestion(suggestion)),
    );
  return suggestions.filter((suggestion) => !isAsked(suggestion)).slice(0, MAX_QUESTION_COUNT - questions.length);
}

/** Replaces the question that has the id of `question`, or appends `question`. */
export function upsertQuestion(questions, question) {
  return questions.some(({ id }) => id === question.id)
    ? questions.map((candidate) => (candidate.id === question.id ? question : candidate))
    : [...questions, question];
}

/** `visitors` is a Map by id. */
export function hasAnswers(questionId, visitors) {
  return [...visitors.values()].some((visitor) => visitor.answers?.[questionId] !== undefined);
}

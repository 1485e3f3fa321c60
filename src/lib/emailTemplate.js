import { findUnknownPlaceholder, hasUnmatchedBrace } from './placeholders';
import { checkText, cleanLine, cleanMultiline } from './text';
import { MAX_LABEL_LENGTH, MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from '../constants/limits';

const UNMATCHED_BRACE_MESSAGE = 'A { or } is missing its other half. Placeholders look like {first_name}.';

export const getTemplateName = (template) => template.name || template.subject;

/** Returns a message for the user when `text` has a placeholder that would reach visitors unexpanded. */
export function checkPlaceholders(text) {
  const token = findUnknownPlaceholder(text);
  return token && `${token} can’t be filled in. Use {first_name}, {address} or {agent_name}.`;
}

function checkTemplateText(text, limits) {
  return (
    checkText(text, limits) ??
    checkPlaceholders(text) ??
    (hasUnmatchedBrace(text) ? UNMATCHED_BRACE_MESSAGE : undefined)
  );
}

/** Returns `{ values }`, the body of a putEmailTemplate mutation, or `{ errors }`, a message by field. */
export function validateTemplate(draft) {
  const name = cleanLine(draft.name);
  const subject = cleanLine(draft.subject);
  const body = cleanMultiline(draft.body);
  const errors = {
    name: checkText(name, { maxLength: MAX_NAME_LENGTH }),
    subject: checkTemplateText(subject, { maxLength: MAX_LABEL_LENGTH, requiredMessage: 'Write a subject.' }),
    body: checkTemplateText(body, { maxLength: MAX_LONG_TEXT_LENGTH, requiredMessage: 'Write your message.' }),
  };
  return Object.values(errors).some(Boolean) ? { errors } : { values: { ...(name && { name }), subject, body } };
}

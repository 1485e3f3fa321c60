import { splitPhone } from './phone';
import { validateAnswers, validateContact } from './signInForm';

const EDITABLE_FIELDS = ['firstName', 'lastName', 'email', 'phoneE164', 'consent'];

/** Returns the editor's values for `visitor`, or the empty ones for a new visitor at `openHouse`. */
export function buildVisitorForm(visitor, openHouse) {
  const phone = splitPhone(visitor?.phoneE164);
  return {
    openHouseId: openHouse?.id,
    firstName: visitor?.firstName ?? '',
    lastName: visitor?.lastName ?? '',
    email: visitor?.email ?? '',
    phone: phone.text ? phone : { ...phone, country: openHouse?.phoneCountry || phone.country },
    consent: visitor?.consent ?? false,
    answers: {},
  };
}

/** Returns `{ values, errors }`. The messages address the agent, not the visitor. */
export function validateVisitorForm(form, questions) {
  const contact = validateContact(form);
  const { answers, errors } = validateAnswers(questions, form.answers);
  const contactErrors = { ...contact.errors };
  if (contact.values.firstName === '') contactErrors.firstName = 'Enter their first name.';
  if (contact.values.lastName === '') contactErrors.lastName = 'Enter their last name.';
  return { values: { ...contact.values, answers, consent: form.consent }, errors: { ...contactErrors, ...errors } };
}

/** Returns only the fields that differ from `initialVisitor`, so that another device's edit of the rest stays. */
export function buildVisitorPatch(initialVisitor, values) {
  const changedFields = EDITABLE_FIELDS.filter((field) => (values[field] ?? null) !== (initialVisitor[field] ?? null));
  return Object.fromEntries(changedFields.map((field) => [field, values[field] ?? null]));
}

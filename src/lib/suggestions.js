import { generateId } from './ids';

const SUGGESTED_QUESTIONS = [
  { type: 'yes_no', label: 'Are you working with an agent?', required: true, semanticType: 'has_buyer_agent' },
  {
    type: 'single',
    label: 'When do you hope to buy?',
    options: ['0–3 months', '3–6 months', '6–12 months', 'Just looking'],
  },
  { type: 'yes_no', label: 'Are you pre-approved for a mortgage?' },
  { type: 'yes_no', label: 'Do you have a home to sell?' },
];

/** Returns the body of a putQuestionSet mutation. Each call generates new question ids. */
export function buildSuggestedQuestionSet() {
  return {
    name: 'Buyer questions',
    questions: SUGGESTED_QUESTIONS.map((question) => ({ id: generateId(), options: [], required: false, ...question })),
  };
}

/** Returns the body of a putEmailTemplate mutation. */
export function buildSuggestedTemplate() {
  return {
    name: 'Thank you',
    subject: 'Thanks for visiting {address}',
    body: [
      'Hi {first_name},',
      'Thank you for coming to see {address}. What did you think?',
      'If you’d like a second look, or a short list of similar homes, just reply and I’ll set it up.',
      'Best,\n{agent_name}',
    ].join('\n\n'),
  };
}

import { validateTemplate } from './emailTemplate';

const draft = { name: '', subject: 'Hello', body: 'Hi {first_name}' };

test('cleans the text and omits an empty name', () => {
  expect(validateTemplate({ name: ' ', subject: ' Hello\nthere ', body: 'One\r\nTwo\n' })).toEqual({
    values: { subject: 'Hello there', body: 'One\nTwo' },
  });
});

test.each([
  ['name', 'a'.repeat(101), 'at most 100'],
  ['subject', '  ', 'Write a subject'],
  ['subject', 'Hi {name}', '{name} can’t be filled in'],
  ['body', '', 'Write your message'],
  ['body', 'Hi {first_name', 'missing its other half'],
  ['body', 'Hi {{first_name}', 'missing its other half'],
  ['body', 'a'.repeat(10_001), 'at most 10,000'],
])('rejects an invalid %s (case %#)', (field, text, expectedMessage) => {
  expect(validateTemplate({ ...draft, [field]: text }).errors[field]).toContain(expectedMessage);
});

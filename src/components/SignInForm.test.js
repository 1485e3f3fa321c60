import { fireEvent, render, screen } from '@testing-library/react-native';

import SignInForm from './SignInForm';
import { buildQuestion } from '../../test/records';

const mockOnRender = jest.fn();

jest.mock('../hooks/useAgent', () => ({ useAgent: () => ({ name: 'Dana Whitfield' }) }));
jest.mock('./FormField', () => {
  const { Profiler } = require('react');
  const FormField = jest.requireActual('./FormField').default;
  return function ProfiledFormField(props) {
    return (
      <Profiler id={props.name} onRender={mockOnRender}>
        <FormField {...props} />
      </Profiler>
    );
  };
});

const QUESTIONS = [
  buildQuestion({ id: 'wishes', type: 'text', label: 'What are you looking for?' }),
  buildQuestion({ id: 'agent', required: true }),
];
const FIELD_LABELS = [
  ['firstName', 'First name'],
  ['lastName', 'Last name'],
  ['email', 'Email'],
  ['phone', 'Phone'],
  ['wishes', 'What are you looking for?'],
];

const renderForm = (props) => render(<SignInForm questions={QUESTIONS} onSubmit={jest.fn()} {...props} />);

test.each(FIELD_LABELS)('renders only the field %s on a keystroke in it', (name, label) => {
  renderForm();
  mockOnRender.mockClear();

  fireEvent.changeText(screen.getByLabelText(label), '5');

  expect(mockOnRender.mock.calls.map(([id]) => id)).toEqual([name]);
});

test.each(FIELD_LABELS)('turns off autofill and suggestions in the field %s', (_, label) => {
  renderForm();

  expect(screen.getByLabelText(label).props).toMatchObject({
    autoComplete: 'off',
    autoCorrect: false,
    importantForAutofill: 'no',
    textContentType: 'none',
  });
});

test('passes the view of the first invalid field to onInvalid', () => {
  const onInvalid = jest.fn();
  renderForm({ onInvalid });
  fireEvent.changeText(screen.getByLabelText('First name'), 'Maya');

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  const [[view]] = onInvalid.mock.calls;
  expect(view.props.children.props.label).toBe('Last name');
});

test('clears the missing-contact error when a phone number is typed', () => {
  renderForm();
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(screen.getByText('Please enter an email or a phone number.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Phone'), '5');

  expect(screen.queryByText('Please enter an email or a phone number.')).toBeNull();
});

test('replaces a mistyped email when its suggestion is pressed', async () => {
  renderForm();
  fireEvent.changeText(screen.getByLabelText('Email'), 'maya@gmial.com');

  fireEvent.press(await screen.findByRole('button', { name: 'Did you mean maya@gmail.com?' }));

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@gmail.com');
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildListing,
  buildOpenHouse,
  buildQuestion,
  buildQuestionSet,
  buildSyncPage,
  buildVisitor,
} from '../../../test/records';
import { findDialog, getCurrentRoute, navigateTo, renderApp } from '../../../test/renderApp';

const agentQuestion = buildQuestion({ required: true, semanticType: 'has_buyer_agent' });
const sourceQuestion = buildQuestion({ type: 'text', label: 'How did you hear about it?' });
const questionSet = buildQuestionSet([agentQuestion, sourceQuestion]);
const listing = buildListing();
const openHouse = buildOpenHouse(listing, { questionSetId: questionSet.id });
const records = {
  listings: [listing],
  questionSets: [questionSet],
  openHouses: [openHouse],
  visitors: [buildVisitor(openHouse, { answers: { [agentQuestion.id]: false } })],
};

const findButton = (name) => screen.findByRole('button', { name });
const pressButton = async (name) => void fireEvent.press(await findButton(name));
const fillField = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const renderEditor = (options) =>
  renderApp({ records, route: ['QuestionSetEditor', { questionSetId: questionSet.id }], ...options });

async function saveDraft({ listMutations }) {
  await pressButton('Save');
  await screen.findByText('Question set saved');
  return listMutations()[0];
}

test('creates the suggested set from the empty list', async () => {
  await renderApp({ route: ['QuestionSets'] });

  await pressButton('Use suggested questions');

  expect(await findButton('Buyer questions, 4 questions · Not used yet, On device')).toBeOnTheScreen();
});

test('stores a new set with a required choice question once after a double tap', async () => {
  const { listMutations } = await renderApp({ route: ['QuestionSetEditor'] });
  await fillField('Set name', ' Investors ');
  await pressButton('Add a question');
  await fillField('Question', 'Paying how?');
  fireEvent.press(screen.getByRole('radio', { name: 'Single choice' }));
  await fillField('Option 1', 'Cash');
  await fillField('Option 2', 'Loan');
  fireEvent(screen.getByLabelText('Required'), 'valueChange', true);
  await pressButton('Add to set');

  const saveButton = await findButton('Save');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Question set saved');
  const expectedQuestion = { type: 'single', label: 'Paying how?', options: ['Cash', 'Loan'], required: true };
  expect(listMutations()).toMatchObject([{ body: { name: 'Investors', questions: [expectedQuestion] } }]);
});

test('reports a duplicate option', async () => {
  await renderEditor();
  await pressButton('Add a question');
  await fillField('Question', 'What matters?');
  fireEvent.press(screen.getByRole('radio', { name: 'Multiple choice' }));
  await fillField('Option 1', 'Yard');
  await fillField('Option 2', 'yard ');

  await pressButton('Add to set');

  expect(screen.getByText('This is the same as option 1.')).toBeOnTheScreen();
});

test('reports an empty option of a choice that has only one other', async () => {
  await renderEditor();
  await pressButton('Add a question');
  await fillField('Question', 'What matters?');
  fireEvent.press(screen.getByRole('radio', { name: 'Multiple choice' }));
  await fillField('Option 1', 'Yard');

  await pressButton('Add to set');

  expect(screen.getByText('This option is empty.')).toBeOnTheScreen();
});

test('asks before discarding a typed question', async () => {
  await renderEditor();
  await pressButton('Add a question');
  await fillField('Question', 'Any pets?');

  fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
  // The sheet's dialog is inside the view that the app hides from Android's screen reader meanwhile.
  fireEvent.press(await screen.findByText('Keep editing', { includeHiddenElements: true }));

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('Any pets?');
});

test('adds only the suggested questions that the set lacks', async () => {
  const context = await renderEditor();

  await pressButton(/^Suggested questions/);
  await pressButton(/^Suggested questions/);

  expect((await saveDraft(context)).body.questions.map(({ label }) => label)).toEqual([
    agentQuestion.label,
    sourceQuestion.label,
    'When do you hope to buy?',
    'Are you pre-approved for a mortgage?',
    'Do you have a home to sell?',
  ]);
});

test('reorders through the accessibility action of the handle', async () => {
  const context = await renderEditor();

  const handle = await findButton(`Reorder ${agentQuestion.label}`);
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });

  expect((await saveDraft(context)).body.questions).toEqual([sourceQuestion, agentQuestion]);
});

test.each([
  ['Move up', [sourceQuestion, agentQuestion]],
  ['Remove', [agentQuestion]],
])('applies the menu action %s', async (action, expectedQuestions) => {
  const context = await renderEditor();

  await pressButton(`More for ${sourceQuestion.label}`);
  await pressButton(new RegExp(`^${action}`));
  await waitFor(() => expect(screen.queryByText('Answers already given are kept')).toBeNull());

  expect((await saveDraft(context)).body.questions).toEqual(expectedQuestions);
});

test('locks the type of a question that has answers, and says why', async () => {
  await renderEditor();

  await pressButton(/^Edit Are you working/);

  expect(await screen.findByText(/Visitors have answered this question/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Text' })).toBeDisabled();
});

test('changes the type of a question without answers', async () => {
  const context = await renderEditor();
  await pressButton(/^Edit How did you hear/);

  fireEvent.press(await screen.findByRole('radio', { name: 'Yes or no', disabled: false }));
  await pressButton('Done');

  expect((await saveDraft(context)).body.questions[1]).toEqual({ ...sourceQuestion, type: 'yes_no' });
});

test('stores nothing from the preview', async () => {
  const { listMutations } = await renderEditor();
  await pressButton(/^Preview the form/);
  await fillField('First name', 'Maya');
  await fillField('Last name', 'Okafor');
  await fillField('Email', 'maya@example.com');
  fireEvent.press(screen.getByRole('radio', { name: 'No' }));

  await pressButton('Sign in');

  expect(await screen.findByText(/Nothing was saved/)).toBeOnTheScreen();
  expect(listMutations()).toEqual([]);
});

test('names the affected open houses before deleting', async () => {
  const { listMutations } = await renderEditor();

  await pressButton('Delete question set');
  const dialog = await findDialog();
  expect(dialog.getByText(/48 Ridgeline Terrace, Jan 10.*already gave are kept/s)).toBeOnTheScreen();
  fireEvent.press(dialog.getByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(getCurrentRoute().name).not.toBe('QuestionSetEditor'));
  expect(listMutations()).toMatchObject([{ type: 'deleteQuestionSet', recordId: questionSet.id }]);
});

test('saves the draft of a set deleted on another device under a new id', async () => {
  const context = await renderEditor();
  const tombstones = [{ collection: 'questionSets', id: questionSet.id }];
  context.server.handle('GET /sync', { body: buildSyncPage(context.agent, { tombstones }) });
  await act(async () => context.services.network.setConnected(true));
  await screen.findByText(/deleted on another device/);

  const mutation = await saveDraft(context);

  expect(mutation.recordId).not.toBe(questionSet.id);
  expect(mutation.body.questions).toEqual(questionSet.questions);
});

test('returns the id of the new set to the route that asked for it', async () => {
  const context = await renderApp({ records, route: ['QuestionSets'] });
  await navigateTo('QuestionSetEditor', { returnTo: 'QuestionSets' });
  await pressButton(/^Suggested questions/);

  const { recordId } = await saveDraft(context);

  expect(getCurrentRoute()).toMatchObject({ name: 'QuestionSets', params: { questionSetId: recordId } });
});

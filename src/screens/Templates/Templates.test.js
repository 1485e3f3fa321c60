import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEmailTemplate, buildListing, buildOpenHouse, buildPremiumAgent } from '../../../test/records';
import { findDialog, getCurrentRoute, renderApp } from '../../../test/renderApp';
import { buildErrorResponse } from '../../../test/server.fake';

const template = buildEmailTemplate();
const listing = buildListing();
const records = {
  listings: [listing],
  emailTemplates: [template],
  openHouses: [buildOpenHouse(listing, { templateId: template.id })],
};

const findButton = (name) => screen.findByRole('button', { name });
const pressButton = async (name) => void fireEvent.press(await findButton(name));
const fillField = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const renderEditor = () => renderApp({ records, route: ['EmailTemplateEditor', { templateId: template.id }] });

test('creates the suggested template from the empty list', async () => {
  await renderApp({ route: ['EmailTemplates'] });

  await pressButton('Use suggested template');

  expect(await findButton('Thank you, Not used yet, On device')).toBeOnTheScreen();
});

test('leads a free agent to the paywall', async () => {
  await renderApp({ records, route: ['EmailTemplates'] });

  await pressButton(/^Automatic sending needs Premium/);

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'followUp' } });
});

test('shows a Premium agent no notice', async () => {
  await renderApp({ agent: buildPremiumAgent(), records, route: ['EmailTemplates'] });

  expect(await findButton('Thank you, Used by 1 open house')).toBeOnTheScreen();
  expect(screen.queryByText(/needs Premium/)).toBeNull();
});

test('previews the message as it is typed', async () => {
  await renderEditor();

  await fillField('Message', '{first_name}, see {address}. {agent_name}');

  expect(screen.getByText('Maya, see 48 Ridgeline Terrace, Austin. Dana Whitfield')).toBeOnTheScreen();
});

test('inserts a placeholder at the cursor of the last focused field', async () => {
  const { listMutations } = await renderEditor();
  const subjectInput = await screen.findByLabelText('Subject');
  fireEvent(subjectInput, 'focus');
  fireEvent.changeText(subjectInput, 'Hi !');
  fireEvent(subjectInput, 'selectionChange', { nativeEvent: { selection: { start: 3, end: 3 } } });

  await pressButton('Insert first name');
  await pressButton('Save');

  await screen.findByText('Template saved');
  expect(listMutations()).toMatchObject([
    { type: 'putEmailTemplate', recordId: template.id, body: { subject: 'Hi {first_name}!', body: template.body } },
  ]);
});

test('refuses to save an unknown placeholder', async () => {
  const { listMutations } = await renderEditor();

  await fillField('Message', 'Dear {last_name}');
  await pressButton('Save');

  expect(await screen.findByText(/\{last_name\} can’t be filled in/)).toBeOnTheScreen();
  expect(listMutations()).toEqual([]);
});

test('sends the draft as a test', async () => {
  const { server } = await renderEditor();
  server.handle('POST /test-emails', { status: 204, body: '' });
  await fillField('Subject', 'Unsaved subject');

  await pressButton('Send me a test');

  expect(await screen.findByText('Test sent to dana@larkspur.example')).toBeOnTheScreen();
  expect(server.requests.filter(({ path }) => path === '/test-emails')).toMatchObject([
    { body: { subject: 'Unsaved subject', body: template.body } },
  ]);
});

test('says why a test was not sent', async () => {
  const { server } = await renderEditor();
  server.handle('POST /test-emails', buildErrorResponse(429, 'rate_limited'));

  await pressButton('Send me a test');

  expect(await screen.findByText(/The test wasn’t sent. Too many tries/)).toBeOnTheScreen();
});

test('names the open houses that lose their follow-up before deleting', async () => {
  const { listMutations } = await renderEditor();

  await pressButton('Delete template');
  const dialog = await findDialog();
  expect(dialog.getByText(/lose their follow-up email.*48 Ridgeline Terrace, Jan 10/s)).toBeOnTheScreen();
  fireEvent.press(dialog.getByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(listMutations()).toMatchObject([{ type: 'deleteEmailTemplate', recordId: template.id }]));
});

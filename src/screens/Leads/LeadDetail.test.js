import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  buildEmailMessage,
  buildListing,
  buildOpenHouse,
  buildPremiumAgent,
  buildQuestion,
  buildSyncPage,
  buildVisitor,
  getTimestamp,
} from '../../../test/records';
import { findDialog, getCurrentRoute, renderApp } from '../../../test/renderApp';

const listings = [buildListing(), buildListing({ address: '9 Waverly Row, Austin' })];
const endFields = { manuallyEndedAt: getTimestamp(), endedAt: getTimestamp(), isFollowUpEnabled: true };
const openHouse = buildOpenHouse(listings[0], { templateId: 'template', ...endFields });
const otherOpenHouse = buildOpenHouse(listings[1]);
const visitor = buildVisitor(openHouse, { phoneE164: '+15125550147' });

function renderDetail({ fields, records, ...options } = {}) {
  return renderApp({
    agent: buildPremiumAgent({ crmEmail: 'dana@crm.example' }),
    records: { listings, openHouses: [openHouse, otherOpenHouse], visitors: [{ ...visitor, ...fields }], ...records },
    route: ['LeadDetail', { visitorId: visitor.id }],
    ...options,
  });
}

const findButton = (name) => screen.findByRole('button', { name });
const typeNotes = async (text) => fireEvent.changeText(await screen.findByLabelText('Notes'), text);
const listPatches = ({ listMutations }) =>
  listMutations()
    .filter(({ type }) => type === 'patchVisitor')
    .map(({ body }) => body);

async function receiveVisitor({ agent, server, services }, fields) {
  server.handle('GET /sync', { body: buildSyncPage(agent, { visitors: [{ ...visitor, ...fields, syncVersion: 2 }] }) });
  await act(async () => services.network.setConnected(true));
}

test('shows an archived question, the wording that the visitor saw and the email history', async () => {
  const question = buildQuestion({ type: 'single', label: 'Budget?', syncVersion: 1 });
  await renderDetail({
    fields: {
      answers: { [question.id]: 'Under $1M' },
      consentSource: 'form',
      consentText: 'Dana may email me.',
      noticeText: 'Cameras are on.',
    },
    records: {
      archivedQuestions: [question],
      emailMessages: [buildEmailMessage(visitor, { status: 'opened', openCount: 3, firstOpenedAt: getTimestamp(1) })],
    },
  });

  const expectedTexts = [
    '48 Ridgeline Terrace · Jan 10, 1:30 PM',
    'Budget?',
    'Under $1M',
    '“Dana may email me.”',
    '“Cameras are on.”',
    'Opened 3 times',
    /hide opens/,
  ];
  for (const text of expectedTexts) expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('calls, texts and emails with one tap', async () => {
  const { services, user } = await renderDetail();

  for (const label of ['Call', 'Text', 'Email']) await user.press(await findButton(label));

  expect(services.system.openUrl.mock.calls.flat()).toEqual([
    'tel:+15125550147',
    'sms:+15125550147',
    'mailto:maya@example.com',
  ]);
});

test('copies the number on a device that cannot call', async () => {
  const { services, user } = await renderDetail();
  services.system.openUrl.mockRejectedValue(new Error('Unable to open URL'));

  await user.press(await findButton('Call'));

  expect(services.share.copyText).toHaveBeenCalledWith('+15125550147');
});

test('sets the rating, and clears it on a second press', async () => {
  const app = await renderDetail();

  await app.user.press(await screen.findByRole('radio', { name: '4 stars' }));
  await app.user.press(await screen.findByRole('radio', { name: '4 stars', checked: true }));

  await waitFor(() => expect(listPatches(app)).toEqual([{ rating: 4 }, { rating: null }]));
});

test('opens another visit of the same person', async () => {
  const otherVisit = buildVisitor(otherOpenHouse);
  const { user } = await renderDetail({ records: { visitors: [visitor, otherVisit] } });

  await user.press(await findButton(/^9 Waverly Row, Jan 10/));

  expect(getCurrentRoute().params).toEqual({ visitorId: otherVisit.id });
});

describe('notes', () => {
  test('are saved once after a pause in typing', async () => {
    const app = await renderDetail();

    await typeNotes('Cash');
    await typeNotes('Cash buyer ');

    await waitFor(() => expect(listPatches(app)).toEqual([{ notes: 'Cash buyer' }]));
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Cash buyer ');
  });

  test.each([
    ['the field loses focus', () => fireEvent(screen.getByLabelText('Notes'), 'blur')],
    ['the screen closes', () => fireEvent.press(screen.getByRole('button', { name: 'Back' }))],
    [
      'the app leaves the foreground',
      () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    ],
  ])('are saved without the pause when %s', async (_, triggerSave) => {
    const app = await renderDetail();
    await typeNotes('Cash buyer');

    await act(async () => triggerSave());

    expect(app.listMutations()).toMatchObject([{ body: { notes: 'Cash buyer' } }]);
  });

  test('are not replaced by a sync while they are being typed', async () => {
    const app = await renderDetail();
    await typeNotes('Typed here');

    await receiveVisitor(app, { notes: 'Typed elsewhere', rating: 5 });
    await screen.findByRole('radio', { name: '5 stars', checked: true });

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Typed here');
  });

  test('over the limit stay in the field, and leaving asks first', async () => {
    const { listMutations, user } = await renderDetail();
    await typeNotes('a'.repeat(10_001));

    await user.press(await findButton('Back'));
    await user.press((await findDialog()).getByRole('button', { name: 'Keep editing' }));

    expect(screen.getByText('Use at most 10,000 characters.')).toBeOnTheScreen();
    expect(listMutations()).toEqual([]);
  });
});

describe('the follow-up', () => {
  test('can be sent again offline after a bounced address is corrected', async () => {
    const emailMessages = [buildEmailMessage(visitor, { status: 'bounced', bouncedAt: getTimestamp() })];
    const { listMutations, user } = await renderDetail({ records: { emailMessages } });

    await user.press(await findButton('Correct the address'));
    await user.paste(await screen.findByDisplayValue('maya@example.com'), 'maya@example.org');
    await user.press(await findButton('Save changes'));
    await user.press(await findButton('Send follow-up again'));

    expect(listMutations().map(({ type, body }) => [type, body])).toEqual([
      ['patchVisitor', { email: 'maya@example.org' }],
      ['sendVisitorFollowUp', undefined],
    ]);
  });

  test('can be stopped and resumed', async () => {
    const app = await renderDetail({
      records: { emailMessages: [buildEmailMessage(visitor, { status: 'queued', sentAt: undefined })] },
    });

    await app.user.press(await findButton('Stop follow-up'));
    await app.user.press(await findButton('Resume follow-up'));

    await waitFor(() => expect(listPatches(app)).toEqual([{ isFollowUpSkipped: true }, { isFollowUpSkipped: false }]));
  });

  test('offers to record consent as given in person', async () => {
    const { user } = await renderDetail({ fields: { consent: false } });

    await user.press(await findButton('Record consent given in person'));
    await user.press((await findDialog()).getByRole('button', { name: 'Yes, they agreed' }));

    expect(await screen.findByText('Given in person · Jan 10, 1:30 PM')).toBeOnTheScreen();
  });
});

describe('sending to the CRM', () => {
  test('uploads the notes first', async () => {
    const { server, user } = await renderDetail();
    server.handle('PATCH /visitors', ({ body }) => ({ body: { ...visitor, ...body, syncVersion: 2 } }));
    server.handle('POST /visitors', { status: 204, body: '' });
    await typeNotes('Cash buyer');

    await user.press(await findButton(/^Send to CRM again/));

    expect(await screen.findByText('On its way to your CRM')).toBeOnTheScreen();
    expect(server.requests.filter(({ method }) => method !== 'GET')).toMatchObject([
      { method: 'PATCH', body: { notes: 'Cash buyer' } },
      { method: 'POST', path: `/visitors/${visitor.id}/crm-delivery` },
    ]);
  });

  test('says that nothing was sent while offline', async () => {
    const { server, user } = await renderDetail();
    server.isOffline = true;

    await user.press(await findButton(/^Send to CRM again/));

    expect(await screen.findByText(/^Not sent\. Doorbook can’t be reached/)).toBeOnTheScreen();
  });
});

test('moves a visitor whose open house is missing', async () => {
  const app = await renderDetail({ fields: { openHouseId: 'deleted' } });

  await app.user.press(await findButton('Choose an open house'));
  await app.user.press(await screen.findByRole('radio', { name: /^9 Waverly Row/ }));

  await waitFor(() => expect(listPatches(app)).toEqual([{ openHouseId: otherOpenHouse.id }]));
});

test('offers a new open house when there is none to move to', async () => {
  const { user } = await renderDetail({ records: { openHouses: [openHouse] } });

  await user.press(await findButton('Move to another open house'));
  await user.press(await findButton('New open house'));

  await waitFor(() => expect(getCurrentRoute().name).toBe('OpenHouseEditor'));
});

test('deletes the visitor after a confirmation', async () => {
  const { listMutations, user } = await renderDetail();

  await user.press(await findButton('Delete lead'));
  await user.press((await findDialog()).getByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(getCurrentRoute().name).not.toBe('LeadDetail'));
  expect(listMutations()).toMatchObject([{ type: 'deleteVisitor', recordId: visitor.id }]);
});

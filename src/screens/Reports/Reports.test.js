import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildListing, buildOpenHouse, buildQuestion, buildQuestionSet } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';

const REPORT_URL = 'https://doorbook.example/r/reporttoken';
const PERMANENT_URL = 'https://doorbook.example/a/danatoken2';

const agentQuestion = buildQuestion();
const questionSet = buildQuestionSet([agentQuestion, buildQuestion({ type: 'text', label: 'Anything else?' })]);
const listing = buildListing();

const pressButton = async (name) => void fireEvent.press(await screen.findByRole('button', { name }));

function renderReport(fields) {
  const openHouse = buildOpenHouse(listing, { questionSetId: questionSet.id, ...fields });
  return renderApp({
    records: { listings: [listing], questionSets: [questionSet], openHouses: [openHouse] },
    route: ['SellerReport', { openHouseId: openHouse.id }],
  });
}

test('requests a link with the comment and the picked questions', async () => {
  const { listMutations } = await renderReport();
  fireEvent.changeText(await screen.findByLabelText('Your comment to the seller'), ' A busy day. ');
  fireEvent.press(screen.getByRole('checkbox', { name: /^Are you working with an agent/ }));

  await pressButton('Create link');

  await screen.findByText('Link on its way');
  expect(listMutations()).toMatchObject([
    { type: 'putReport', body: { comment: 'A busy day.', questionIds: [agentQuestion.id] } },
  ]);
});

test('offers no chart of a text question', async () => {
  await renderReport();

  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
});

test('says why the link does not exist while offline', async () => {
  const { services } = await renderReport();
  await act(async () => services.network.setConnected(false));

  await pressButton('Create link');

  expect(await screen.findByText(/The link is made online/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share with seller' })).toBeNull();
});

test.each([
  ['Preview', 'system', 'openUrl', [REPORT_URL]],
  ['Copy link', 'share', 'copyText', [REPORT_URL]],
  ['Share with seller', 'share', 'shareLink', [REPORT_URL, 'Open house report: 48 Ridgeline Terrace']],
])('passes the report link on with %s', async (label, serviceName, methodName, expectedArguments) => {
  const { services } = await renderReport({ reportToken: 'reporttoken' });

  await pressButton(label);

  expect(services[serviceName][methodName]).toHaveBeenCalledWith(...expectedArguments);
});

test('warns that a link revoked offline still works', async () => {
  const { listMutations, services } = await renderReport({ reportToken: 'reporttoken' });
  await act(async () => services.network.setConnected(false));

  await pressButton('Revoke link');
  await pressButton('Revoke');

  expect(await screen.findByText(/The old link keeps working/)).toBeOnTheScreen();
  expect(listMutations()).toMatchObject([{ type: 'deleteReport' }]);
});

test('explains a report whose open house is gone', async () => {
  await renderApp({ route: ['SellerReport', { openHouseId: 'deleted' }] });

  expect(await screen.findByText('This open house was deleted')).toBeOnTheScreen();
});

test('prints the permanent sign', async () => {
  const { services } = await renderApp({ route: ['PermanentQrCode'] });

  await pressButton('Print sign');

  await waitFor(() => expect(services.print.printHtml).toHaveBeenCalledWith(expect.stringContaining('/a/danatoken2')));
});

test('copies the permanent link', async () => {
  const { services } = await renderApp({ route: ['PermanentQrCode'] });

  await pressButton('Copy link');

  expect(await screen.findByText('Link copied')).toBeOnTheScreen();
  expect(services.share.copyText).toHaveBeenCalledWith(PERMANENT_URL);
});

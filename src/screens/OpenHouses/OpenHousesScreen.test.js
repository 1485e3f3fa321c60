import { screen, waitFor } from '@testing-library/react-native';

import {
  buildAgent,
  buildEmailMessage,
  buildEmailTemplate,
  buildListing,
  buildOpenHouse,
  buildPhoto,
  buildPremiumAgent,
  buildVisitor,
  getTimestamp,
} from '../../../test/records';
import { findDialog, getCurrentRoute, navigateTo, renderApp } from '../../../test/renderApp';
import { buildErrorResponse } from '../../../test/server.fake';

const TAB_ROUTE = ['Tabs', { screen: 'OpenHouses' }];

const listing = buildListing();
const photo = buildPhoto(listing);
const template = buildEmailTemplate();
const live = buildOpenHouse(listing, { templateId: template.id });
const ended = { ...live, manuallyEndedAt: getTimestamp(-0.1), endedAt: getTimestamp(-0.1), isFollowUpEnabled: true };
const visitors = [buildVisitor(live), buildVisitor(live, { firstName: 'Wei', email: 'wei@example.com', source: 'qr' })];

const findButton = (name) => screen.findByRole('button', { name });

async function renderDetail(openHouse, { agent = buildPremiumAgent(), prepare, ...records } = {}) {
  const context = await renderApp({
    agent,
    prepare,
    records: {
      listings: [listing],
      photos: [photo],
      emailTemplates: [template],
      openHouses: [openHouse],
      visitors,
      ...records,
    },
    route: ['OpenHouseDetail', { openHouseId: openHouse.id }],
  });
  const { user } = context;
  await screen.findByLabelText('2 visitors');
  return {
    ...context,
    async chooseMenuAction(name) {
      await user.press(await findButton('More actions'));
      await user.press(await findButton(name));
    },
    chooseDialogAction: async (name) => user.press((await findDialog()).getByRole('button', { name })),
  };
}

test('offers to end a live open house whose end time has passed', async () => {
  const schedule = { startsAt: getTimestamp(-3), endsAt: getTimestamp(-0.5) };
  const { user, chooseDialogAction, listMutations } = await renderDetail({ ...live, ...schedule });

  await user.press(await findButton('End now'));
  await chooseDialogAction('End open house');

  await waitFor(() => expect(listMutations()).toMatchObject([{ type: 'endOpenHouse' }]));
});

describe('the tab', () => {
  test('leads to a listing first when there is none', async () => {
    const { user } = await renderApp({ route: TAB_ROUTE });

    await user.press(await findButton('Add a listing'));

    expect(getCurrentRoute()).toMatchObject({ name: 'ListingEditor', params: { returnTo: 'OpenHouseEditor' } });
  });

  test('shows live, upcoming and past open houses', async () => {
    const [past, upcoming] = [-168, 48].map((hour) =>
      buildOpenHouse(listing, { startsAt: getTimestamp(hour), endsAt: getTimestamp(hour + 2) }),
    );
    const pastVisitor = buildVisitor(past);
    const emailMessages = [buildEmailMessage(pastVisitor, { status: 'opened' })];

    await renderApp({
      records: {
        listings: [listing],
        openHouses: [past, live, upcoming],
        visitors: [...visitors, pastVisitor],
        emailMessages,
      },
      route: TAB_ROUTE,
    });

    expect(await screen.findByText('Today, 1:00 – 4:00 PM · 2 visitors')).toBeOnTheScreen();
    expect(screen.getByText('Tue, 1:30 – 3:30 PM')).toBeOnTheScreen();
    expect(await screen.findByText('1 visitor · 1 opened')).toBeOnTheScreen();
  });
});

describe('the detail', () => {
  test('shows the counts, the visitors and the follow-up time', async () => {
    await renderDetail(live);

    expect(screen.getByLabelText('1 by QR code')).toBeOnTheScreen();
    expect(await screen.findByText('Wei Okafor')).toBeOnTheScreen();
    expect(await screen.findByText('2 follow-ups go out at 6:00 PM')).toBeOnTheScreen();
  });

  test('copies the sign-in link', async () => {
    const { user, services } = await renderDetail(live);

    await user.press(await findButton('Copy link'));

    expect(services.share.copyText).toHaveBeenCalledWith('https://doorbook.example/v/housetoken');
  });

  test('prints a sign with the stored photo and an inline QR code', async () => {
    const { user, services } = await renderDetail(live);
    services.fileStore.getPhotoUri = () => 'file:///photos/cover.jpg';
    services.fileStore.readPhotoDataUri = async () => 'data:image/jpeg;base64,AAAA';

    await user.press(await findButton('Print sign'));

    await waitFor(() => expect(services.print.printHtml).toHaveBeenCalledTimes(1));
    expect(services.print.printHtml.mock.lastCall[0]).toMatch(
      /base64,AAAA.*48 Ridgeline Terrace.*<svg.*Dana Whitfield/s,
    );
  });

  test('says how many emails End sends before it ends', async () => {
    const { chooseMenuAction, chooseDialogAction, listMutations } = await renderDetail(live);

    await chooseMenuAction('End open house');
    expect((await findDialog()).getByText(/^2 follow-up emails will go out right away/)).toBeOnTheScreen();
    expect(listMutations()).toEqual([]);
    await chooseDialogAction('End open house');

    expect(await screen.findByText('Sending 2 follow-ups')).toBeOnTheScreen();
    expect(listMutations()).toMatchObject([{ type: 'endOpenHouse', body: { occurredAt: getTimestamp() } }]);
  });

  test('reopens an open house that was ended by hand', async () => {
    const { chooseMenuAction } = await renderDetail(ended);

    await chooseMenuAction('Reopen');

    expect(await findButton('Start kiosk')).toBeOnTheScreen();
  });

  test('deletes with the number of visitors that it named', async () => {
    const { chooseMenuAction, chooseDialogAction, listMutations } = await renderDetail(live);

    await chooseMenuAction('Delete');
    await chooseDialogAction('Delete with 2 leads');

    await waitFor(() =>
      expect(listMutations()).toMatchObject([{ type: 'deleteOpenHouse', body: { visitorCount: 2 } }]),
    );
  });

  test('deletes nothing when the export is chosen first', async () => {
    const { chooseMenuAction, chooseDialogAction, listMutations } = await renderDetail(live);

    await chooseMenuAction('Delete');
    await chooseDialogAction('Export leads first');

    expect(getCurrentRoute()).toMatchObject({ name: 'Export', params: { openHouseIds: [live.id] } });
    expect(listMutations()).toEqual([]);
  });

  test('sends the follow-ups on request after a later upgrade', async () => {
    const { user, chooseDialogAction, listMutations } = await renderDetail({ ...ended, isFollowUpEnabled: false });

    await user.press(await findButton('Send follow-up now'));
    await chooseDialogAction('Send now');

    expect(await screen.findByText('Sending 2 follow-ups')).toBeOnTheScreen();
    expect(listMutations()).toMatchObject([{ type: 'sendFollowUps' }]);
  });

  test('cancels scheduled follow-ups', async () => {
    const { user } = await renderDetail({ ...ended, sendDelayHours: 2 });

    await user.press(await findButton('Cancel follow-ups'));

    expect(await screen.findByText('You cancelled them for this open house.')).toBeOnTheScreen();
  });

  test('shows the sent, opened and bounced counts', async () => {
    const emailMessages = ['opened', 'bounced'].map((status, index) => buildEmailMessage(visitors[index], { status }));

    await renderDetail(ended, { emailMessages });

    expect(await screen.findByLabelText('2 sent')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 opened')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 bounced')).toBeOnTheScreen();
  });

  test('says that the free plan sends no follow-ups', async () => {
    await renderDetail(live, { agent: buildAgent() });

    expect(await screen.findByText('Automatic follow-up is part of Premium.')).toBeOnTheScreen();
  });

  test('says why the server refused an open house, and offers the upgrade', async () => {
    const { user, server } = await renderApp({ records: { listings: [listing] } });
    server.handle('PUT /question-sets', ({ path, body }) => ({
      body: { ...body, id: path.split('/').at(-1), syncVersion: 2 },
    }));
    server.handle('PUT /open-houses', buildErrorResponse(402, 'plan_limit_reached'));
    await navigateTo('OpenHouseEditor');

    await user.press(await findButton('Create open house'));

    expect(await screen.findByText(/saved only on this device.*this month is full/)).toBeOnTheScreen();
    expect(screen.getByText('No QR code yet')).toBeOnTheScreen();
    expect(await findButton('Upgrade to Premium')).toBeOnTheScreen();
  });
});

import { act, screen, waitFor, within } from '@testing-library/react-native';

import {
  buildListing,
  buildOpenHouse,
  buildQuestion,
  buildQuestionSet,
  buildSyncPage,
  buildVisitor,
  getTimestamp,
} from '../../../test/records';
import { getCurrentRoute, navigateTo, renderApp } from '../../../test/renderApp';
import { buildErrorResponse } from '../../../test/server.fake';
import { getLeadSummary } from '../../lib/leadSummary';

// A card calls getLeadSummary once in each render.
jest.mock('../../lib/leadSummary', () => {
  const actual = jest.requireActual('../../lib/leadSummary');
  return { ...actual, getLeadSummary: jest.fn(actual.getLeadSummary) };
});

const LEADS_ROUTE = ['Tabs', { screen: 'Leads' }];
const listings = [buildListing(), buildListing({ address: '9 Waverly Row, Austin' })];
const question = buildQuestion({ semanticType: 'has_buyer_agent', required: true });
const questionSet = buildQuestionSet([question]);
const openHouse = buildOpenHouse(listings[0], { questionSetId: questionSet.id });
const pastOpenHouse = buildOpenHouse(listings[1], { startsAt: getTimestamp(-169), endsAt: getTimestamp(-166) });
const maya = buildVisitor(openHouse, { answers: { [question.id]: false } });
const tomas = buildVisitor(pastOpenHouse, {
  firstName: 'Tomás',
  lastName: 'Rivera',
  email: 'tomas@example.com',
  rating: 4,
  createdAt: getTimestamp(-168),
});
const locked = {
  id: 'locked',
  openHouseId: openHouse.id,
  firstName: 'Noah',
  isLocked: true,
  createdAt: getTimestamp(),
  syncVersion: 1,
};

const renderLeads = ({ visitors = [maya, tomas], ...options } = {}) =>
  renderApp({
    records: { listings, questionSets: [questionSet], openHouses: [openHouse, pastOpenHouse], visitors },
    route: LEADS_ROUTE,
    ...options,
  });
const findButton = (name) => screen.findByRole('button', { name });

async function addVisitor(user) {
  await user.press(await findButton('Add a visitor'));
  await user.paste(await screen.findByLabelText('First name'), ' Wei ');
  await user.paste(screen.getByLabelText('Last name'), 'Zhang');
  await user.paste(screen.getByLabelText('Email'), 'Wei@Example.com');
  await user.press(await findButton('Add visitor'));
}

describe('the lead list', () => {
  test('groups leads by day and shows times in the zone of the open house', async () => {
    await renderLeads();

    expect(await findButton('Maya Okafor, 48 Ridgeline Terrace · No agent, 1:30 PM')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Sunday, January 3' })).toBeOnTheScreen();
  });

  test('narrows by search, and shows all leads again from the empty result', async () => {
    const { user } = await renderLeads();
    const searchField = await screen.findByLabelText('Search name, email or phone');

    await user.paste(searchField, 'RIVÉRA');
    expect(await screen.findByText('1 of 2 leads')).toBeOnTheScreen();
    await user.press(screen.getByRole('checkbox', { name: 'No agent' }));
    await user.press(await findButton('Show all leads'));

    expect(await screen.findByText('2 leads')).toBeOnTheScreen();
  });

  test.each([
    ['Any rating', /^4 stars or more/],
    ['All open houses', /^9 Waverly Row/],
  ])('filters through the "%s" sheet', async (chipLabel, optionName) => {
    const { user } = await renderLeads();

    await user.press(await findButton(chipLabel));
    await user.press(await screen.findByRole('radio', { name: optionName }));

    expect(await screen.findByText('1 of 2 leads')).toBeOnTheScreen();
    expect(screen.getByText('Tomás Rivera')).toBeOnTheScreen();
  });

  test('renders only the new row when a lead arrives', async () => {
    const { agent, server, services, user } = await renderLeads();
    await addVisitor(user);
    await findButton(/^Wei Zhang.*On device$/);
    const omar = buildVisitor(openHouse, {
      firstName: 'Omar',
      email: 'omar@example.com',
      createdAt: getTimestamp(0.1),
    });
    getLeadSummary.mockClear();

    server.handle('GET /sync', { body: buildSyncPage(agent, { visitors: [omar] }) });
    await act(async () => services.network.setConnected(true));
    await findButton(/^Omar/);

    expect(new Set(getLeadSummary.mock.calls.map(([row]) => row.id))).toEqual(new Set([omar.id]));
  });

  test('mounts only the first rows of a long list', async () => {
    const visitors = Array.from({ length: 500 }, (_, index) =>
      buildVisitor(openHouse, { email: `${index}@example.com` }),
    );

    await renderLeads({ visitors });

    await screen.findByText('500 leads');
    expect(screen.getAllByText('Maya Okafor').length).toBeLessThan(50);
  });

  test('shows the answer about an agent and marks a recent sign-in in the list of an open house', async () => {
    await renderLeads({ route: ['OpenHouseDetail', { openHouseId: openHouse.id }] });

    expect(within(await findButton('Maya Okafor, No agent, 1:30 PM')).getByText('New')).toBeOnTheScreen();
  });

  test('opens the paywall from a locked visitor', async () => {
    const { user } = await renderLeads({ visitors: [locked] });

    await user.press(await findButton(/^Noah.*Locked$/));

    expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { reason: 'lockedVisitors' } });
  });

  test('marks a visitor that the server refused', async () => {
    const { user } = await renderLeads({
      prepare: ({ server }) => server.handle('PUT /visitors', buildErrorResponse(410, 'parent_deleted')),
    });

    await addVisitor(user);

    expect(await findButton(/^Wei Zhang.*Needs attention$/)).toBeOnTheScreen();
  });
});

describe('adding a visitor', () => {
  test('stores cleaned values at the live open house, without requiring answers', async () => {
    const { listMutations, user } = await renderLeads({ visitors: [] });

    await addVisitor(user);

    expect(listMutations()).toMatchObject([
      {
        type: 'putVisitor',
        body: {
          openHouseId: openHouse.id,
          firstName: 'Wei',
          email: 'wei@example.com',
          consent: false,
          source: 'manual',
        },
      },
    ]);
  });

  test('shows each error and stores nothing for an empty form', async () => {
    const { listMutations, user } = await renderLeads({ route: ['LeadEditor'] });

    await user.press(await findButton('Add visitor'));

    expect(screen.getByText('Enter their first name.')).toBeOnTheScreen();
    expect(screen.getByText('Please enter an email or a phone number.')).toBeOnTheScreen();
    expect(listMutations()).toEqual([]);
  });

  test('keeps the form filled when the storage is full', async () => {
    const { services, user } = await renderLeads();
    await findButton(/^Maya/);
    services.storage.isFull = true;
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});

    await addVisitor(user);

    expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Zhang');
    warn.mockRestore();
  });
});

describe('the export', () => {
  test('shares a file with the unsent visitors and without the locked ones', async () => {
    const { services, user } = await renderLeads({ visitors: [maya, locked] });
    await addVisitor(user);
    await navigateTo('Export');

    await user.press(await findButton('Export 2 leads'));

    await waitFor(() =>
      expect(services.share.shareCsvFile).toHaveBeenCalledWith(expect.stringMatching(/doorbook-leads-.*\.csv$/)),
    );
    expect(services.fileStore.writeExport.mock.calls[0][1]).toContain('Wei,Zhang');
    expect(screen.getByText('1 locked visitor is left out.')).toBeOnTheScreen();
  });

  test('exports the chosen open houses in the chosen layout', async () => {
    const { services, user } = await renderLeads({ route: ['Export'] });

    await user.press(await screen.findByRole('radio', { name: 'Choose open houses' }));
    await user.press(await screen.findByRole('checkbox', { name: /^9 Waverly Row/ }));
    await user.press(await findButton('Done'));
    await user.press(screen.getByRole('radio', { name: /^Google Contacts/ }));
    await user.press(await findButton('Export 1 lead'));

    await waitFor(() =>
      expect(services.fileStore.writeExport).toHaveBeenCalledWith(
        expect.any(String),
        expect.stringMatching(/^First Name.*\r\nTomás/),
      ),
    );
  });

  test('says so when the file cannot be written', async () => {
    const { services, user } = await renderLeads({ route: ['Export'] });
    services.fileStore.writeExport.mockRejectedValue(new Error('No space left on device'));
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});

    await user.press(await findButton('Export 2 leads'));

    expect(await screen.findByText(/The file couldn’t be shared/)).toBeOnTheScreen();
    warn.mockRestore();
  });
});

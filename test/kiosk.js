import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAgent, buildListing, buildOpenHouse, buildQuestionSet, buildSyncPage } from './records';
import { renderApp } from './renderApp';
import { hashPin } from '../src/lib/kioskPin';

export const KIOSK_PIN = '2468';

/** Does not await the handler, which may be waiting for a dialog. */
export const pressButton = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));
export const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
export const advanceTimers = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export function fillContact() {
  fillField('First name', 'Maya');
  fillField('Last name', 'Okafor');
  fillField('Email', 'maya@example.com');
}

export async function enterPin(pin = KIOSK_PIN) {
  for (const digit of pin) await act(async () => void fireEvent.press(screen.getByLabelText(digit)));
}

/**
 * Renders the app locked on a live open house, with the PIN set to KIOSK_PIN. `agent`, `openHouse` and `lock`
 * replace fields of those objects; `records` adds to the first sync.
 */
export async function renderKiosk({ questions = [], records, prepare, ...overrides } = {}) {
  const agent = buildAgent({ kioskPinHash: await hashPin(KIOSK_PIN), ...overrides.agent });
  const listing = buildListing();
  const questionSet = buildQuestionSet(questions);
  const openHouse = buildOpenHouse(listing, { questionSetId: questionSet.id, ...overrides.openHouse });
  const lock = { openHouseId: openHouse.id, mode: 'form', ...overrides.lock };
  const app = await renderApp({
    agent,
    records: {
      ...records,
      listings: [listing, ...(records?.listings ?? [])],
      openHouses: [openHouse, ...(records?.openHouses ?? [])],
      questionSets: [questionSet],
    },
    deviceState: { kiosk: { lock, hasSeenPinningTip: true } },
    prepare,
  });
  await screen.findByText(/48 Ridgeline Terrace/);

  return {
    ...app,
    listing,
    openHouse,
    listVisitorBodies: () =>
      app
        .listMutations()
        .filter(({ type }) => type === 'putVisitor')
        .map(({ body }) => body),
    /** Answers the next sync with `changes`, and starts it. */
    async syncChanges(changes) {
      app.server.handle('GET /sync', { body: buildSyncPage(agent, changes) });
      await act(async () => app.services.network.setConnected(true));
    },
  };
}

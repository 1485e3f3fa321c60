import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildAgent, buildPremiumAgent } from '../../../test/records';
import { getCurrentRoute, navigateTo, renderApp } from '../../../test/renderApp';
import { buildErrorResponse } from '../../../test/server.fake';
import productionBilling from '../../services/billing';

const PURCHASE_ROUTE = 'POST /billing/purchases';
const PENDING_MESSAGE = /Your purchase went through/;

const pressButton = async ({ user }, name) => user.press(await screen.findByRole('button', { name }));
const listSentPurchases = ({ server }) => server.requests.filter(({ path }) => path === '/billing/purchases');
const listStoredPurchases = ({ services }) => [...services.storage.items.keys()].filter((key) => /purchases/.test(key));
const buildSubscriber = (subscriptionProductId) =>
  buildPremiumAgent({ subscriptionProductId, premiumExpiresAt: '2027-02-10T12:00:00Z' });

function acceptPurchases({ server, agent }) {
  server.handle(PURCHASE_ROUTE, ({ body }) => ({
    body: buildPremiumAgent({ id: agent.id, syncVersion: 2, subscriptionProductId: body.productId }),
  }));
}

describe('paywall', () => {
  const openPaywall = (options) => renderApp({ route: ['Paywall', { reason: 'openHouseLimit' }], ...options });

  test('names the limit, and the saving of the annual plan', async () => {
    await openPaywall();

    expect(screen.getByText('You’ve used 3 of 3 free open houses')).toBeOnTheScreen();
    expect(await screen.findByRole('radio', { name: /Annual, \$119.99, \$10.00 a month.*Save 33%/ })).toBeChecked();
  });

  test('returns to the previous screen after a verified purchase', async () => {
    const app = await renderApp({ route: ['CrmConnection'] });
    acceptPurchases(app);
    await pressButton(app, 'Connect with Premium');

    await app.user.press(await screen.findByRole('radio', { name: /Monthly/ }));
    await pressButton(app, 'Continue with Monthly');

    await waitFor(() => expect(getCurrentRoute().name).toBe('CrmConnection'));
    expect(listSentPurchases(app)).toMatchObject([{ body: { productId: 'premium_monthly' } }]);
    await waitFor(() => expect(listStoredPurchases(app)).toEqual([]));
  });

  test.each([
    ['cancel', 'Purchase cancelled. You weren’t charged.'],
    ['fail', 'The store couldn’t complete the purchase. Please try again.'],
  ])('sends nothing when the store outcome is %s', async (outcome, expectedMessage) => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const app = await openPaywall();
    app.services.billing.setOutcome(outcome);

    await pressButton(app, 'Continue with Annual');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(listSentPurchases(app)).toEqual([]);
  });

  test('is busy until the server answers', async () => {
    const app = await openPaywall();

    await pressButton(app, 'Continue with Annual');

    expect(screen.getByRole('button', { name: 'Continue with Annual' })).toBeBusy();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
  });

  test('disables purchases while offline', async () => {
    const app = await openPaywall();

    await act(async () => app.services.network.setConnected(false));

    expect(await screen.findByText(/Connect to buy or restore/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue with Annual' })).toBeDisabled();
  });

  test('offers the support address with the production billing service', async () => {
    const app = await openPaywall({ prepare: ({ services }) => (services.billing = productionBilling) });

    await pressButton(app, 'Write to us');

    expect(app.services.system.openUrl).toHaveBeenCalledWith(expect.stringMatching(/^mailto:help@doorbook.example\?/));
    expect(screen.queryByRole('button', { name: /Continue/ })).toBeNull();
  });

  test('loads the plans again after the store failed', async () => {
    const app = await renderApp();
    jest.spyOn(app.services.billing, 'getPlans').mockRejectedValueOnce(new Error('Store timeout'));
    await navigateTo('Paywall');

    await pressButton(app, 'Try again');

    expect(await screen.findByRole('button', { name: 'Continue with Annual' })).toBeEnabled();
  });

  test('restores a purchase of the store account', async () => {
    const app = await openPaywall();
    acceptPurchases(app);
    await app.services.billing.purchase('premium_annual');

    await pressButton(app, 'Restore purchases');

    expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await pressButton(await openPaywall(), 'Restore purchases');

    expect(await screen.findByText(/no active Doorbook subscription/)).toBeOnTheScreen();
  });

  test('drops a purchase that belongs to another account, and says why', async () => {
    const app = await openPaywall();
    app.server.handle(PURCHASE_ROUTE, buildErrorResponse(409, 'purchase_taken'));

    await pressButton(app, 'Continue with Annual');

    expect(await screen.findByText('This purchase belongs to another Doorbook account.')).toBeOnTheScreen();
    expect(listStoredPurchases(app)).toEqual([]);
  });
});

describe('a purchase that the server did not receive', () => {
  async function purchaseWithoutServer() {
    const app = await renderApp({ route: ['Paywall'] });
    app.server.isOffline = true;
    await pressButton(app, 'Continue with Annual');
    await screen.findByText(PENDING_MESSAGE);
    acceptPurchases(app);
    return app;
  }

  test('is sent when the network returns', async () => {
    const app = await purchaseWithoutServer();

    await act(async () => app.services.network.setConnected(true));

    expect(await screen.findByText('Welcome to Premium')).toBeOnTheScreen();
  });

  test('is sent at the next launch', async () => {
    const app = await purchaseWithoutServer();
    app.server.isOffline = false;

    await app.restartApp();

    await waitFor(() => expect(listStoredPurchases(app)).toEqual([]));
    expect(listSentPurchases(app)).toMatchObject([{ body: { productId: 'premium_annual' } }]);
  });

  test('stays stored, and blocks a second purchase, while the server has no verifier', async () => {
    const app = await renderApp({ route: ['Paywall'] });
    app.server.handle(PURCHASE_ROUTE, buildErrorResponse(403, 'purchases_unavailable'));

    await pressButton(app, 'Continue with Annual');

    expect(await screen.findByText(PENDING_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue with Annual' })).toBeDisabled();
    expect(listStoredPurchases(app)).toHaveLength(1);
  });
});

describe('a renewal', () => {
  const agent = buildSubscriber('premium_monthly');
  const renewal = { productId: 'premium_monthly', transactionId: 'renewal', purchaseToken: 'proof' };
  const firstReceipt = { ...renewal, transactionId: 'first', expiresAt: agent.premiumExpiresAt };
  const renewalReceipt = { ...renewal, expiresAt: '2027-03-10T12:00:00Z' };

  const renderSubscriber = (storeReceipts) =>
    renderApp({
      agent,
      prepare({ server, services }) {
        acceptPurchases({ server, agent });
        services.billing.listReceipts = jest.fn(async () => storeReceipts);
      },
    });

  test('is sent at launch', async () => {
    const app = await renderSubscriber([firstReceipt, renewalReceipt]);

    await waitFor(() => expect(listSentPurchases(app).map(({ body }) => body)).toEqual([renewal]));
  });

  test('is sent when the app returns to the foreground', async () => {
    const listeners = new Set();
    AppState.addEventListener.mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    const app = await renderSubscriber([firstReceipt]);
    await waitFor(() => expect(app.services.billing.listReceipts).toHaveBeenCalled());
    app.services.billing.listReceipts.mockResolvedValue([firstReceipt, renewalReceipt]);

    await act(async () => listeners.forEach((listener) => listener('active')));

    await waitFor(() => expect(listSentPurchases(app).map(({ body }) => body)).toEqual([renewal]));
  });
});

describe('subscription screen', () => {
  const RECEIPT = {
    id: 'receipt',
    productId: 'premium_annual',
    amount: '$119.99',
    purchasedAt: '2027-01-10T12:00:00Z',
    expiresAt: '2028-01-10T12:00:00Z',
  };
  const openSubscription = (agent, receiptResponse = { body: { receipts: [] } }) =>
    renderApp({
      agent,
      route: ['Subscription'],
      prepare: ({ server }) => server.handle('GET /billing/receipts', receiptResponse),
    });

  test('upgrades a monthly subscriber to annual and lists the receipt', async () => {
    const app = await openSubscription(buildSubscriber('premium_monthly'));
    await screen.findByText('No receipts yet');
    acceptPurchases(app);
    app.server.handle('GET /billing/receipts', { body: { receipts: [RECEIPT] } });

    await pressButton(app, 'Upgrade to annual');

    expect(await screen.findByText('Premium Annual')).toBeOnTheScreen();
    expect(await screen.findByText('Jan 10, 2027 – Jan 10, 2028')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Upgrade to annual' })).toBeNull();
  });

  test('shows the renewal date and opens the store to cancel', async () => {
    const app = await openSubscription(buildSubscriber('premium_annual'));

    await pressButton(app, /^Manage in/);

    expect(screen.getByText('Renews on Feb 10, 2027, unless you cancel')).toBeOnTheScreen();
    expect(app.services.system.openUrl).toHaveBeenCalledWith(expect.stringMatching(/account\/subscriptions$/));
  });

  test('has nothing to cancel for a granted plan', async () => {
    await openSubscription(buildSubscriber(undefined));

    expect(await screen.findByText('Yours until Feb 10, 2027')).toBeOnTheScreen();
    expect(screen.queryByText('How to cancel')).toBeNull();
  });

  test('shows the free plan, with its usage, after Premium has expired', async () => {
    await openSubscription(
      buildAgent({ premiumExpiresAt: '2026-12-01T12:00:00Z', deletedOpenHouseMonths: ['2027-01'] }),
    );

    expect(await screen.findByText('Premium ended on Dec 1, 2026')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Get Premium' })).toBeOnTheScreen();
  });

  test('does not show a failed receipt request as an empty list', async () => {
    await openSubscription(buildAgent(), buildErrorResponse(429, 'rate_limited'));

    expect(await screen.findByText(/Receipts couldn’t be loaded/)).toBeOnTheScreen();
    expect(screen.queryByText('No receipts yet')).toBeNull();
  });
});

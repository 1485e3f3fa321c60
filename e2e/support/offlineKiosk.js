const { clickButton, expect } = require('./fixtures');
const { enterPin, fillContact, openKiosk } = require('./kiosk');

/** Signs `visitors` in on an offline kiosk, exits it, and resolves to its page, which is still offline. */
async function collectVisitorsOffline(openApp, client, openHouse, visitors) {
  const page = await openKiosk(openApp, client, openHouse);
  await page.getByRole('textbox', { name: 'First name' }).waitFor();
  await page.context().setOffline(true);
  for (const visitor of visitors) {
    await fillContact(page, visitor);
    await clickButton(page, 'Sign in');
    await expect(page.getByText(`Thank you, ${visitor.firstName}`)).toBeVisible();
    await expect(page.getByText(`Thank you, ${visitor.firstName}`)).toBeHidden();
  }
  await clickButton(page, 'Exit kiosk');
  await enterPin(page);
  await clickButton(page, 'Leave kiosk');
  await clickButton(page, 'Back');
  return page;
}

module.exports = { collectVisitorsOffline };

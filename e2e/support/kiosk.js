const { createHash } = require('node:crypto');

const { clickButton, fillField } = require('./fixtures');

const KIOSK_PIN = '2468';

const buildPinHash = (pin) => `sha256:salt:${createHash('sha256').update(`salt:${pin}`).digest('hex')}`;

/** Sets KIOSK_PIN, and opens the preview locked on `openHouse`. `lock` replaces fields of the kiosk lock. */
async function openKiosk(openApp, client, openHouse, lock) {
  await client.request('PATCH', '/account', { kioskPinHash: buildPinHash(KIOSK_PIN) });
  const kiosk = { lock: { openHouseId: openHouse.id, mode: 'form', ...lock }, hasSeenPinningTip: true };
  return openApp(client, { deviceState: { kiosk } });
}

async function enterPin(page, pin = KIOSK_PIN) {
  await page.getByRole('img', { name: '0 of 4 digits entered' }).waitFor();
  for (const digit of pin) await clickButton(page, digit);
}

async function fillContact(page, { firstName = 'Maya', lastName = 'Okafor', email = 'maya.okafor@example.com' } = {}) {
  await fillField(page, 'First name', firstName);
  await fillField(page, 'Last name', lastName);
  await fillField(page, 'Email', email);
}

module.exports = { buildPinHash, enterPin, fillContact, KIOSK_PIN, openKiosk };

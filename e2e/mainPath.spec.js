const { parse } = require('csv-parse/sync');
const fs = require('node:fs/promises');

const { clickButton, expect, fillField, generateEmail, openTab, test } = require('./support/fixtures');
const { enterPin, fillContact } = require('./support/kiosk');
const { scanQrCode } = require('./support/qrCode');
const { name, password } = require('../dev/demoLogin');
const { getSamplePhotoPath } = require('../dev/stack/agentClient');
const { grantPremium } = require('../dev/stack/server');

const getLeadCard = (page, fullName) => page.getByRole('button', { name: new RegExp(`^${fullName},`) });

async function submitCredentials(page, email, buttonLabel) {
  await fillField(page, 'Email', email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await clickButton(page, buttonLabel);
  await clickButton(page, 'Skip tour');
}

async function submitSignIn(page, visitor) {
  await fillContact(page, visitor);
  await page.getByRole('radio', { name: 'No', exact: true }).first().click();
  await page.getByRole('checkbox', { name: /may email me/ }).click();
  await clickButton(page, 'Sign in');
  await expect(page.getByText(/^Thank you/)).toBeVisible();
}

test('takes an agent from sign-up to followed-up, exported leads', async ({
  browser,
  openApp,
  stack,
  waitForEmail,
}) => {
  test.slow();
  const email = generateEmail();
  const kioskVisitor = { firstName: 'Maya', lastName: 'Okafor', email: generateEmail() };
  const qrVisitor = { firstName: 'Wei', lastName: 'Zhang', email: generateEmail() };
  const tablet = await openApp();
  const phone = await openApp();

  await test.step('sign up, and log in on a second device', async () => {
    await clickButton(tablet, 'Sign up with email');
    await fillField(tablet, 'Full name', name);
    await submitCredentials(tablet, email, 'Create account');
    await grantPremium(stack.environment, email);

    await phone.getByText('Sign in', { exact: true }).click();
    await submitCredentials(phone, email, 'Sign in');
    await openTab(phone, 'Leads');
  });

  await test.step('add a listing with a photo', async () => {
    await clickButton(tablet, 'Add listing');
    await clickButton(tablet, 'Add photos');
    const [chooser] = await Promise.all([
      tablet.waitForEvent('filechooser'),
      clickButton(tablet, 'Choose from library'),
    ]);
    await chooser.setFiles(getSamplePhotoPath('modern-exterior'));
    await expect(tablet.getByText('Photos · 1 of 30')).toBeVisible();
    await fillField(tablet, 'Address', '48 Ridgeline Terrace, Austin');
    await clickButton(tablet, 'Save');
    await clickButton(tablet, 'Back');
  });

  await test.step('write an email template', async () => {
    await openTab(tablet, 'Settings');
    await tablet.getByRole('button', { name: /^Email templates/ }).click();
    await clickButton(tablet, 'Write my own');
    await fillField(tablet, 'Subject', 'Thanks for visiting {address}');
    await fillField(tablet, 'Message', 'Hi {first_name}, thanks for coming.');
    await clickButton(tablet, 'Save');
    await clickButton(tablet, 'Back');
  });

  const signInUrl = await test.step('schedule an open house and start the kiosk', async () => {
    await openTab(tablet, 'Open Houses');
    await clickButton(tablet, 'Create an open house');
    await fillField(tablet, 'Hours to wait after the end', '0');
    await clickButton(tablet, 'Create open house');
    const url = await scanQrCode(tablet.getByRole('img', { name: 'Sign-in QR code' }));
    await clickButton(tablet, 'Start kiosk');
    await enterPin(tablet);
    await enterPin(tablet);
    await clickButton(tablet, 'Got it');
    return url;
  });

  await test.step('one visitor signs in offline, and another by QR code', async () => {
    await tablet.context().setOffline(true);
    await expect(tablet.getByText('Offline – saving on device')).toBeVisible();
    await submitSignIn(tablet, kioskVisitor);

    const visitorPhone = await browser.newPage();
    await visitorPhone.goto(signInUrl);
    await submitSignIn(visitorPhone, qrVisitor);
    await visitorPhone.close();
  });

  await test.step('both appear once on the second device', async () => {
    await expect(getLeadCard(phone, 'Wei Zhang')).toHaveCount(1);
    await expect(getLeadCard(phone, 'Maya Okafor')).toHaveCount(0);
    await tablet.context().setOffline(false);
    await expect(getLeadCard(phone, 'Maya Okafor')).toHaveCount(1);
  });

  await test.step('end the open house', async () => {
    await clickButton(tablet, 'Exit kiosk');
    await enterPin(tablet);
    await clickButton(tablet, 'More actions');
    await clickButton(tablet.getByRole('dialog'), 'End open house');
    await clickButton(tablet.getByRole('alertdialog'), 'End open house');
  });

  await test.step('both get the follow-up, and opening one shows in the app', async () => {
    expect((await waitForEmail(qrVisitor.email)).text).toContain('Hi Wei, thanks for coming.');
    const mailApp = await browser.newPage();
    await mailApp.setContent((await waitForEmail(kioskVisitor.email)).html);
    await mailApp.close();
    await expect(getLeadCard(phone, 'Maya Okafor')).toContainText('Opened');
    await expect(getLeadCard(phone, 'Wei Zhang')).toContainText('Sent');
  });

  await test.step('export the CSV', async () => {
    await clickButton(phone, 'Export');
    const [download] = await Promise.all([phone.waitForEvent('download'), clickButton(phone, 'Export 2 leads')]);
    const rows = parse(await fs.readFile(await download.path()), { columns: true });
    expect(rows.map((row) => row.email).sort()).toEqual([kioskVisitor.email, qrVisitor.email].sort());
  });
});

const { clickButton, fillField } = require('./fixtures');

/** Clicks `buttonName`, and answers the fake provider's prompt as `email`, or cancels it without one. */
async function answerProviderPrompt(page, buttonName, email) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), clickButton(page, buttonName)]);
  if (email) await fillField(popup, 'Email', email);
  await Promise.all([
    popup.waitForEvent('close'),
    popup.getByRole('button', { name: email ? 'Continue' : 'Cancel' }).click({ noWaitAfter: true }),
  ]);
}

const openLogin = (page) => clickButton(page, 'Already have an account? Sign in');

async function submitLogin(page, email, password) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await clickButton(page, 'Sign in');
}

async function confirmPassword(page, password) {
  await fillField(page, 'Current password', password);
  await clickButton(page, 'Confirm');
}

/** Clicks the row of the current screen whose label starts with `label`. */
const clickRow = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}`) }).click();

module.exports = { answerProviderPrompt, clickRow, confirmPassword, openLogin, submitLogin };

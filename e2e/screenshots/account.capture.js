const { password: PASSWORD } = require('../../dev/demoLogin');
const { answerProviderPrompt, clickRow, confirmPassword, openLogin, submitLogin } = require('../support/account');
const { captureScreen, MAIN_SIZES, VIEWPORTS } = require('../support/capture');
const { clickButton, expect, fillField, generateEmail, openTab, test } = require('../support/fixtures');

const TOUR_STEP_COUNT = 5;

async function captureWithText(page, text, name, options) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name, options);
}

/** Waits until the spotlight has left `previousPath`, and returns its new path. */
async function waitForSpotlight(page, previousPath = '') {
  await expect(page.getByTestId('spotlight')).not.toHaveAttribute('d', previousPath);
  return page.getByTestId('spotlight').getAttribute('d');
}

test('signed-out screens', async ({ openApp }) => {
  const page = await openApp();
  await captureWithText(page, 'Google', 'auth-welcome', { sizes: MAIN_SIZES });

  await clickButton(page, 'Sign up with email');
  await fillField(page, 'Password', 'Tr4ck-Leads!');
  await clickButton(page, 'Create account');
  await fillField(page, 'Password', 'Password1!');
  await captureWithText(page, 'Enter your name.', 'auth-sign-up-errors');
  await fillField(page, 'Full name', 'Dana Whitfield');
  await fillField(page, 'Email', 'dana@larkspur.example');
  await fillField(page, 'Password', 'Tr4ck-Leads!');
  await captureWithText(page, 'Strong', 'auth-sign-up', { sizes: MAIN_SIZES });

  await openLogin(page);
  await submitLogin(page, generateEmail(), 'not the password');
  await captureWithText(page, 'don’t match', 'auth-login-refused');
  await page.context().setOffline(true);
  await clickButton(page, 'Sign in');
  await captureWithText(page, 'can’t be reached', 'auth-login-unreachable');
  await page.context().setOffline(false);
  await clickButton(page, 'Forgot password?');
  await captureWithText(page, 'Reset your password', 'auth-forgot-password');
  await clickButton(page, 'Send reset link');
  await captureWithText(page, 'Check your email', 'auth-reset-link-sent');
});

test('expired session', async ({ createAgent, openApp }) => {
  const client = await createAgent();
  const page = await openApp(client);
  await expect(page.getByText('Add your first listing')).toBeVisible();
  await client.request('POST', '/auth/logout', { refreshToken: client.session.refreshToken });
  await captureWithText(page, 'Your session ended', 'auth-session-expired');
});

for (const [name, contextOptions] of Object.entries({
  phone: {},
  small: { viewport: VIEWPORTS.small },
  tablet: { viewport: VIEWPORTS.tabletLandscape },
})) {
  test(`tour in the ${name} viewport`, async ({ createAgent, openApp }) => {
    const page = await openApp(await createAgent(), { deviceState: { tour: { isActive: true } }, ...contextOptions });
    let path;
    for (let stepNumber = 1; stepNumber <= TOUR_STEP_COUNT; stepNumber++) {
      path = await waitForSpotlight(page, path);
      await captureScreen(page, `tour-${name}-${stepNumber}`);
      await clickButton(page, stepNumber < TOUR_STEP_COUNT ? 'Next' : 'Done');
    }
  });
}

test('account screens', async ({ demo, openApp }) => {
  const page = await openApp(demo.client);
  await openTab(page, 'Settings');
  await clickRow(page, 'Sign-in methods');
  await clickButton(page, 'Link Google');
  await fillField(page, 'Current password', PASSWORD);
  await answerProviderPrompt(page, 'Confirm', generateEmail());
  await expect(page.getByText('Google is linked')).toBeVisible();
  await expect(page.getByText('Google is linked')).toBeHidden();
  await captureScreen(page, 'account-login-methods', { sizes: ['small'] });
  await clickButton(page, 'Unlink Google');
  await captureWithText(page, 'Unlink Google?', 'account-unlink');
  await clickButton(page, 'Cancel');

  await clickRow(page, 'Change email');
  await captureWithText(page, 'Save email', 'account-change-email');
  await clickButton(page, 'Back');
  await clickRow(page, 'Change password');
  await captureWithText(page, 'Save password', 'account-change-password');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');

  await clickRow(page, 'Delete account');
  await captureWithText(page, 'Deleted for good', 'account-delete', { sizes: ['small'] });
  await clickButton(page, 'Continue to delete');
  await confirmPassword(page, 'not the password');
  await captureWithText(page, 'That password isn’t right.', 'account-reauthentication');
  await confirmPassword(page, PASSWORD);
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await captureScreen(page, 'account-delete-confirmation');
  await clickButton(page, 'Delete my account');
  await captureWithText(page, 'were deleted', 'account-deleted');
});

const { clickButton, expect, fillField } = require('./support/fixtures');
const { completeSignIn, fillSignInForm, searchCountries, test } = require('./support/publicPages');
const emailSuggestionCases = require('../server/testdata/email-suggestions.json');

const getField = (page, name) => page.getByRole('textbox', { name, exact: true });

test.beforeEach(({ page, signInForm }) => page.goto(signInForm.path));

test('stores a German number chosen through the country search', async ({ page, signInForm }) => {
  await fillSignInForm(page, { Email: '' });
  await searchCountries(page, 'Ger');
  await expect(page.getByRole('listitem').first()).toContainText('Germany');
  await page.getByRole('button', { name: 'Germany' }).click();
  await page.keyboard.type('030 1234567');
  await expect(getField(page, 'Phone')).toHaveValue('030 1234567');

  await completeSignIn(page);

  expect(await signInForm.listVisitors()).toMatchObject([{ phoneE164: '+49301234567', source: 'qr', consent: false }]);
});

test('finds a country by ISO code, dial code, alias and unaccented name', async ({ page }) => {
  const expectedNames = { de: 'Germany', '+45': 'Denmark', uk: 'United Kingdom', cote: 'Côte d’Ivoire' };
  for (const [query, expectedName] of Object.entries(expectedNames)) {
    await searchCountries(page, query);
    await page.keyboard.press('Enter');

    await expect(page.getByRole('button', { name: `Country: ${expectedName}` })).toBeVisible();
  }
});

test('formats the number as it is typed, and removes a digit on backspace after punctuation', async ({ page }) => {
  const phone = getField(page, 'Phone');
  await phone.pressSequentially('4155550147');
  await expect(phone).toHaveValue('(415) 555-0147');

  await phone.evaluate((input) => input.setSelectionRange('(415)'.length, '(415)'.length));
  await phone.press('Backspace');

  await expect(phone).toHaveValue('(415) 550-147');
});

test('corrects a mistyped email domain on request', async ({ page }) => {
  await fillField(page, 'Email', 'maya@gmial.com');

  await clickButton(page, 'Did you mean maya@gmail.com?');

  await expect(getField(page, 'Email')).toHaveValue('maya@gmail.com');
});

test('suggests the same email addresses as the kiosk', async ({ page }) => {
  await page.clock.install();
  for (const { input, expected } of emailSuggestionCases) {
    await fillField(page, 'Email', input);

    await page.clock.runFor(1000);

    const suggestions = await page.getByRole('button', { name: 'Did you mean' }).allTextContents();
    expect(suggestions, input).toEqual(expected ? [`Did you mean ${expected}?`] : []);
  }
});

test('blocks the submit and focuses a required question that is unanswered', async ({ page, signInForm }) => {
  await fillField(page, 'First name', 'Maya');
  await fillField(page, 'Last name', 'Okafor');
  await fillField(page, 'Email', 'maya@example.com');

  await clickButton(page, 'Sign in');

  await expect(page.getByRole('group')).toHaveAccessibleDescription('Please answer this question.');
  await expect(page.getByRole('radio', { name: 'Yes' })).toBeFocused();
  expect(await signInForm.listVisitors()).toEqual([]);
});

test('keeps the form filled while the phone is offline', async ({ page, context, signInForm }) => {
  await fillSignInForm(page);
  await context.setOffline(true);
  await clickButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('Your details are still here');

  await context.setOffline(false);
  await completeSignIn(page);

  expect(await signInForm.listVisitors()).toMatchObject([{ email: 'maya@example.com' }]);
});

test('stores one visitor when the first response is lost', async ({ page, signInForm }) => {
  await fillSignInForm(page);
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route(signInForm.path, dropResponse, { times: 1 });
  await clickButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();

  await completeSignIn(page);

  expect(await signInForm.listVisitors()).toHaveLength(1);
});

test('does not thank the visitor when a Wi-Fi login page answers', async ({ page, signInForm }) => {
  await fillSignInForm(page);
  await page.route(signInForm.path, (route) => route.fulfill({ contentType: 'text/html', body: '<main>Wi-Fi</main>' }));

  await clickButton(page, 'Sign in');

  await expect(page.getByRole('alert')).toContainText('Your details are still here');
});

test('logs no policy violation on submit', async ({ page }) => {
  const messages = [];
  page.on('console', (message) => messages.push(message.text()));
  await fillSignInForm(page);

  await completeSignIn(page);

  expect(messages).toEqual([]);
});

test('gives the next person a blank form', async ({ page }) => {
  await fillSignInForm(page);
  await page.getByRole('checkbox').check();
  await completeSignIn(page);

  await page.getByRole('link', { name: 'Sign in another person' }).click();

  await expect(getField(page, 'First name')).toBeEmpty();
  await expect(page.getByRole('checkbox')).not.toBeChecked();
});

test('says that the open house has ended, on submit and on reload @acceptance', async ({ page, signInForm }) => {
  const heading = page.getByRole('heading', { name: 'This open house has ended' });
  await fillSignInForm(page);
  await signInForm.client.endOpenHouse(signInForm.openHouse);

  await clickButton(page, 'Sign in');

  await expect(heading).toBeVisible();
  await page.reload();
  await expect(heading).toBeVisible();
});

test('has no field with text under 16 px', async ({ page }) => {
  const fontSizes = await page
    .locator('input, select, textarea')
    .evaluateAll((fields) => fields.map((field) => parseFloat(getComputedStyle(field).fontSize)));

  expect(Math.min(...fontSizes)).toBe(16);
});

test.describe('with JavaScript off', () => {
  test.use({ javaScriptEnabled: false });

  test('keeps the values after an error, and stores the corrected number', async ({ page, signInForm }) => {
    await fillSignInForm(page, { Phone: '12345' });
    await page.getByRole('combobox', { name: 'Country' }).selectOption('DE');
    await clickButton(page, 'Sign in');
    await expect(page.getByText('Please check this number and its country.')).toBeVisible();

    await fillField(page, 'Phone', '030 1234567');
    await completeSignIn(page);

    expect(await signInForm.listVisitors()).toMatchObject([{ firstName: 'Maya', phoneE164: '+49301234567' }]);
  });

  test('stores a second person who uses the Back button', async ({ page, signInForm }) => {
    await fillSignInForm(page);
    await completeSignIn(page);
    await page.goBack();

    await fillSignInForm(page, { 'First name': 'Sam' });
    await completeSignIn(page);

    expect(await signInForm.listVisitors()).toMatchObject([{ firstName: 'Maya' }, { firstName: 'Sam' }]);
  });
});

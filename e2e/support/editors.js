const { clickButton, fillField, openTab } = require('./fixtures');

/** Clicks the button whose label starts with `prefix`, such as a row that also reads out its details. */
const clickRow = (page, prefix) =>
  page
    .getByRole('button', { name: new RegExp(`^${prefix}`) })
    .last()
    .click();

async function openSetting(page, label) {
  await openTab(page, 'Settings');
  await clickRow(page, label);
}

/** Opens the report of the demo account's ended open house, or of the one whose card starts with `street`. */
async function openSellerReport(page, street = '9 Waverly Row') {
  await openTab(page, 'Open Houses');
  await page
    .getByRole('button', { name: new RegExp(`^${street}, .*(ended|live)`) })
    .first()
    .click();
  await clickButton(page, 'Seller report');
}

/** Opens the question sheet and fills it, without submitting. */
async function fillNewQuestion(page, { label, type, options = [] }) {
  await clickButton(page, 'Add a question');
  await fillField(page, 'Question', label);
  await page.getByRole('radio', { name: type }).click();
  for (const [index, option] of options.entries()) {
    if (index >= 2) await clickButton(page, 'Add an option');
    await fillField(page, `Option ${index + 1}`, option);
  }
}

module.exports = { clickRow, fillNewQuestion, openSellerReport, openSetting };

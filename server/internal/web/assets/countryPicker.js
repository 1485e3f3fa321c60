// Replaces the country select with a searchable dialog. The select still holds the submitted value.
const REGIONAL_INDICATOR_OFFSET = 0x1f1a5;
const ALIASES = { GB: 'uk england great britain', US: 'usa america', AE: 'uae', TR: 'turkiye' };

const select = document.getElementById('phoneCountry');
const button = document.getElementById('country-button');
const dialog = document.getElementById('country-dialog');
const search = document.getElementById('country-search');
const list = document.getElementById('country-list');

function readCountry({ value: code, text }) {
  const [, name, dialCode] = text.match(/^(.+) \((\+\d+)\)$/);
  const flag = String.fromCodePoint(...[...code].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET));
  return { code, name, dialCode, flag };
}

function normalizeText(text) {
  return text.normalize('NFD').replace(/\p{M}/gu, '').trim().toLowerCase();
}

// Returns 0 for the best match and -1 for none.
function rankCountry({ code, name, dialCode }, query) {
  const normalizedName = normalizeText(name);
  const dialQuery = query.replace(/^(\+|00)?/, '+');
  return [
    code === select.value && (query === '' || dialCode === dialQuery),
    code.toLowerCase() === query || dialCode === dialQuery || ALIASES[code]?.split(' ').includes(query),
    normalizedName.startsWith(query) || dialCode.startsWith(dialQuery),
    normalizedName.includes(query),
  ].findIndex(Boolean);
}

function createRow(country) {
  const row = document.createElement('li');
  const option = row.appendChild(document.createElement('button'));
  for (const text of [country.flag, country.name, country.dialCode]) {
    option.appendChild(document.createElement('span')).textContent = text;
  }
  option.firstChild.setAttribute('aria-hidden', true);
  option.setAttribute('aria-current', country.code === select.value);
  option.addEventListener('click', () => chooseCountry(country.code));
  return row;
}

function renderList() {
  const query = normalizeText(search.value);
  const matches = [...select.options]
    .map(readCountry)
    .map((country) => ({ ...country, rank: rankCountry(country, query) }))
    .filter(({ rank }) => rank >= 0)
    .sort((first, second) => first.rank - second.rank);
  list.replaceChildren(...matches.map(createRow));
  list.scrollTop = 0;
  document.getElementById('country-empty').hidden = matches.length > 0;
}

function renderButton() {
  const { name, dialCode, flag } = readCountry(select.selectedOptions[0]);
  button.firstChild.textContent = `${flag} ${dialCode}`;
  button.setAttribute('aria-label', `Country: ${name} ${dialCode}`);
}

function chooseCountry(code) {
  select.value = code;
  select.dispatchEvent(new Event('change'));
  dialog.close();
  document.getElementById('phone').focus();
}

button.addEventListener('click', () => {
  search.value = '';
  dialog.showModal();
  renderList();
});
search.addEventListener('input', renderList);
search.addEventListener('keydown', (event) => {
  if (event.key !== 'Enter') return;
  event.preventDefault();
  list.querySelector('button')?.click();
});
dialog.addEventListener('click', (event) => {
  if (event.target === dialog && event.offsetY < 0) dialog.close();
});
select.addEventListener('change', renderButton);
// The browser restores the select's value after the scripts have run.
window.addEventListener('pageshow', renderButton);

renderButton();
select.hidden = true;
button.hidden = false;

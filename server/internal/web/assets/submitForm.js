// Submits without leaving the page, so a lost connection keeps what was typed.
const HTTP_TIMEOUT_MS = 15000;
const CONTACT_FIELDS = ['firstName', 'lastName', 'email', 'phone'];
const CLOSED_STATUSES = [404, 409];
const CONNECTION_FAILURE =
  'We couldn’t reach the server. Your details are still here: check your signal and try again.';

const form = document.getElementById('sign-in');
const button = document.getElementById('submit-button');
const failure = document.getElementById('failure');

function setBusy(isBusy) {
  button.setAttribute('aria-disabled', isBusy);
  button.textContent = isBusy ? 'Signing in…' : 'Sign in';
}

function setFieldError(name, message) {
  document.getElementById(`${name}-error`).textContent = message;
  document.getElementById(name)?.setAttribute('aria-invalid', message !== '');
}

function showFieldErrors(page) {
  for (const name of CONTACT_FIELDS) setFieldError(name, page.getElementById(`${name}-error`).textContent);
  const firstInvalid = page.querySelector('#sign-in [autofocus]');
  document.getElementById('questions').replaceWith(page.getElementById('questions'));
  const target = document.getElementById(firstInvalid?.id) ?? firstInvalid;
  target?.focus({ preventScroll: true });
  target?.scrollIntoView({ block: 'center' });
}

function showPage(page, url) {
  document.title = page.title;
  document.querySelector('main').replaceWith(page.querySelector('main'));
  history.replaceState(null, '', url);
  window.scrollTo(0, 0);
  document.querySelector('[tabindex="-1"]').focus({ preventScroll: true });
}

function showFailure(message) {
  failure.textContent = message;
  button.scrollIntoView({ block: 'nearest' });
}

async function sendForm(signal) {
  const response = await fetch(location.pathname, {
    method: 'POST',
    body: new URLSearchParams(new FormData(form)),
    signal,
  });
  // The parser applies this page's Content-Security-Policy, which refuses another page's stylesheet.
  const html = (await response.text()).replace(/<style>.*?<\/style>/s, '');
  const page = new DOMParser().parseFromString(html, 'text/html');
  // A proxy or a Wi-Fi login page can answer in place of the server.
  const isOwnPage = page.querySelector('main.split, main.centered');
  const isThanked = response.ok && response.url.endsWith('/thanks');
  if (isOwnPage && (isThanked || CLOSED_STATUSES.includes(response.status))) {
    showPage(page, response.url);
  } else if (isOwnPage && response.status === 422) {
    showFieldErrors(page);
  } else {
    showFailure(page.getElementById('reason')?.textContent ?? CONNECTION_FAILURE);
  }
}

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  if (button.getAttribute('aria-disabled') === 'true') return;
  setBusy(true);
  failure.textContent = '';
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), HTTP_TIMEOUT_MS);
  await sendForm(controller.signal).catch(() => showFailure(CONNECTION_FAILURE));
  clearTimeout(timeoutId);
  setBusy(false);
});

form.addEventListener('input', ({ target: { name } }) => {
  if (document.getElementById(`${name}-error`)) setFieldError(name, '');
  if (name === 'phone' && !form.elements.email.value) setFieldError('email', '');
});

import { formatFacts, formatPrice, getStreet } from './listing';
import { formatPhone } from './phone';
import { joinDetails } from './text';
import { LIGHT_THEME } from '../constants/theme';

const HTML_ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };
const LONG_TITLE_LENGTH = 26;
const { colors } = LIGHT_THEME;

// iOS lays a Letter page out at 765 × 990 CSS pixels, the smallest of the renderers; A4 is 794 × 1123.
const STYLES = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { display: flex; align-items: center; justify-content: center; min-height: 99vh; padding: 28px 0; background: ${colors.surface};
  color: ${colors.text}; font: 18px/1.3 -apple-system, system-ui, Roboto, sans-serif; }
main { display: flex; flex-direction: column; width: 696px; height: 924px; overflow: hidden; border: 1px solid ${colors.outline}; border-radius: 28px; }
header { position: relative; flex: 1; display: flex; align-items: flex-end; overflow: hidden; color: ${colors.onPhoto};
  background: linear-gradient(135deg, ${colors.brandGradient.join(', ')}); }
header img { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: cover; }
.caption { position: relative; width: 100%; padding: 64px 36px 26px; }
img + .caption { background: linear-gradient(${colors.photoScrim.join(', ')}); }
.label { position: absolute; top: 28px; left: 36px; padding: 8px 18px; border-radius: 99px; background: ${colors.highlight};
  color: ${colors.onHighlight}; font-size: 16px; font-weight: 800; letter-spacing: 1.5px; text-transform: uppercase; }
h1 { font-size: 46px; line-height: 1.15; font-weight: 800; letter-spacing: -1px; }
h1.long { font-size: 32px; letter-spacing: -0.5px; }
.caption p { margin-top: 4px; font-size: 20px; }
.clamp { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; overflow-wrap: anywhere; }
section { padding: 26px 36px 22px; text-align: center; }
h2 { font-size: 38px; line-height: 1.15; font-weight: 800; letter-spacing: -0.8px; }
section p { margin-top: 4px; color: ${colors.textSecondary}; }
section svg { display: block; width: 264px; height: 264px; margin: 28px auto; }
section b { color: ${colors.accent}; font-size: 20px; overflow-wrap: anywhere; }
footer { padding: 18px 36px; background: ${colors.surfaceMuted}; text-align: center; }
footer b { font-size: 22px; }
footer p { color: ${colors.textSecondary}; font-size: 16px; }
`;

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => HTML_ESCAPES[character]);
}

function describeHome(listing) {
  if (!listing) return { title: 'Welcome. Come on in.', details: 'Please sign in before you look around.' };
  const locality = listing.address.split(',').slice(1).join(',').trim();
  return {
    title: getStreet(listing),
    details: joinDetails(locality, formatPrice(listing.price), formatFacts(listing)),
  };
}

/** Returns the one-page sign for Letter and A4. `qrCodeSvg` is trusted markup; every other value is escaped. */
export function buildSignHtml({ url, qrCodeSvg, agent, listing, photoUri }) {
  const { title, details } = describeHome(listing);
  const agentDetails = joinDetails(
    agent.brokerage,
    agent.phoneE164 && formatPhone(agent.phoneE164),
    agent.licenseNumber && `License ${agent.licenseNumber}`,
  );

  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Open house sign</title>
<style>${STYLES}</style>
</head>
<body>
<main>
  <header>
    ${photoUri ? `<img src="${escapeHtml(photoUri)}" alt="">` : ''}
    <div class="caption">
      <h1 class="clamp${title.length > LONG_TITLE_LENGTH ? ' long' : ''}">${escapeHtml(title)}</h1>
      <p class="clamp">${escapeHtml(details)}</p>
    </div>
    <span class="label">Open house</span>
  </header>
  <section>
    <h2>Scan to sign in</h2>
    <p>Point your phone’s camera at the code. No app needed.</p>
    ${qrCodeSvg}
    <p>or go to <b>${escapeHtml(url.replace(/^https?:\/\//, ''))}</b></p>
  </section>
  <footer>
    <b class="clamp">${escapeHtml(agent.name)}</b>
    <p class="clamp">${escapeHtml(agentDetails)}</p>
  </footer>
</main>
</body>
</html>`;
}

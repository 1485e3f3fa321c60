:root {
  --background-start: #eef4fc;
  --background-end: #dce8f6;
  --highlight: #2b6cc047;
  --surface: #fff;
  --surface-muted: #e8f0f9;
  --input: #f3f7fc;
  --outline: #0c172824;
  --card-outline: #0c17280a;
  --shadow: 0 8px 24px #1b4f8f14;
  --text: #0c1728;
  --text-secondary: #46556c;
  --placeholder: #5f6e85;
  --primary: #1b4f8f;
  --on-primary: #fff;
  --accent: #174a86;
  --tint: #1b4f8f1c;
  --success: #17703f;
  --success-tint: #e3f3ea;
  --warning: #85540f;
  --warning-tint: #fcf0da;
  --danger: #b92b35;
  --danger-tint: #fce9ea;
  --brand: linear-gradient(120deg, #0d2a52, #1b5299);
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --background-start: #0c0a08;
    --background-end: #040404;
    --highlight: #ff8a2b45;
    --surface: #131110;
    --surface-muted: #211d1a;
    --input: #0d0c0b;
    --outline: #ffffff29;
    --card-outline: #ffffff17;
    --shadow: none;
    --text: #f7f4f1;
    --text-secondary: #b5ada5;
    --placeholder: #938c84;
    --primary: #ffb257;
    --on-primary: #241300;
    --accent: #ffb866;
    --tint: #ffb25724;
    --success: #6fdc9e;
    --success-tint: #12271b;
    --warning: #ffd27e;
    --warning-tint: #2b2110;
    --danger: #ff8585;
    --danger-tint: #2e1414;
    --brand: linear-gradient(120deg, #26180c, #0f0c0a);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  min-width: 0;
}

html {
  background: var(--background-end);
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

body {
  min-height: 100dvh;
  background:
    radial-gradient(90% 340px at 60% -140px, var(--highlight), transparent),
    linear-gradient(var(--background-start), var(--background-end));
  color: var(--text);
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2 {
  font-size: 1.75rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

ul,
ol,
fieldset,
legend,
button,
dialog {
  padding: 0;
  border: 0;
  list-style: none;
}

a,
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
  text-decoration: none;
}

button {
  background: none;
  cursor: pointer;
}

img {
  display: block;
  object-fit: cover;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

[tabindex='-1'] {
  outline: 0;
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}

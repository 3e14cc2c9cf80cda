@font-face {
  font-family: 'Roboto Condensed';
  font-weight: 700;
  font-display: swap;
  src: url('fonts/RobotoCondensed-Bold.woff2') format('woff2');
}

:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #fdf7ea;
  --fill: #f3f0e8;
  --border: #e6e1d4;
  --outline: #b9b3a3;
  --text: #1c1b18;
  --muted: #68645b;
  --accent: #1e7a3c;
  --on-accent: #ffffff;
  --accent-soft: #e7f4e8;
  --danger: #c22f20;
  --system-font:
    -apple-system, 'Segoe UI', Roboto, 'Hiragino Sans', 'Yu Gothic UI',
    'Noto Sans CJK JP', system-ui, sans-serif;
  --display-font: 'Roboto Condensed', var(--system-font);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121210;
    --surface: #1d1c18;
    --fill: #2a2823;
    --border: #35332c;
    --outline: #5e5a4f;
    --text: #f4f1e8;
    --muted: #aba698;
    --accent: #74d38e;
    --on-accent: #08240f;
    --accent-soft: #1a3122;
    --danger: #ff8a7a;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font: 0.9375rem/1.5 var(--system-font);
  overflow-wrap: anywhere;
  word-break: auto-phrase;
  -webkit-text-size-adjust: 100%;
}

h1 {
  font: 700 1.875rem/1.2 var(--display-font);
}
h1:lang(ja) {
  font-size: 1.625rem;
  line-height: 1.35;
}
h2 {
  font-size: 1.0625rem;
}
h3 {
  font-size: 0.9375rem;
}
a {
  color: var(--accent);
  font-weight: 600;
  text-underline-offset: 3px;
}
.muted {
  color: var(--muted);
}
.caption {
  color: var(--muted);
  font-size: 0.8125rem;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

/* Page frame */

.site-header {
  background: var(--surface);
  border-bottom: 1px solid var(--border);
}
.site-header > div,
main,
.site-footer {
  width: 100%;
  max-width: 44rem;
  margin-inline: auto;
  padding-inline: 16px;
}
.site-header > div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 56px;
}
.wordmark {
  display: flex;
  align-items: center;
  gap: 8px;
  font: 700 1.375rem/1 var(--display-font);
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 24px;
  padding-block: 24px;
}
.site-footer {
  padding-bottom: 24px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.stack.tight {
  gap: 8px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.row > .grow {
  flex: 1;
  min-width: 0;
}
.actions {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(10.5rem, 1fr));
  gap: 8px;
}
.actions.wide {
  grid-template-columns: repeat(auto-fit, minmax(min(14rem, 100%), 1fr));
}

/* Components */

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
}
.card.surface {
  background: var(--surface);
}
.card hr {
  border: 0;
  border-top: 1px solid var(--border);
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: var(--fill);
}
.tile.accent {
  background: var(--accent-soft);
  color: var(--accent);
}
.tile .icon {
  width: 24px;
  height: 24px;
}
.chip {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 10px;
  background: var(--fill);
  font-size: 0.8125rem;
  font-weight: 600;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 8px 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: none;
  color: var(--text);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.primary {
  min-height: 52px;
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 1.0625rem;
}
.button.danger {
  color: var(--danger);
}
.button.primary.danger {
  background: var(--danger);
  color: var(--background);
}
form > .button {
  width: 100%;
}

.link {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.link.centered {
  align-self: center;
}
.button:active,
.link:active {
  opacity: 0.7;
}

@media (hover: hover) {
  .button:not(.primary):hover {
    background: var(--fill);
  }
  .button.primary:hover {
    filter: brightness(1.1);
  }
  .link:hover {
    text-decoration: underline;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .button,
  .link {
    transition:
      background-color 150ms,
      filter 150ms,
      opacity 150ms;
  }
}

.notice {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: 12px;
  background: var(--fill);
}
.notice .icon {
  margin-top: 1px;
}
.notice.success {
  background: var(--accent-soft);
}
.notice.success .icon {
  color: var(--accent);
}
.notice.error {
  background: color-mix(in srgb, var(--danger) 10%, var(--background));
  color: var(--danger);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}
.field label {
  font-weight: 600;
}
.field-control {
  position: relative;
}
/* Below 16px, iOS zooms the page when a field gets focus. */
.field-control input {
  width: 100%;
  min-height: 48px;
  padding: 8px 12px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}
.field-control input:focus {
  border-color: var(--accent);
  outline: 1px solid var(--accent);
  outline-offset: 0;
}
.field-control input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.field-control input[name='password'] {
  padding-right: 4.5rem;
}
.field-control .link {
  position: absolute;
  inset: 0 0 0 auto;
  padding-inline: 12px;
}
.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
}

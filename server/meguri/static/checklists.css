.color-badge {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  color: #000000;
  font: 700 0.9375rem/1 var(--display-font);
}
.color-1 {
  background: #ff944a;
}
.color-2 {
  background: #ff00ff;
}
.color-3 {
  background: #fff700;
}
.color-4 {
  background: #00b54a;
}
.color-5 {
  background: #00b5ff;
}
.color-6 {
  background: #9c529c;
  color: #ffffff;
}
.color-7 {
  background: #0000ff;
  color: #ffffff;
}
.color-8 {
  background: #00ff00;
}
.color-9 {
  background: #ff0000;
}

.back-link {
  margin: -12px 0 0 -6px;
  gap: 2px;
}
.edition-title {
  font-size: 1.0625rem;
}
.entry-count {
  font: 700 1.375rem/1.2 var(--display-font);
}
.color-counts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 4px 0 0;
  list-style: none;
}
.color-counts li {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 4px 12px 4px 4px;
  border-radius: 18px;
  background: var(--fill);
  font-weight: 600;
}

.download-link {
  padding-inline: 8px;
}
.upload-form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
.upload-form .field {
  flex: 99 1 18rem;
  min-width: 0;
}
.upload-form > .button {
  flex: 1 1 auto;
  width: auto;
}
.upload-form input[type='file'] {
  width: 100%;
  min-height: 48px;
  padding: 5px;
  border: 1px dashed var(--outline);
  border-radius: 12px;
  color: var(--muted);
  font: inherit;
  cursor: pointer;
}
.upload-form input::file-selector-button {
  height: 36px;
  margin-right: 12px;
  padding-inline: 12px;
  border: 0;
  border-radius: 8px;
  background: var(--fill);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.button.accent {
  border-color: var(--accent);
  background: var(--accent-soft);
  color: var(--accent);
}

.circle-list {
  padding: 0;
  list-style: none;
}
.circle-row {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
}
.circle-row + .circle-row,
.row-group .circle-row {
  border-top: 1px solid var(--border);
}
.circle-row > div {
  flex: 1;
  min-width: 0;
}
.space-code {
  margin-right: 4px;
  font: 700 1.0625rem/1.5 var(--display-font);
}
.circle-name {
  font-weight: 600;
}
.memo {
  margin-top: 4px;
  padding: 6px 10px;
  border-radius: 10px;
  background: var(--fill);
  white-space: pre-wrap;
  word-break: normal;
}
.memo-label {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

.pagination {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  align-items: center;
}
.pagination p {
  grid-column: 2;
}
.pagination [rel='next'] {
  justify-content: end;
}

.totals {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  text-align: center;
}
.totals div {
  display: flex;
  flex-direction: column-reverse;
}
.totals div + div {
  border-left: 1px solid var(--border);
}
.totals dd {
  font: 700 1.875rem/1.2 var(--display-font);
}

.row-group {
  padding: 0;
}
.row-group summary {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 16px;
  border-radius: 16px;
  list-style: none;
  cursor: pointer;
}
.row-group summary:active {
  background: var(--fill);
}
.row-group summary::-webkit-details-marker {
  display: none;
}
.row-group summary > :first-child {
  display: grid;
  flex: 1;
}
.row-group summary .chip {
  flex: none;
}
.row-group summary .icon {
  color: var(--muted);
  rotate: -90deg;
}
.row-group[open] summary .icon {
  rotate: 90deg;
}

.confirmation-bar {
  position: sticky;
  bottom: 0;
  display: flex;
  gap: 8px;
  margin: 0 -16px;
  padding: 12px 16px;
  border-top: 1px solid var(--border);
  background: var(--background);
}
.confirmation-bar > .button {
  flex: 1 0 auto;
  width: auto;
  padding-inline: 12px;
}
.confirmation-bar > .button.primary {
  flex: 3 1 auto;
}

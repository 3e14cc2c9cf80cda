/* A page with one form or message: the hall drawing is above it on a phone, beside it on a desktop. */

.form-page .site-header {
  border: 0;
}
.form-page :is(.site-header > div, main, .site-footer) {
  max-width: 28rem;
}
.hall {
  height: 120px;
  overflow: hidden;
  border-bottom: 1px solid var(--border);
  background: var(--surface);
}
.hall svg {
  display: block;
  width: 100%;
  height: 100%;
  mask-image: linear-gradient(transparent, #000 25%);
}
.hall text {
  text-anchor: middle;
  dominant-baseline: central;
}
.hall-table {
  fill: var(--background);
  stroke: var(--outline);
}
.hall-number {
  fill: var(--muted);
  font-size: 12px;
}
.hall-block {
  fill: var(--accent);
  font: 700 26px var(--display-font);
}
.hall-route {
  fill: none;
  stroke: var(--accent);
  stroke-width: 5;
  stroke-dasharray: 1 11;
  stroke-linecap: round;
}
.hall-pin {
  stroke: var(--background);
  stroke-width: 3;
  filter: drop-shadow(0 2px 3px rgb(0 0 0 / 25%));
}
.hall-pin-number {
  fill: #000;
  font: 700 19px var(--display-font);
}

@media (max-width: 899px) and (max-height: 620px),
  (min-width: 520px) and (max-width: 899px) {
  .hall {
    height: 0;
  }
}

@media (min-width: 900px) {
  .form-page {
    display: grid;
    grid-template: auto 1fr auto / 1fr 1fr;
  }
  .form-page .site-header {
    padding-top: 16px;
    background: none;
  }
  .form-page main {
    justify-content: center;
  }
  .hall {
    position: relative;
    grid-area: 1 / 1 / 4;
    height: auto;
    border-right: 1px solid var(--border);
    border-bottom: 0;
  }
  .hall svg {
    position: absolute;
    mask-image: linear-gradient(transparent, #000 30% 70%, transparent);
  }
}

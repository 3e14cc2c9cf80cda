// Every page works without this script.

const RESUBMIT_DELAY_MS = 1000;

for (const toggle of document.querySelectorAll('[data-password-toggle]')) {
  const input = document.getElementById(toggle.getAttribute('aria-controls'));
  toggle.hidden = false;
  toggle.addEventListener('click', () => {
    const isMasked = input.type === 'password';
    input.type = isMasked ? 'text' : 'password';
    toggle.textContent = isMasked
      ? toggle.dataset.hideText
      : toggle.dataset.showText;
  });
}

// The second request of a double tap would find a single-use link already used.
let lastSubmitTime = -Infinity;
document.addEventListener('submit', event => {
  if (event.timeStamp - lastSubmitTime < RESUBMIT_DELAY_MS) {
    event.preventDefault();
  } else {
    lastSubmitTime = event.timeStamp;
  }
});

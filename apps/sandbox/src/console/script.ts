/**
 * All that runs in the browser. A form is posted and its answer shown in its section's status line,
 * and each `data-live` region is fetched again every second. The server has escaped every fragment.
 */
export const SCRIPT = /* js */ `
const shown = new WeakMap();

async function refreshRegion(region) {
  const markup = await (await fetch(region.dataset.live)).text();
  if (shown.get(region) === markup) return;
  shown.set(region, markup);
  const focusedId = region.contains(document.activeElement) ? document.activeElement.id : '';
  region.innerHTML = markup;
  document.getElementById(focusedId)?.focus();
}

async function refresh() {
  const regions = [...document.querySelectorAll('[data-live]')];
  const results = await Promise.allSettled(regions.map(refreshRegion));
  document.getElementById('stopped').hidden = results.every(({ status }) => status === 'fulfilled');
}

addEventListener('submit', async (event) => {
  event.preventDefault();
  const { target: form, submitter } = event;
  const answer = form.closest('section').querySelector('.answer');
  answer.textContent = 'Working…';
  answer.innerHTML = await fetch(submitter?.getAttribute('formaction') ?? form.action, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(new FormData(form, submitter))),
  }).then((response) => response.text(), () => 'The sandbox did not answer.');
  await refresh();
});

addEventListener('change', ({ target }) => target.type === 'radio' && target.form.requestSubmit());

(async function poll() {
  if (!document.hidden) await refresh();
  setTimeout(poll, 1000);
})();
`;

import { html } from 'hono/html';

/** What `html` makes. It escapes every value put into it but more of the same. */
export type Markup = ReturnType<typeof html>;

type Tone = 'plain' | 'positive' | 'caution' | 'danger';

export const chip = (tone: Tone, words: string) => html`<span class="chip ${tone}">${words}</span>`;

export const banner = (tone: Tone, words: string) => html`<p class="banner ${tone}">${words}</p>`;

export const rows = <Item>(items: Item[], whenEmpty: string, draw: (item: Item) => Markup) =>
  items.length === 0
    ? html`<p class="empty">${whenEmpty}</p>`
    : html`<ul class="rows">
        ${items.map((item) => html`<li>${draw(item)}</li>`)}
      </ul>`;

export const field = (label: string, name: string, { value = '', example = '' }) =>
  html`<label class="field">
    ${label}
    <input name="${name}" value="${value}" placeholder="${example}" autocomplete="off" />
  </label>`;

export const select = (label: string, name: string, options: [value: string, words: string][]) =>
  html`<label class="field">
    ${label}
    <select name="${name}">
      ${options.map(([value, words]) => html`<option value="${value}">${words}</option>`)}
    </select>
  </label>`;

export const checkbox = (label: string, name: string) =>
  html`<label class="check"><input type="checkbox" name="${name}" />${label}</label>`;

/** Where the answer to a section's forms appears. */
export const ANSWER = html`<div class="answer" role="status"></div>`;

export const section = (title: string, caption: string, content: Markup) =>
  html`<section aria-label="${title}">
    <div>
      <h2>${title}</h2>
      <p class="caption">${caption}</p>
    </div>
    ${content}
  </section>`;

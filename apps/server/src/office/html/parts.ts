import { formatWon, seoulDateTime } from '@wallet/contract';
import { html } from 'hono/html';

/** Markup. Whatever else goes into an `html` template is escaped. */
export type Html = ReturnType<typeof html>;
export type Content = Html | string | number | false | null | undefined | Content[];

export const money = (amount: number): string => formatWon(amount, 'en');

export const moment = (at: Date): Html =>
  html`<time datetime="${at.toISOString()}">${seoulDateTime(at)}</time>`;

/** `transfer_out` reads "Transfer out", and `transactionId` "Transaction id". */
export const inWords = (name: string): string =>
  name
    .replace(/[_-]|(?=[A-Z])/g, ' ')
    .toLowerCase()
    .replace('topup', 'top-up')
    .replace(/\bpin\b|^./g, (capitals) => capitals.toUpperCase());

export const link = (path: string, text: Content): Html => html`<a href="${path}">${text}</a>`;

/** The end of an id is its random part, and enough to match it by eye. */
export const idTail = (id: string): string => `…${id.slice(-8)}`;

export const memberLink = ({ memberId }: { memberId: string | null }): Content =>
  memberId && link(`/members/${memberId}`, `Member ${idTail(memberId)}`);

export const buttons = (...links: Content[]): Content =>
  links.some(Boolean) && html`<div class="buttons">${links}</div>`;

export const olderLink = (next: string | null): Content =>
  buttons(next && link(`?cursor=${next}`, 'Older'));

export const card = (title: string, ...content: Content[]): Html =>
  html`<section class="card">
    <h2>${title}</h2>
    ${content}
  </section>`;

/** Leaves out the facts that do not apply. */
export function facts(named: Record<string, Content>): Html {
  const rows = Object.entries(named).map(
    ([name, fact]) =>
      fact &&
      html`<div>
        <dt>${name}</dt>
        <dd>${fact}</dd>
      </div>`
  );
  return html`<dl>${rows}</dl>`;
}

/** Each column's heading, and how to fill its cells. */
export type Columns<Item> = Record<string, (item: Item) => Content>;

/** A card that holds a table. */
export function listing<Item>(
  title: string,
  items: readonly Item[],
  columns: Columns<Item>,
  ...footer: Content[]
): Html {
  if (items.length === 0) return card(title, html`<p class="muted">None.</p>`, footer);
  const headings = Object.keys(columns).map((name) => html`<th scope="col">${name}</th>`);
  const cellsOf = (item: Item) =>
    Object.values(columns).map((cell) => html`<td>${cell(item)}</td>`);
  const row = (cells: Html[]) =>
    html`<tr>
      ${cells}
    </tr>`;
  return card(
    title,
    html`<div class="scroller" role="group" aria-label="${title}" tabindex="0">
      <table>
        <thead>
          ${row(headings)}
        </thead>
        <tbody>
          ${items.map(cellsOf).map(row)}
        </tbody>
      </table>
    </div>`,
    footer
  );
}

export const confirmation = (words: string): Html =>
  html`<p class="done" role="status">${words}</p>`;

import { formatPhone, formatWon, seoulDateTime } from '@wallet/contract';
import { html } from 'hono/html';

import type { Line } from '../carrier/lines';
import type { Context } from '../context';
import type { ReceivedMail } from '../mail';
import { MODE_CHOICES, readModes, type Party } from '../modes';
import type { Credit } from '../points';
import type { Charge } from '../provider';
import { listTexts, type ReceivedText } from '../texts/inbox';
import { chip, rows, type Markup } from './parts';

const ROWS_SHOWN = 20;

const PARTY_NAMES: [Party, string][] = [
  ['alpha', 'Carrier alpha'],
  ['beta', 'Carrier beta'],
  ['texts', 'Text gateway'],
  ['mail', 'Mail server'],
  ['provider', 'Top-up provider'],
  ['points', 'Points partner'],
];

/** The parts of the page that keep themselves up to date. */
export const REGIONS = {
  async code(context) {
    for (const { phone, text } of (await listTexts(context, {}, ROWS_SHOWN)).items) {
      const code = /(?<!\d)\d{6}(?!\d)/.exec(text)?.[0];
      if (code)
        return html`<div class="code">
          Latest code, for ${formatPhone(phone)}
          <p class="figure copy">${code}</p>
        </div>`;
    }
    return html``;
  },
  async texts(context) {
    const { items } = await listTexts(context, {}, ROWS_SHOWN);
    return rows(items, 'No texts yet. Join in the app, and the code appears here.', textRow);
  },
  async mail({ store }) {
    const { items } = await store.page<ReceivedMail>('mail', {}, ROWS_SHOWN);
    return rows(items, 'No mail yet. A top-up sends a receipt.', mailRow);
  },
  async lines({ store }) {
    const { items } = await store.page<Line>('lines', {}, ROWS_SHOWN);
    return rows(items, 'No lines yet.', lineRow);
  },
  async charges({ store }) {
    const { items } = await store.page<Charge>('charges', {}, ROWS_SHOWN);
    return rows(items, 'No charges yet. Top up in the app.', chargeRow);
  },
  async credits({ store }) {
    const { items } = await store.page<Credit>('credits', {}, ROWS_SHOWN);
    return rows(items, 'No points yet. Link a points card in the app, then pay.', creditRow);
  },
  async modes(context) {
    const modes = await readModes(context);
    return html`<div class="stack">
      ${PARTY_NAMES.map(([party, name]) => modeChoices(party, name, modes[party]))}
    </div>`;
  },
  clock: async ({ now }) => html`<p class="figure">${seoulDateTime(await now())}</p>`,
} satisfies Record<string, (context: Context) => Markup>;

export type RegionName = keyof typeof REGIONS;

const heading = (to: string, receivedAt: Date | string) =>
  html`<p class="row apart">
    <b>${to}</b><span class="caption">${seoulDateTime(new Date(receivedAt))}</span>
  </p>`;

const bubble = (text: string) => html`<p class="bubble">${text}</p>`;

const textRow = ({ phone, text, receivedAt }: ReceivedText) =>
  html`${heading(formatPhone(phone), receivedAt)}${bubble(text)}`;

const mailRow = ({ to, subject, text, receivedAt }: ReceivedMail) =>
  html`${heading(to, receivedAt)}${bubble(`${subject}\n\n${text}`)}`;

const creditRow = ({ points, cardNumber }: Credit) =>
  html`<b>${points} points</b> to the card ending in ${cardNumber.slice(-4)}`;

function lineRow(line: Line) {
  const phone = formatPhone(line.phone);
  return html`<form class="row apart" action="/console/change-sim">
    <div>
      <p class="row">
        <b class="copy">${line.name}</b>
        ${chip('plain', line.carrier)} ${!line.checkable && chip('danger', 'cannot be checked')}
        ${line.changedHandsOn && chip('caution', `new holder ${line.changedHandsOn}`)}
        ${line.simChangedAt && chip('caution', `SIM changed ${seoulDateTime(line.simChangedAt)}`)}
      </p>
      <p class="caption">
        <span class="copy">${line.birthDate}</span> · <span class="copy">${phone}</span>
      </p>
    </div>
    <button id="sim-${phone}" name="phone" value="${phone}" aria-label="Change SIM of ${phone}">
      Change SIM
    </button>
  </form>`;
}

const chargeRow = ({ reference, amount, result, silent, cancelled }: Charge) =>
  html`<form class="row apart" action="/console/call-back">
    <p class="row">
      <b>${amount === null ? 'Never charged' : formatWon(amount, 'en')}</b>
      ${result && chip(result === 'approved' ? 'positive' : 'danger', result)}
      ${result && silent && chip('caution', 'callback withheld')}
      ${cancelled && chip('danger', 'cancelled')}
    </p>
    ${result && html`<button id="charge-${reference}" name="reference" value="${reference}">Send its callback</button>`}
  </form>`;

const modeChoices = (party: Party, name: string, current: string) =>
  html`<form action="/console/set-mode">
    <fieldset>
      <legend>${name}</legend>
      <div class="row">
        ${MODE_CHOICES[party].map((mode) => modeChoice(party, mode, mode === current))}
      </div>
    </fieldset>
  </form>`;

const modeChoice = (party: Party, mode: string, isSet: boolean) =>
  html`<label class="choice">
    <input
      type="radio"
      id="${party}-${mode}"
      name="${party}"
      value="${mode}"
      ${isSet && 'checked'} />
    ${mode}
  </label>`;

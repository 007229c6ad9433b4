import { html } from 'hono/html';

import { CARRIERS } from '../carrier/lines';
import type { Context, Till, WalletLink } from '../context';
import { ANSWER, checkbox, field, section, select, type Markup } from './parts';
import { REGIONS, type RegionName } from './regions';

const STEPS = [
  [
    'Get a line',
    'Use one of the lines below, or register one in any name.',
    '아래 회선을 고르거나 새 회선을 등록하세요.',
  ],
  [
    'Join in the app',
    'Give the same name, birth date and number. A second tab is a second phone.',
    '같은 이름, 생년월일, 번호로 앱에서 가입하세요.',
  ],
  [
    'Read the code',
    'It appears on this page under Texts. Nothing reaches a real phone.',
    '인증번호는 이 페이지의 Texts에 나타납니다.',
  ],
];

const CLOCK_STEPS = {
  '1 minute': 60,
  '3 minutes': 180,
  '1 hour': 3600,
  '1 day': 86_400,
  '7 days': 604_800,
  '31 days': 2_678_400,
};

const ANY_CARD = '4242 4242 4242 4242';

const live = (context: Context, name: RegionName, attributes?: Markup) =>
  html`<div data-live="/console/${name}" ${attributes}>${REGIONS[name](context)}</div>`;

const liveList = (context: Context, name: RegionName) =>
  live(context, name, html`class="scroll" tabindex="0" role="group" aria-label="Latest ${name}"`);

export async function drawPage(context: Context): Promise<Markup> {
  const wallet = await context.wallet;
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Ssamji sandbox</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/console/style.css" />
        <script type="module" src="/console/script.js"></script>
      </head>
      <body>
        ${header(wallet)}
        <main class="frame">
          <div class="stack">
            ${lines(context)}${till(await wallet.listTills())}${modes(context)}
          </div>
          <div class="stack">
            ${texts(context)}${clock(context)}${mail(context)}${topUps(context)}${points(context)}${office(wallet)}
          </div>
        </main>
      </body>
    </html>`;
}

const header = ({ url }: WalletLink) =>
  html`<header>
    <div class="frame">
      <div class="row apart">
        <div>
          <h1>Ssamji sandbox</h1>
          <p>You play the world outside the wallet: carriers, phones, the bank and the shops.</p>
        </div>
        <a class="button main" href="${url}" target="_blank" rel="noopener">Open the app</a>
      </div>
      <ol class="steps">
        ${STEPS.map(
          ([title, english, korean], at) =>
            html`<li>
              <b>${at + 1}. ${title}</b>
              <p>${english}</p>
              <p lang="ko">${korean}</p>
            </li>`
        )}
      </ol>
      <p id="stopped" class="banner danger" role="alert" hidden>
        The sandbox has stopped. Start it again, and this page carries on.
      </p>
    </div>
  </header>`;

const lines = (context: Context) =>
  section(
    'Phone lines',
    'What the carriers have on record. Only the holder of one of these lines can join.',
    html`<form class="stack" action="/console/set-line">
        <div class="fields">
          ${field('Name', 'name', { example: '김철수 or JOHN DOE' })}
          ${field('Birth date', 'birthDate', { example: 'YYYY-MM-DD' })}
          ${field('Mobile number', 'phone', { example: 'Empty for a new one' })}
          ${select(
            'Carrier',
            'carrier',
            CARRIERS.map((name) => [name, name])
          )}
          ${checkbox('The number changed hands today', 'newHolder')}
          ${checkbox('The line cannot be checked', 'uncheckable')}
        </div>
        <button class="main">Register the line</button>
      </form>
      ${ANSWER}${liveList(context, 'lines')}`
  );

const texts = (context: Context) =>
  section(
    'Texts',
    'What every phone has received, newest first.',
    html`${live(context, 'code', html`role="status"`)}${liveList(context, 'texts')}`
  );

const mail = (context: Context) =>
  section('Mail', 'Receipts and security notices, to any address.', liveList(context, 'mail'));

const topUps = (context: Context) =>
  section(
    'Top-ups',
    `The provider takes the card ${ANY_CARD}, or any bank account of 10 to 14 digits.`,
    html`${ANSWER}${liveList(context, 'charges')}`
  );

const points = (context: Context) =>
  section('Points', `The partner takes the points card ${ANY_CARD}.`, liveList(context, 'credits'));

const modes = (context: Context) =>
  section(
    'Trouble',
    'Make a party slow, take it down, or have it say no.',
    html`${live(context, 'modes')}${ANSWER}`
  );

const clock = (context: Context) =>
  section(
    'Clock',
    'The time in Seoul. It only moves forward, and what falls due on the way happens in order.',
    html`${live(context, 'clock')}
      <form class="row" action="/console/advance">
        ${Object.entries(CLOCK_STEPS).map(([words, seconds]) => html`<button name="seconds" value="${seconds}">+ ${words}</button>`)}
      </form>
      ${ANSWER}`
  );

const describeTill = ({ name, discountRate, pointsEligible }: Till) =>
  [name, discountRate > 0 && `${discountRate}% off`, pointsEligible && 'points']
    .filter(Boolean)
    .join(' · ');

const till = (tills: Till[]) =>
  section(
    'Till',
    'Charge the code on the Pay tab of the app, or show a QR for the member to scan.',
    html`<form class="stack" action="/console/charge-code">
        ${select(
          'Merchant',
          'merchantId',
          tills.map((each) => [each.merchantId, describeTill(each)])
        )}
        <div class="fields">
          ${field('Price in won', 'price', { value: '4,000' })}
          ${field('Pay code', 'code', { example: '20 digits' })}
        </div>
        ${checkbox('This item gets no discount', 'fullPrice')}
        <div class="row">
          <button class="main">Charge the code</button>
          <button formaction="/console/show-qr">Show a QR</button>
        </div>
      </form>
      ${ANSWER}`
  );

const office = ({ officeUrl, operator }: WalletLink) =>
  section(
    'Back office',
    'Where support operators find members, lift locks and work through cases.',
    html`<p>Operator <b class="copy">${operator.name}</b></p>
      <p>Password <b class="copy">${operator.password}</b></p>
      <a class="button" href="${officeUrl}" target="_blank" rel="noopener">Open the back office</a>`
  );

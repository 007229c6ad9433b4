import { randomUUID } from 'node:crypto';

import {
  API_PREFIX,
  formatWon,
  idField,
  parseAmount,
  routes,
  type Approval,
  type Problem,
  type ReplyOf,
  type Route,
  type TillRequest,
} from '@wallet/contract';
import { html } from 'hono/html';
import { renderSVG } from 'uqr';

import type { Context } from '../context';
import { reject, Rejection } from '../http';
import { readTyped, type Form } from './forms';
import { banner, type Markup } from './parts';

const QUIET_ZONE_MODULES = 4;

/** Calls the wallet's API as the merchant's till, as a real one would. */
async function callAsTill<R extends Route>(
  context: Context,
  { merchantId, id }: Form,
  route: R,
  body?: object
): Promise<ReplyOf<R>> {
  const wallet = await context.wallet;
  const till = (await wallet.listTills()).find((each) => each.merchantId === merchantId);
  if (!till) reject(404, 'not_found');
  const path = route.path.replace(':id', () => idField().required().validateSync(id));
  const response = await fetch(wallet.url + API_PREFIX + path, {
    method: route.method,
    headers: { authorization: `Bearer ${till.key}`, 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (response.ok) return (await response.json()) as ReplyOf<R>;
  const problem = (await response.json()) as Problem;
  throw new Rejection(problem.status, problem.code, problem);
}

const saleOf = (form: Form) => ({
  reference: randomUUID(),
  items: [{ price: readTyped(form, 'price', parseAmount), quantity: 1, eligible: !form.fullPrice }],
});

const approved = ({ amount, discount, pointsEarned }: Approval) =>
  banner(
    'positive',
    `Approved: ${formatWon(amount, 'en')} charged, ${formatWon(discount, 'en')} off, ${pointsEarned} points.`
  );

export async function chargeCode(context: Context, form: Form): Promise<Markup> {
  const sale = { code: form.code, ...saleOf(form) };
  return approved(await callAsTill(context, form, routes.chargePayToken, sale));
}

export async function showQr(context: Context, form: Form): Promise<Markup> {
  const request = await callAsTill(context, form, routes.openTillRequest, saleOf(form));
  const query = new URLSearchParams({ merchantId: form.merchantId ?? '', id: request.id });
  return html`<div data-live="/console/qr?${query.toString()}">${drawRequest(request)}</div>`;
}

export const followQr = async (context: Context, which: Form): Promise<Markup> =>
  drawRequest(await callAsTill(context, which, routes.readTillRequest));

function drawRequest({ status, approval, amount, qr }: TillRequest): Markup {
  if (approval) return approved(approval);
  if (status === 'expired') return banner('caution', 'The QR expired unpaid.');
  const picture = encodeURIComponent(renderSVG(qr, { border: QUIET_ZONE_MODULES }));
  return html`${banner('plain', `Waiting for a member to pay ${formatWon(amount, 'en')}.`)}
    <img class="qr" alt="The merchant's QR" src="data:image/svg+xml,${picture}" />
    <p class="caption copy">${qr}</p>`;
}

import { randomBytes, randomUUID } from 'node:crypto';

import {
  after,
  API_PREFIX,
  choiceField,
  integerField,
  routes,
  SECOND_MS,
  shape,
  stringField,
} from '@wallet/contract';
import { Webhook } from 'standardwebhooks';

import { secondsField } from './clock';
import type { Context, Environment } from './context';
import { listQuery, reject } from './http';
import { isCardNumber, Partner } from './partner';

const CALLBACK_DELAY_SECONDS = 1;
const CALLBACK_TIMEOUT_MS = 10_000;
const RESULTS = ['approved', 'declined'] as const;

export interface Callback {
  reference: string;
  amount: number;
  result: (typeof RESULTS)[number];
}

/** It has no amount or result when its cancellation came first, and then nothing is ever charged. */
export interface Charge {
  reference: string;
  amount: number | null;
  result: Callback['result'] | null;
  /** No callback goes out unless one is asked for. */
  silent: boolean;
  cancelled: boolean;
}

const referenceSchema = shape({ reference: stringField().required() });
const sourceSchema = shape({
  kind: choiceField(['card', 'bank']).required(),
  number: stringField().required(),
});
const chargeSchema = shape({
  reference: stringField().required(),
  sourceId: stringField().required(),
  amount: integerField().min(1).required(),
});
const extraCallbackSchema = shape({
  reference: stringField().required(),
  result: choiceField(RESULTS),
  amount: integerField(),
  delaySeconds: secondsField(),
});

/** The top-up provider: it charges once per reference and tells the result by signed callback. */
export class Provider {
  readonly #secret = `whsec_${randomBytes(24).toString('base64')}`;
  readonly #partner: Partner<'provider'>;

  constructor(private readonly context: Context) {
    this.#partner = new Partner(context, 'provider');
    this.#serveWallet();

    const readQuery = listQuery({ reference: stringField() });
    context.http.get('/charges', (request) => context.store.page('charges', readQuery(request)));
    context.http.post('/charges/callback', ({ body }) => this.callBackAgain(body));
  }

  environment(url: string): Environment {
    return { ...this.#partner.environment(url), PROVIDER_CALLBACK_SECRETS: this.#secret };
  }

  /** Resolves with the status of the wallet's answer. */
  async callBack(callback: Callback): Promise<number> {
    const [id, sentAt, body] = [randomUUID(), new Date(), JSON.stringify(callback)];
    const { url } = await this.context.wallet;
    const response = await fetch(url + API_PREFIX + routes.reportCharge.path, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / SECOND_MS)),
        'webhook-signature': new Webhook(this.#secret).sign(id, sentAt, body),
      },
      body,
      signal: AbortSignal.timeout(CALLBACK_TIMEOUT_MS),
    });
    await response.arrayBuffer();
    return response.status;
  }

  /** One more callback for a charge, true to it or not. A delayed one has no `status` yet. */
  async callBackAgain(asked: unknown): Promise<{ status: number | null }> {
    const { reference, amount, result, delaySeconds } = extraCallbackSchema.validateSync(asked);
    const [charge] = (await this.context.store.page<Charge>('charges', { reference })).items;
    if (!charge?.amount || !charge.result) reject(404, 'not_found');
    const callback = {
      reference,
      amount: amount ?? charge.amount,
      result: result ?? charge.result,
    };
    if (!delaySeconds) return { status: await this.callBack(callback) };
    await this.#callBackIn(delaySeconds, callback);
    return { status: null };
  }

  async #callBackIn(seconds: number, callback: Callback): Promise<void> {
    const wallet = await this.context.wallet;
    await wallet.scheduleCallback(callback, after(wallet.now(), seconds * SECOND_MS));
  }

  #serveWallet(): void {
    const { store } = this.context;
    this.#partner.serve('/sources', sourceSchema, ({ kind, number }) => {
      const exists = kind === 'card' ? isCardNumber(number) : /^\d{10,14}$/.test(number);
      return exists ? { id: `${kind}_${randomUUID()}` } : reject(422, 'unknown_source');
    });

    this.#partner.serve('/charges', chargeSchema, async ({ reference, amount }, mode) => {
      const [first] = await store.rows<Callback & { silent: boolean }>(
        `insert into sandbox.charges (reference, amount, result, silent, cancelled)
         values ($1, $2, $3, $4, false)
         on conflict (reference) do update set reference = $1 returning *`,
        reference,
        amount,
        mode === 'decline' ? 'declined' : 'approved',
        mode === 'silent'
      );
      if (first && !first.silent)
        await this.#callBackIn(CALLBACK_DELAY_SECONDS, {
          reference,
          amount: first.amount,
          result: first.result,
        });
      return {};
    });

    this.#partner.serve('/cancellations', referenceSchema, async ({ reference }) => {
      await store.rows(
        `insert into sandbox.charges (reference, silent, cancelled) values ($1, true, true)
         on conflict (reference) do update set cancelled = true`,
        reference
      );
      return {};
    });
  }
}

import { after, DAY_MS, SECOND_MS, type Phone } from '@wallet/contract';

import type { Changes, Step } from '../ledger';
import { newId } from '../platform/ids';
import { defineJob } from '../platform/jobs/job';
import type { Services } from '../services';
import {
  EARLY_RECEIPT_LIFE_MS,
  recordFailure,
  recordReceipt,
  recordSending,
  textsKey,
} from './delivery';
import type { TextFollowUp, TextRow } from './tables';

/** About half an hour of growing delays. */
const MAX_ATTEMPTS = 11;
/** Someone is waiting, so an outage this long shows as a failure while the tries go on. */
const SHOW_FAILURE_AFTER_MS = 5 * SECOND_MS;
const TEXT_ROW_LIFE_MS = 30 * DAY_MS;

/** A secret goes in as `{ sealed: await keyring.seal(words) }`, so the database never shows it. */
type TextBody = string | { sealed: string };

export interface OutgoingText {
  to: Phone;
  body: TextBody;
  /** The support line's number goes after the body, as the settings have it when it is sent. */
  endsWithSupportPhone?: boolean;
  /** From then on it is not sent. */
  deadline?: Date;
  onChange?: TextFollowUp;
}

type Wording = Pick<OutgoingText, 'body' | 'endsWithSupportPhone'>;

const sendText = defineJob<{ textId: string } & Wording>('send_text');

/** Sends a text after the commit. Returns the id of its row in `texts`. */
export function queueText(changes: Changes, text: OutgoingText): string {
  const { to, deadline, onChange, ...wording } = text;
  const textId = newId();
  changes.insert('texts', {
    id: textId,
    phone: to,
    state: 'queued',
    partIds: [],
    deadline: deadline ?? null,
    onChange: onChange ?? null,
    createdAt: changes.now,
  });
  changes.schedule(sendText, { textId, ...wording });
  return textId;
}

/** Stops a text that has not gone out yet, such as a code that a newer one has replaced. */
export function withdrawText(step: Step, { id, phone }: Pick<TextRow, 'id' | 'phone'>): void {
  step.hold(textsKey(phone));
  step.update('texts', { id }, { deadline: step.now });
}

export function handleTexts(services: Services): void {
  const { db, find, jobs, sweeper, gateways, clock } = services;

  jobs.handle(sendText, {
    giveUp: { afterAttempts: MAX_ATTEMPTS },
    async run({ textId, ...wording }) {
      const text = await find('texts', { id: textId });
      if (!text || text.state === 'sent' || text.state === 'delivered') return;
      await send(services, text, wording).catch(async (error: unknown) => {
        if (clock.now() >= after(text.createdAt, SHOW_FAILURE_AFTER_MS)) await fail(services, text);
        throw error;
      });
    },
  });

  gateways.texts.onReceipt((receipt) =>
    record(services, receipt.phone, (step) => recordReceipt(step, receipt))
  );

  sweeper.add(async (now) => {
    await db.deleteFrom('texts').where('createdAt', '<', after(now, -TEXT_ROW_LIFE_MS)).execute();
    await db
      .deleteFrom('textReceipts')
      .where('createdAt', '<', after(now, -EARLY_RECEIPT_LIFE_MS))
      .execute();
  });
}

async function send(services: Services, text: TextRow, wording: Wording): Promise<void> {
  const { gateways, clock } = services;
  const validForMs = text.deadline ? text.deadline.getTime() - clock.now().getTime() : undefined;
  if (validForMs !== undefined && validForMs <= 0) return fail(services, text);

  const body = await writeOut(services, wording);
  const sent = await gateways.texts.send({ to: text.phone, body, validForMs });
  if (sent.outcome === 'refused') return fail(services, text);
  await record(services, text.phone, (step) => recordSending(step, text.id, sent.partIds));
}

async function writeOut({ keyring, settings }: Services, { body, endsWithSupportPhone }: Wording) {
  const words = typeof body === 'string' ? body : await keyring.unseal(body.sealed);
  return endsWithSupportPhone ? `${words} ${settings.supportPhone}` : words;
}

const fail = (services: Services, { id, phone }: TextRow) =>
  record(services, phone, (step) => recordFailure(step, id));

const record = ({ runner }: Services, phone: Phone, decide: (step: Step) => Promise<void>) =>
  runner.run({ keys: [textsKey(phone)], decide });

import { randomInt } from 'node:crypto';
import { createServer, type Socket } from 'node:net';

import { parsePhone, type Phone } from '@wallet/contract';
import smpp, { type Fields, type Pdu, type Session } from 'smpp';

import { newSecret, type Context, type Environment } from '../context';
import { listenUntil } from '../listen';
import { behave, readModes } from '../modes';
import { deliverText } from './inbox';
import type { Receipts } from './receipts';

const SYSTEM_ID = 'wallet';
/** SMPP allows a password eight characters. */
const PASSWORD_BYTES = 4;
const SMPP_3_4 = 0x34;
const CONCATENATED = 0;
const REOFFER_RECEIPTS_MS = 5000;

/** A message centre that speaks SMPP 3.4 and delivers to the sandbox's inbox. */
export async function startTextCentre(context: Context, receipts: Receipts): Promise<Environment> {
  const password = newSecret(PASSWORD_BYTES);
  const server = createServer((socket) => new Client(socket, context, receipts, password));
  const reoffering = setInterval(() => void receipts.settle(), REOFFER_RECEIPTS_MS);
  context.closing.addEventListener('abort', () => clearInterval(reoffering));
  return {
    SMPP_URL: `smpp://${SYSTEM_ID}:${password}@${await listenUntil(context.closing, server)}`,
    SMPP_SENDER: '1500-0000',
  };
}

class Client {
  readonly #session: Session;
  /** The parts so far of each long text, by number and reference. */
  readonly #unfinished = new Map<string, string[]>();
  #submitsWhileThrottled = 0;

  constructor(
    private readonly socket: Socket,
    private readonly context: Context,
    private readonly receipts: Receipts,
    private readonly password: string
  ) {
    // Hanging up is also how the centre is down.
    const hangUp = () => socket.destroy();
    this.#session = new smpp.Session({ socket }).on('error', hangUp).on('pdu', (pdu) => {
      if (!pdu.isResponse()) this.#serve(pdu).catch(hangUp);
    });
  }

  async #serve(pdu: Pdu): Promise<void> {
    if (pdu.command === 'bind_transceiver') return this.#bind(pdu);
    if (!this.receipts.isBound(this.#session)) return this.#respond(pdu, smpp.ESME_RINVBNDSTS);
    if (pdu.command === 'submit_sm') return this.#submit(pdu);
    const isKnown = ['enquire_link', 'unbind'].includes(pdu.command);
    this.#respond(pdu, isKnown ? smpp.ESME_ROK : smpp.ESME_RINVCMDID);
  }

  async #bind(pdu: Pdu): Promise<void> {
    const { texts: mode } = await readModes(this.context);
    if (mode === 'down' || pdu.interface_version !== SMPP_3_4 || this.socket.destroyed)
      return this.#respond(pdu, smpp.ESME_RBINDFAIL);
    if (pdu.system_id !== SYSTEM_ID || pdu.password !== this.password)
      return this.#respond(pdu, smpp.ESME_RINVPASWD);
    this.#respond(pdu, smpp.ESME_ROK, { system_id: 'sandbox' });
    this.receipts.bind(this.#session);
  }

  async #submit(pdu: Pdu): Promise<void> {
    const part = readPart(pdu);
    // A slow centre is slow once for a text, however many parts it has.
    const mode =
      part.position === 1
        ? await behave(this.context, 'texts')
        : (await readModes(this.context)).texts;
    if (mode === 'throttled' && this.#submitsWhileThrottled++ % 2 === 0)
      return this.#respond(pdu, smpp.ESME_RTHROTTLED);
    const phone = parsePhone(pdu.destination_addr ?? '');
    if (!phone.ok) return this.#respond(pdu, smpp.ESME_RINVDSTADR);

    const arrives = mode !== 'undeliverable';
    if (arrives) await this.#assemble(phone.value, part);
    const partId = randomInt(2 ** 32);
    this.#respond(pdu, smpp.ESME_ROK, { message_id: partId.toString(16) });
    if (pdu.registered_delivery) this.receipts.add(pdu, partId, arrives ? 'DELIVRD' : 'UNDELIV');
  }

  async #assemble(
    phone: Phone,
    { reference, total, position, words }: ReturnType<typeof readPart>
  ) {
    const key = `${phone} ${reference}`;
    const pieces = this.#unfinished.get(key) ?? [];
    pieces[position - 1] = words;
    this.#unfinished.set(key, pieces);
    if (Object.keys(pieces).length < total) return;
    this.#unfinished.delete(key);
    await deliverText(this.context, phone, pieces.join(''));
  }

  #respond(pdu: Pdu, status: number, fields?: Fields): void {
    this.#session.send(pdu.response({ command_status: status, ...fields }));
  }
}

function readPart({ short_message: content }: Pdu) {
  const header = content?.udh?.find(([element]) => element === CONCATENATED);
  const [reference, total = 1, position = 1] = header?.subarray(2) ?? [];
  return { reference, total, position, words: String(content?.message ?? '') };
}

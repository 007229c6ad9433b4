import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { DAY_MS, SECOND_MS, type Phone } from '@wallet/contract';
import { Semaphore } from 'async-mutex';
import smpp, { type Fields, type Pdu } from 'smpp';

import type { Log } from '../../platform/log';
import type { TextGateway, TextReceipt } from '../gateways';
import { GatewayFault } from '../post';
import type { SmppSettings } from '../settings';
import { SmppLink } from './link';
import { toParts } from './parts';
import { readReceipt } from './receipt';

export const SMPP_TIMING = {
  responseTimeoutMs: 5000,
  keepAliveMs: 30_000,
  /** No part starts later than this. With one bind and one response, a send ends within 20 s. */
  sendBudgetMs: 10_000,
  throttlePauseMs: 500,
  firstRebindMs: 500,
  longestRebindMs: 30_000,
};

/** How many submits may await their response at once. Gateways commonly allow ten. */
const WINDOW = 10;
const REFERENCES = 256;
const UCS_2 = 8;
const HAS_HEADER = 0x40;
const TYPE_OF_NUMBER = { unknown: 0, international: 1 };
const PLAN_E164 = 1;
const SLOW_DOWN = [smpp.ESME_RTHROTTLED, smpp.ESME_RMSGQFUL];
const NEVER_ACCEPTED = [smpp.ESME_RINVDSTADR, smpp.ESME_RX_P_APPN, smpp.ESME_RX_R_APPN];

/** Texts over SMPP 3.4, on one transceiver link that it keeps bound so that receipts can arrive. */
export class SmppGateway implements TextGateway {
  readonly #window = new Semaphore(WINDOW);
  #keepReceipt?: (receipt: TextReceipt) => Promise<void>;
  #link?: Promise<SmppLink>;
  #rebind?: NodeJS.Timeout;
  #failedBinds = 0;
  #pausedUntilMs = 0;
  #textsSent = randomInt(REFERENCES);
  #closed = false;

  constructor(
    private readonly settings: SmppSettings,
    private readonly log: Log,
    private readonly timing = SMPP_TIMING
  ) {}

  onReceipt(keep: (receipt: TextReceipt) => Promise<void>): void {
    this.#keepReceipt = keep;
    this.#bindAfter(0);
  }

  readonly send: TextGateway['send'] = ({ to, body, validForMs }) => {
    const lastStartMs = performance.now() + this.timing.sendBudgetMs;
    const parts = toParts(body, this.#textsSent++ % REFERENCES);
    const envelope = {
      ...addresses(this.settings.sender, to),
      data_coding: UCS_2,
      esm_class: parts.length > 1 ? HAS_HEADER : 0,
      registered_delivery: 1,
      validity_period: validForMs ? relativeTime(validForMs) : '',
    };
    return this.#window.runExclusive(async () => {
      const partIds = [];
      for (const part of parts) {
        const response = await this.#submit({ ...envelope, short_message: part }, lastStartMs);
        const status = response.command_status;
        if (NEVER_ACCEPTED.includes(status)) return { outcome: 'refused' };
        if (status !== smpp.ESME_ROK) throw new GatewayFault(`submit_status_${status}`);
        partIds.push(response.message_id ?? '');
      }
      return { outcome: 'accepted', partIds };
    });
  };

  async close(): Promise<void> {
    this.#closed = true;
    clearTimeout(this.#rebind);
    const link = await this.#link?.catch(() => undefined);
    await link?.unbind();
  }

  /** Being throttled pauses every text on the link, as the limit is the link's. */
  async #submit(fields: Fields, lastStartMs: number): Promise<Pdu> {
    for (;;) {
      const pauseMs = this.#pausedUntilMs - performance.now();
      if (pauseMs > 0) await sleep(pauseMs);
      if (this.#closed || performance.now() > lastStartMs)
        throw new GatewayFault('not_sent_in_time');
      const link = await (this.#link ??= this.#bind());
      const response = await link.request('submit_sm', fields);
      if (!SLOW_DOWN.includes(response.command_status)) return response;
      this.#pausedUntilMs = performance.now() + this.timing.throttlePauseMs;
    }
  }

  async #bind(): Promise<SmppLink> {
    const link = new SmppLink(this.settings, this.timing, async (pdu) => {
      const receipt = readReceipt(pdu);
      if (receipt) await this.#keepReceipt?.(receipt);
    });
    void link.ended.then(() => {
      this.#link = undefined;
      const { firstRebindMs, longestRebindMs } = this.timing;
      this.#bindAfter(Math.min(firstRebindMs * 2 ** this.#failedBinds++, longestRebindMs));
    });
    await link.bind();
    this.#failedBinds = 0;
    return link;
  }

  #bindAfter(delayMs: number): void {
    clearTimeout(this.#rebind);
    if (this.#closed) return;
    this.#rebind = setTimeout(() => {
      this.#link ??= this.#bind();
      this.#link.catch((err: unknown) => this.log.warn({ err }, 'text gateway unavailable'));
    }, delayMs);
  }
}

const addresses = (sender: string, to: Phone) => ({
  source_addr_ton: TYPE_OF_NUMBER[sender.startsWith('+') ? 'international' : 'unknown'],
  source_addr_npi: PLAN_E164,
  source_addr: sender.replace('+', ''),
  dest_addr_ton: TYPE_OF_NUMBER.international,
  dest_addr_npi: PLAN_E164,
  destination_addr: to.replace('+', ''),
});

/** `YYMMDDhhmmss000R`, counted from when the gateway takes the text, so its clock does not matter. */
function relativeTime(durationMs: number): string {
  const roundedMs = Math.ceil(durationMs / SECOND_MS) * SECOND_MS;
  const days = String(Math.min(Math.floor(roundedMs / DAY_MS), 99)).padStart(2, '0');
  const time = new Date(roundedMs).toISOString().slice(11, 19).replaceAll(':', '');
  return `0000${days}${time}000R`;
}

import net from 'node:net';
import tls from 'node:tls';

import smpp, { type Fields, type Pdu, type Session } from 'smpp';

import { GatewayFault } from '../post';
import type { SmppSettings } from '../settings';

const SMPP_3_4 = 0x34;

// To read a `message_payload` the package assigns to this undeclared name, which a bundle forbids.
Object.assign(globalThis, { skipUdh: undefined });

export interface LinkTiming {
  responseTimeoutMs: number;
  keepAliveMs: number;
}

function connect({ host, port, tls: isSecure }: SmppSettings): net.Socket {
  const servername = net.isIP(host) ? undefined : host;
  return (
    isSecure ? tls.connect({ host, port, servername }) : net.connect(port, host)
  ).setNoDelay();
}

/** One connection to the gateway. Whatever goes wrong on it ends it, and it is never used again. */
export class SmppLink {
  readonly ended: Promise<void>;
  readonly #socket: net.Socket;
  readonly #session: Session;
  readonly #waiting = new Set<(error: Error) => void>();
  #endedBy: Error = new GatewayFault('link_closed');

  constructor(
    private readonly settings: SmppSettings,
    private readonly timing: LinkTiming,
    private readonly onDeliver: (pdu: Pdu) => Promise<void>
  ) {
    this.#socket = connect(settings);
    this.#session = new smpp.Session({ socket: this.#socket })
      .on('pdu', (pdu) => void this.#answer(pdu))
      .on('error', (error) => this.#end(error));
    // Unanswered, it ends the link, which is how a connection that died silently is found out.
    const keepAlive = setInterval(
      () => void this.request('enquire_link').catch(() => {}),
      timing.keepAliveMs
    );
    this.ended = new Promise((resolve) =>
      this.#session.once('close', () => {
        clearInterval(keepAlive);
        resolve();
        for (const fail of this.#waiting) fail(this.#endedBy);
      })
    );
  }

  async bind(): Promise<void> {
    const { command_status: status } = await this.request('bind_transceiver', {
      system_id: this.settings.user,
      password: this.settings.password,
      system_type: this.settings.systemType,
      interface_version: SMPP_3_4,
    });
    if (status === smpp.ESME_ROK) return;
    this.#end(new GatewayFault(`bind_status_${status}`));
    await this.ended;
    throw this.#endedBy;
  }

  request(command: string, fields?: Fields): Promise<Pdu> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(
        () => this.#end(new GatewayFault('timeout')),
        this.timing.responseTimeoutMs
      );
      const finish = (result: Pdu | Error) => {
        clearTimeout(timer);
        this.#waiting.delete(finish);
        if (result instanceof Error) reject(result);
        else resolve(result);
      };
      this.#waiting.add(finish);
      if (!this.#session.send(new smpp.PDU(command, fields), finish)) finish(this.#endedBy);
    });
  }

  async unbind(): Promise<void> {
    await this.request('unbind').catch(() => {});
    this.#socket.destroy();
    await this.ended;
  }

  async #answer(pdu: Pdu): Promise<void> {
    // These two have no response.
    if (pdu.isResponse() || ['alert_notification', 'outbind'].includes(pdu.command)) return;
    this.#session.send(pdu.response({ command_status: await this.#statusFor(pdu) }));
    if (pdu.command === 'unbind') this.#socket.destroySoon();
  }

  async #statusFor(pdu: Pdu): Promise<number> {
    if (['enquire_link', 'unbind'].includes(pdu.command)) return smpp.ESME_ROK;
    if (pdu.command !== 'deliver_sm') return smpp.ESME_RINVCMDID;
    return this.onDeliver(pdu).then(
      () => smpp.ESME_ROK,
      // "Temporary error", so that the gateway offers it again.
      () => smpp.ESME_RX_T_APPN
    );
  }

  #end(cause: Error): void {
    this.#endedBy = cause;
    this.#socket.destroy();
  }
}

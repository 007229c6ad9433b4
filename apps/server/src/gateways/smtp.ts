import { createTransport } from 'nodemailer';

import type { MailGateway } from './gateways';
import { isLoopback, type SmtpSettings } from './settings';

const SEND_TIMEOUT_MS = 20_000;
/** Relays allow a client only a few. Each carries many mails, as its greeting and login are slow. */
const RELAY_CONNECTIONS = 16;

export function openSmtpGateway(
  { host, port, tls, user, password, from }: SmtpSettings,
  timeoutMs = SEND_TIMEOUT_MS
): MailGateway & { close(): void } {
  const relay = createTransport({
    pool: true,
    maxConnections: RELAY_CONNECTIONS,
    host,
    port,
    secure: tls,
    requireTLS: !isLoopback(host),
    ignoreTLS: isLoopback(host),
    auth: user ? { user, pass: password } : undefined,
  });

  return {
    async send({ to, subject, body }) {
      try {
        await relay.sendMail({
          from,
          // As an object it is one address, whatever commas it holds.
          to: { name: '', address: to },
          subject,
          text: body,
          signal: AbortSignal.timeout(timeoutMs),
        });
        return 'accepted';
      } catch (error) {
        if (isFinal(error)) return 'refused';
        throw error;
      }
    },
    close: () => relay.close(),
  };
}

/** A 5xx about this recipient or message. One about our login is ours to mend, so it is retried. */
function isFinal(error: unknown): boolean {
  const { command = '', responseCode = 0 } = error as { command?: string; responseCode?: number };
  return responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command);
}

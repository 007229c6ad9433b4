import { Socket } from 'node:net';

import { createTransport } from 'nodemailer';

import type { MailGateway } from './gateways';
import { GatewayFault } from './post';
import { isLoopback, type SmtpSettings } from './settings';

const CONNECT_TIMEOUT_MS = 5000;
const SEND_TIMEOUT_MS = 20_000;

export function createSmtpGateway(
  settings: SmtpSettings,
  timeoutMs = SEND_TIMEOUT_MS
): MailGateway {
  const { host, port, tls, user, password, from } = settings;
  const options = {
    host,
    port,
    secure: tls,
    requireTLS: !isLoopback(host),
    ignoreTLS: isLoopback(host),
    auth: user ? { user, pass: password } : undefined,
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
  };

  return {
    async send({ to, subject, body }) {
      // The library times each step alone. Ending our own socket bounds them all together.
      const socket = new Socket().setNoDelay();
      const cutOff = setTimeout(() => socket.destroy(new GatewayFault('timeout')), timeoutMs);
      try {
        await createTransport({ ...options, socket }).sendMail({
          from,
          // As an object it is one address, whatever commas it holds.
          to: { name: '', address: to },
          subject,
          text: body,
        });
        return 'accepted';
      } catch (error) {
        if (isFinal(error)) return 'refused';
        throw error;
      } finally {
        clearTimeout(cutOff);
      }
    },
  };
}

/** A 5xx about this recipient or message. One about our login is ours to mend, so it is retried. */
function isFinal(error: unknown): boolean {
  const { command = '', responseCode = 0 } = error as { command?: string; responseCode?: number };
  return responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command);
}

import type { Readable } from 'node:stream';

import { cleanedField } from '@wallet/contract';
import { SMTPServer } from 'smtp-server';

import type { Context, Environment } from './context';
import { listQuery } from './http';
import { listenUntil } from './listen';
import { behave } from './modes';

export interface ReceivedMail {
  id: number;
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

/** A mail server that takes mail for any address and relays none. */
export async function startMailServer(context: Context): Promise<Environment> {
  const { http, store, closing } = context;
  const readQuery = listQuery({ to: cleanedField((typed) => typed.trim().toLowerCase()) });
  http.get('/mail', (request) => store.page('mail', readQuery(request)));

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_address, _session, done) =>
      void behave(context, 'mail').then(
        () => done(),
        () => done(tryLater())
      ),
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address.toLowerCase());
      receive(context, stream, recipients).then(
        () => done(),
        () => done(tryLater())
      );
    },
  });
  // A client that hangs up is no fault of the server's.
  smtp.on('error', () => {});
  return {
    SMTP_URL: `smtp://${await listenUntil(closing, smtp.server)}`,
    MAIL_FROM: 'Ssamji <no-reply@wallet.example>',
  };
}

const tryLater = () => Object.assign(new Error('Try again later'), { responseCode: 421 });

async function receive({ store, now }: Context, stream: Readable, recipients: string[]) {
  // The parser is slow to load, and starting should not wait for it.
  const { simpleParser } = await import('mailparser');
  const { subject = '', text = '' } = await simpleParser(stream, { skipTextToHtml: true });
  await store.rows(
    `insert into sandbox.mail ("to", subject, text, "receivedAt")
     select unnest($1::text[]), $2, $3, $4`,
    recipients,
    subject,
    text.trimEnd(),
    await now()
  );
}

import type { Mail } from '../gateways';
import type { Changes } from '../ledger';
import { defineJob } from '../platform/jobs/job';
import type { Services } from '../services';

/** About five hours of growing delays. */
const MAX_ATTEMPTS = 16;
/** Each mail is a connection, and relays allow a client only a few. */
const MAILS_AT_ONCE = 16;

const sendMail = defineJob<Mail>('send_mail');

/** Sends a mail after the commit. Nothing waits for it. */
export function queueMail(changes: Changes, mail: Mail): void {
  changes.schedule(sendMail, mail);
}

export function mountMail({ jobs, gateways }: Services): void {
  jobs.handle(sendMail, {
    concurrency: MAILS_AT_ONCE,
    giveUp: { afterAttempts: MAX_ATTEMPTS },
    run: (mail) => gateways.mail.send(mail),
  });
}

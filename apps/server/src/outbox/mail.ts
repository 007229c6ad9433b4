import type { Mail } from '../gateways';
import type { Changes } from '../ledger';
import { defineJob } from '../platform/jobs/job';
import type { Services } from '../services';
import type { OutgoingText } from './texts';

/** About five hours of growing delays. */
const MAX_ATTEMPTS = 16;
/** Half of the connections to the relay. Receipts have the others. */
const MAILS_AT_ONCE = 8;

type OutgoingMail = Mail & Pick<OutgoingText, 'endsWithSupportPhone'>;

const sendMail = defineJob<OutgoingMail>('send_mail');

/** Sends a mail after the commit. Nothing waits for it. */
export function queueMail(changes: Changes, mail: OutgoingMail): void {
  changes.schedule(sendMail, mail);
}

export function handleMail({ jobs, gateways, settings }: Services): void {
  jobs.handle(sendMail, {
    concurrency: MAILS_AT_ONCE,
    giveUp: { afterAttempts: MAX_ATTEMPTS },
    run({ endsWithSupportPhone, ...mail }) {
      const body = endsWithSupportPhone ? `${mail.body} ${settings.supportPhone}` : mail.body;
      return gateways.mail.send({ ...mail, body });
    },
  });
}

import { QUESTIONS, routes, type OpenedTicket, type Question } from '@wallet/contract';

import { viewOf } from '../../identity';
import type { Api, Call } from '../../platform/http/api';
import { newToken } from '../../platform/ids';
import { refuseField } from '../../platform/refusal';
import type { Services } from '../../services';
import type { TicketRow } from '../tables';
import { answerTicket } from './answer';
import { openLineTicket, openSessionTicket } from './open';
import type { Answers } from './questions';
import { known, loadTicket, progressOf } from './ticket';
import { resendCode } from './ticket-codes';

type TicketCall = Pick<Call<typeof routes.readTicket>, 'body' | 'address' | 'credentials'>;

export function mountTickets(api: Api, services: Services): void {
  const tell = async (secret: string, ticket: Promise<TicketRow>) =>
    progressOf(viewOf(services), secret, await ticket);

  async function open(make: (secret: string) => Promise<TicketRow>): Promise<OpenedTicket> {
    const secret = newToken();
    return { ticket: secret, ...(await tell(secret, make(secret))) };
  }

  function answer<Q extends Question>(call: TicketCall, question: Q, given: Answers[Q]) {
    const { body, address, credentials } = call;
    const caller = { secret: body.ticket, address, bearer: credentials.bearer };
    return tell(body.ticket, answerTicket(services, caller, question, given));
  }

  const resend = ({ body: { ticket }, address }: TicketCall) =>
    tell(ticket, resendCode(services, ticket, address));

  api.handle(routes.openTicket, ({ body, address }) =>
    open((secret) => openLineTicket(services, secret, body, address))
  );
  api.handle(routes.openSessionTicket, (call) =>
    open((secret) => openSessionTicket(services, secret, call))
  );
  api.handle(routes.answerTicket, (call) => {
    const [question, another] = QUESTIONS.filter((asked) => call.body[asked] !== undefined);
    if (!question) refuseField('', 'required');
    if (another) refuseField(another, 'too_many');
    return answer(call, question, known(call.body[question]));
  });
  api.handle(routes.resendCode, resend);
  api.handle(routes.readTicket, ({ body: { ticket } }) =>
    tell(ticket, loadTicket(viewOf(services), ticket))
  );

  api.handle(routes.joinIdentity, ({ body, address }) =>
    open((secret) => openLineTicket(services, secret, { ...body, purpose: 'join' }, address))
  );
  api.handle(routes.joinResend, resend);
  api.handle(routes.joinCode, (call) => answer(call, 'code', call.body.code));
  api.handle(routes.joinPassword, (call) => answer(call, 'newPassword', call.body.password));
  api.handle(routes.joinPin, (call) => answer(call, 'newPin', call.body.pin));
  api.handle(routes.joinEmail, (call) => answer(call, 'email', call.body.email));

  services.sweeper.add((now) =>
    services.db.deleteFrom('tickets').where('expiresAt', '<=', now).execute()
  );
}

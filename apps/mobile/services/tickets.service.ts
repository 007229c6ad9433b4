import { routes, type BodyOf, type SessionPurpose, type TicketAnswer } from '@wallet/contract';

import { call } from '@/lib/api';

export const openTicket = (body: BodyOf<typeof routes.openTicket>) =>
  call(routes.openTicket, { body });

export const openSessionTicket = (purpose: SessionPurpose) =>
  call(routes.openSessionTicket, { body: { purpose } });

export const answerTicket = (ticket: string, answer: TicketAnswer) =>
  call(routes.answerTicket, { body: { ticket, ...answer } });

export const resendCode = (ticket: string) => call(routes.resendCode, { body: { ticket } });

export const readTicket = (ticket: string) => call(routes.readTicket, { body: { ticket } });

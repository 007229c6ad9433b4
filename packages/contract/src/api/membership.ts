import { array, type InferType } from 'yup';

import type { BirthDateReason } from '../birth-date';
import type { EmailReason } from '../email';
import {
  choiceField,
  idField,
  instantField,
  integerField,
  phoneField,
  shape,
  stringField,
} from '../fields';
import { LANGUAGES } from '../language';
import type { NameReason } from '../name';
import { defineRoutes } from '../route';
import type { SecretReason } from '../secrets';
import { passwordField, ticketRefusals, ticketRoutes } from './tickets';
import { LOCK_REASONS } from './wallet';

export type MembershipFieldReason =
  | NameReason
  | BirthDateReason
  | SecretReason
  | EmailReason
  | 'code_digits'
  /** On `guardian.birthDate`. */
  | 'guardian_not_adult'
  /** On `guardian.phone`. */
  | 'guardian_same_line';

/**
 * The fact `endedBy` on a 401 `unauthorized`: a login on another phone, a lock from elsewhere, an
 * operator's permit for a reset, or closing. An unknown or idle token has no such fact.
 */
export const SESSION_ENDINGS = ['login', 'lock', 'permit', 'closing', 'logout'] as const;
export type SessionEnding = (typeof SESSION_ENDINGS)[number];

/** The member as they see themselves. Whoever holds the phone sees it too, so all is masked. */
export const meSchema = shape({
  id: idField().required(),
  status: choiceField(['active', 'locked', 'closed']).required(),
  /** `김*수`, which is also what Home greets. */
  name: stringField().required(),
  /** `1990-**-**` */
  birthDate: stringField().required(),
  /** `010-****-5678`. Null once the number has changed hands: offer `change_number`. */
  phone: stringField().nullable().defined(),
  /** `mi***@example.com` */
  email: stringField().required(),
  /** `pin` lifts by `reset_pin`, `owner` by `unlock`, and `operator` only by support. */
  lockReasons: array(choiceField(LOCK_REASONS).required()).required(),
  pinFailCount: integerField().required(),
  /** Outgoing money waits until then. Null when it does not. */
  pausedUntil: instantField().nullable().defined(),
  language: choiceField(LANGUAGES).required(),
  supportPhone: stringField().required(),
  createdAt: instantField().required(),
});
export type Me = InferType<typeof meSchema>;

export const loginSchema = shape({
  phone: phoneField().required(),
  password: passwordField().required(),
});

export const membershipRefusals = {
  ...ticketRefusals,
  /**
   * Also the answer for an unknown number. Fact: `until`, once the next try must wait. A try before
   * then is `rate_limited`, with the same `until`.
   */
  wrong_password: 403,
} as const;

export const membershipRoutes = defineRoutes({
  ...ticketRoutes,
  logIn: {
    method: 'POST',
    path: '/login',
    summary: 'Starts a session and ends the one before it. It works while locked',
    access: 'anyone',
    body: loginSchema,
    reply: shape({ token: stringField().required() }),
  },
  logOut: {
    method: 'POST',
    path: '/logout',
    summary: 'Ends this session',
    access: 'session',
  },
  readMe: {
    method: 'GET',
    path: '/me',
    summary: 'The masked profile, and any lock or pause',
    access: 'session',
    reply: meSchema,
  },
  setLanguage: {
    method: 'PUT',
    path: '/me/language',
    summary: 'Sets the language of the app, texts and mail',
    access: 'member',
    body: shape({ language: choiceField(LANGUAGES).required() }),
  },
  lock: {
    method: 'POST',
    path: '/lock',
    summary: 'Locks the wallet from this session, which goes on',
    access: 'session',
    body: shape({ password: passwordField().required() }),
  },
  lockByPassword: {
    method: 'POST',
    path: '/lock/by-password',
    summary: 'Locks the wallet from another phone, and ends its session',
    access: 'anyone',
    body: loginSchema,
  },
  readSupport: {
    method: 'GET',
    path: '/support',
    summary: 'The support line, for someone who cannot log in',
    access: 'anyone',
    reply: shape({ supportPhone: stringField().required() }),
  },
});

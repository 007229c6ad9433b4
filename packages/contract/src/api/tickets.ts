import { array, type InferType } from 'yup';

import { parseBirthDate } from '../birth-date';
import { parseEmail } from '../email';
import {
  choiceField,
  cleanedField,
  dateField,
  instantField,
  integerField,
  parsedField,
  phoneField,
  pinField,
  shape,
  stringField,
} from '../fields';
import { LANGUAGES } from '../language';
import { parseName } from '../name';
import { LINE_PURPOSES, QUESTIONS, SESSION_PURPOSES } from '../proofs';
import { defineRoutes } from '../route';
import { parseNewPassword, parseNewPin } from '../secrets';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { foldTyped } from '../typed-text';

export const CODE_LENGTH = 6;
export const CODE_LIFE_MS = 3 * MINUTE_MS;
export const RESEND_WAIT_MS = 30 * SECOND_MS;
export const MAX_WRONG_CODES = 5;
export const TICKET_LIFE_MS = 30 * MINUTE_MS;
export const PERMIT_WAIT_MS = 72 * HOUR_MS;
export const RESET_PAUSE_MS = 24 * HOUR_MS;

/** Names the wording that says what goes to the carrier and why. New wording is a new version. */
export const CONSENT_VERSION = '1';

const MAX_TYPED_SECRET_LENGTH = 128;
const LONE_CODE = new RegExp(`^\\d{${CODE_LENGTH}}$`);

/** Finds the code in `123 456`, in full-width digits or in the whole pasted text message. */
export function extractCode(typed: string): string {
  const text = foldTyped(typed);
  const [code, another] = text.split(/\D+/).filter((digits) => LONE_CODE.test(digits));
  return code && !another ? code : text.replace(/[\s-]/g, '');
}

export const nameField = () => parsedField(parseName);
export const emailField = () => parsedField(parseEmail);
export const oneTimeCodeField = () => cleanedField(extractCode).matches(LONE_CODE, 'code_digits');
/** The present password, which is only ever right or wrong. */
export const passwordField = () => stringField().max(MAX_TYPED_SECRET_LENGTH);
export const newPasswordField = () => parsedField(parseNewPassword);
export const newPinField = () => parsedField(parseNewPin);
/** For forms: it takes a date as people type it, and gives the `YYYY-MM-DD` that the API takes. */
export const typedBirthDateField = () => parsedField((typed) => parseBirthDate(typed));

const person = {
  name: nameField().required(),
  birthDate: dateField().required(),
  phone: phoneField().required(),
  /** The wording that the person agreed to. By default, the present one. */
  consentVersion: choiceField([CONSENT_VERSION]),
};
export const personSchema = shape(person);
export type Person = InferType<typeof personSchema>;

/** The language of the code's text, and a joiner's from then on. By default, Korean. */
const language = choiceField(LANGUAGES);
/** A bearer secret. Keep it in memory, and out of URLs. */
const ticket = stringField().max(MAX_TYPED_SECRET_LENGTH).required();

export const CODE_DELIVERIES = ['sending', 'delivered', 'failed'] as const;

const progress = {
  purpose: choiceField([...LINE_PURPOSES, ...SESSION_PURPOSES]).required(),
  /** All that this ticket asks, in order. It can change once, when the code is right. */
  questions: array(choiceField(QUESTIONS).required()).required(),
  next: choiceField([...QUESTIONS, 'done']).required(),
  /** The deadline for `next`: the code's 3 minutes, or else the ticket's 30. */
  expiresAt: instantField().required(),
  /** Present while `next` is `code` or `guardianCode`. */
  code: shape({
    resendAt: instantField().required(),
    triesLeft: integerField().required(),
    /** Poll `readTicket` while `sending`. Not every gateway confirms, so it may stay so. */
    delivery: choiceField(CODE_DELIVERIES).required(),
  }).optional(),
  /**
   * When done, an act that proved or set the password logs the caller in. There is no token if the
   * last answer already carried that member's live session, which then goes on.
   */
  token: stringField(),
  /** When done, if outgoing money waits after a reset on a new SIM or a new line. */
  pausedUntil: instantField(),
};
export const ticketProgressSchema = shape(progress);
export type TicketProgress = InferType<typeof ticketProgressSchema>;

export const openedTicketSchema = shape({ ticket, ...progress });
export type OpenedTicket = InferType<typeof openedTicketSchema>;

const answers = {
  code: oneTimeCodeField(),
  guardian: personSchema.optional(),
  guardianCode: oneTimeCodeField(),
  password: passwordField(),
  pin: pinField(),
  newPassword: newPasswordField(),
  newPin: newPinField(),
  email: emailField(),
};
export const ticketAnswerSchema = shape(answers);
export type TicketAnswer = InferType<typeof ticketAnswerSchema>;

/** `pending` is a top-up, or a card that still waits for an answer, sent or received. */
export const CLOSE_BLOCKERS = ['balance', 'pending', 'coupon'] as const;
export type CloseBlocker = (typeof CLOSE_BLOCKERS)[number];

/** On membership's `rate_limited`, the fact `limit` is one of these and `until` says how long. */
export type TryLimit = 'mismatches' | 'codes' | 'resend' | 'passwords' | 'address';

/**
 * A refusal leaves the ticket at the same question. Beside these, a ticket can meet `rate_limited`,
 * `wrong_password`, `wrong_pin` (`triesLeft`), `pin_spent` and `locked`: the act needs a PIN that
 * has had its five tries, or a session whose member is now locked.
 */
export const ticketRefusals = {
  /** One answer for any wrong field, and for a number that no carrier knows. Fact: `triesLeft`. */
  identity_mismatch: 422,
  /** The carrier cannot vouch for this kind of line. It costs no try. */
  line_uncheckable: 422,
  /** It costs no try. If it answers a code, the same code may be sent again. */
  carrier_unavailable: 503,
  /** Fact: `triesLeft`. */
  wrong_code: 403,
  /** It costs no try. Ask for a resend. */
  code_expired: 409,
  /** The ticket is over, whatever its purpose. Fact: `cause`, `wrong_codes` or `expired`. */
  join_restart: 409,
  /** Not what is asked now, as when a reply was lost. Fact: `next`. `readTicket` has the rest. */
  out_of_order: 409,
  /** A joiner under 14 went on without answering `guardian` and `guardianCode`. */
  guardian_required: 403,

  // The rest are said only after the right code, or to a session.

  /** This person has a wallet on this line. They can log in, or close it to move another here. */
  already_member: 409,
  /** No wallet has this number, name and birth date. */
  no_wallet: 404,
  /** The line's wallet is in another name. Offer `change_name`, or support, who now have a case. */
  line_disputed: 409,
  /** `reset_both` needs support's permit. Fact: `opensAt`, if one is given and not yet open. */
  permit_required: 403,
  /** `unlock` lifts only the owner's lock, and there is none. Fact: `lockReasons`. */
  no_owner_lock: 409,
  /** The PIN was set during the owner's lock, so only support can lift that lock. */
  pin_newer_than_lock: 403,
  /** Fact: `blockers`, a list of `CloseBlocker`. */
  cannot_close: 409,
} as const;

const step = { method: 'POST', access: 'anyone', reply: ticketProgressSchema } as const;

/**
 * One flow serves every act in `PROOF_TABLE`: open a ticket, then answer `next` until it is `done`.
 * The `/join` routes are that flow under names of their own.
 */
export const ticketRoutes = defineRoutes({
  openTicket: {
    ...step,
    path: '/tickets',
    summary: 'Starts an act with the own-name check, and on a match sends a code',
    body: shape({
      purpose: choiceField(LINE_PURPOSES).required(),
      ...person,
      /** The number that the wallet had, when `phone` is a new line. */
      formerPhone: phoneField(),
      language,
    }),
    reply: openedTicketSchema,
  },
  openSessionTicket: {
    ...step,
    path: '/me/tickets',
    summary: 'Starts changing the password, PIN or e-mail, or closing the wallet',
    access: 'member',
    body: shape({ purpose: choiceField(SESSION_PURPOSES).required() }),
    reply: openedTicketSchema,
  },
  /**
   * To go back, answer `newPassword` or `newPin` again, or `guardian` until their code is right.
   * Repeating the last answer after a lost reply gives the same result.
   */
  answerTicket: {
    ...step,
    path: '/tickets/answer',
    summary: 'Answers one question, in the field of its name. The last answer carries out the act',
    body: shape({ ticket, ...answers }),
  },
  resendCode: {
    ...step,
    path: '/tickets/resend',
    summary: 'Replaces the code that is awaited. The count of wrong codes stays',
    body: shape({ ticket }),
  },
  readTicket: {
    ...step,
    path: '/tickets/read',
    summary: 'What is asked next, and whether the code was delivered. It changes nothing',
    body: shape({ ticket }),
  },

  joinIdentity: {
    ...step,
    path: '/join/identity',
    summary: 'Join 1: checks that the line is in this name, and sends a code',
    body: shape({ ...person, language }),
    reply: openedTicketSchema,
  },
  joinResend: {
    ...step,
    path: '/join/resend',
    summary: 'Replaces the code',
    body: shape({ ticket }),
  },
  joinCode: {
    ...step,
    path: '/join/code',
    summary: 'Join 2: takes the code',
    body: shape({ ticket, code: oneTimeCodeField().required() }),
  },
  joinPassword: {
    ...step,
    path: '/join/password',
    summary: 'Join 3: sets the login password',
    body: shape({ ticket, password: newPasswordField().required() }),
  },
  joinPin: {
    ...step,
    path: '/join/pin',
    summary: 'Join 4: sets the transaction PIN',
    body: shape({ ticket, pin: newPinField().required() }),
  },
  joinEmail: {
    ...step,
    path: '/join/email',
    summary: 'Join 5: makes the wallet and logs in. A repeat gives the same wallet and token',
    body: shape({ ticket, email: emailField().required() }),
  },
});

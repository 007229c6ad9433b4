import type { Language, Phone, Purpose, Question, SessionEnding } from '@wallet/contract';

import type { MatchedLine, SentCode } from '../identity';

/** What no money command needs to know of a member. Their key covers it. */
export interface MembershipRow {
  memberId: string;
  birthDate: string;
  email: string;
  passwordHash: string;
  /** The one session that has not been ended. */
  sessionFingerprint: string | null;
  /** Whether the PIN has been set since the owner's lock last began. */
  pinNewerThanLock: boolean;
  /** When an operator's permit for one reset opens. */
  permitOpensAt: Date | null;
  /** A new legal name that an operator has recorded, and the carrier has yet to confirm. */
  recordedName: string | null;
  createdAt: Date;
}

/** An ended session stays until it would have idled out, to tell its phone what ended it. */
export interface SessionRow {
  fingerprint: string;
  memberId: string;
  lastSeenAt: Date;
  endedBy: SessionEnding | null;
}

/** An act under way: what has been proved and chosen so far. */
export interface TicketRow {
  fingerprint: string;
  purpose: Purpose;
  language: Language;
  /** Known once the code is right. A joiner's is the id that they will have. */
  memberId: string | null;
  /** The session that opened it, if it began with no line. */
  sessionFingerprint: string | null;
  line: MatchedLine | null;
  formerPhone: Phone | null;
  guardian: MatchedLine | null;
  /** The code that is awaited. */
  code: SentCode | null;
  wrongCodes: number;
  questions: Question[];
  next: Question | 'done';
  choices: { passwordHash?: string; pinDigest?: string; email?: string };
  /** Whether it is a reset on a new SIM or a new line. */
  pausesMoney: boolean;
  /** With the ticket's secret, this makes the session token again for a repeat of the last step. */
  tokenSalt: string | null;
  pausedUntil: Date | null;
  expiresAt: Date;
}

/** The check that it names holds the version of the wording. */
export interface GuardianConsentRow extends Omit<MatchedLine, 'purpose'> {
  memberId: string;
  givenAt: Date;
}

export type SecurityEventKind =
  | 'password_changed'
  | 'pin_changed'
  | 'email_changed'
  | 'number_changed'
  | 'number_released'
  | 'name_changed'
  | 'name_recorded'
  | 'pin_locked'
  | 'owner_locked'
  | 'operator_locked'
  | 'lock_lifted'
  | 'reset_permitted'
  | 'permit_cancelled'
  | 'closed';

export interface SecurityEventRow {
  id: string;
  memberId: string;
  kind: SecurityEventKind;
  createdAt: Date;
}

declare module '../platform/database/tables' {
  interface Tables {
    memberships: MembershipRow;
    sessions: SessionRow;
    tickets: TicketRow;
    guardianConsents: GuardianConsentRow;
    securityEvents: SecurityEventRow;
  }
}

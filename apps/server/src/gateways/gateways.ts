import type { IncomingHttpHeaders } from 'node:http';

import type { Phone, Won } from '@wallet/contract';

/** The outside parties. Every call ends by itself, well within a job's lease. */
export interface Gateways {
  carrier: CarrierGateway;
  texts: TextGateway;
  mail: MailGateway;
  provider: ProviderGateway;
  points: PointsGateway;
}

export interface NameClaim {
  phone: Phone;
  /** Spellings of one name, tried in this order. */
  spellings: readonly string[];
  /** `YYYY-MM-DD` */
  birthDate: string;
}

/** `carrier` names the one that answered for the line, when one did. */
export type NameMatch =
  | { outcome: 'matched'; carrier: string; spelling: string }
  | { outcome: 'mismatched' | 'uncheckable' | 'unavailable'; carrier: string | null };

export interface LineFact {
  outcome: 'yes' | 'no' | 'unknown_number' | 'uncheckable' | 'unavailable';
  carrier: string | null;
}

/** Asks about a line. It never rejects: whatever is no definite answer is `unavailable`. */
export interface CarrierGateway {
  /** A number that no carrier knows is `mismatched`. */
  match(claim: NameClaim): Promise<NameMatch>;
  simChangedWithin(phone: Phone, hours: number): Promise<LineFact>;
  /** Whether the number has changed hands after a `YYYY-MM-DD` date. */
  recycledSince(phone: Phone, date: string): Promise<LineFact>;
}

/** The last word on one part of a text. */
export interface TextReceipt {
  phone: Phone;
  partId: string;
  delivered: boolean;
}

export interface TextGateway {
  /** Rejects when a later try may succeed. `refused` is final. */
  send(text: {
    to: Phone;
    body: string;
    /** How long the network should keep trying a phone that is off. */
    validForMs?: number;
  }): Promise<{ outcome: 'accepted'; partIds: string[] } | { outcome: 'refused' }>;
  /** A receipt is acknowledged only once `keep` has resolved, so the gateway repeats a lost one. */
  onReceipt(keep: (receipt: TextReceipt) => Promise<void>): void;
}

export interface Mail {
  to: string;
  subject: string;
  /** Plain text. */
  body: string;
}

export interface MailGateway {
  /** Rejects when a later try may succeed. `refused` is final. */
  send(mail: Mail): Promise<'accepted' | 'refused'>;
}

export interface ProviderGateway {
  /** Trades a card or account number for the provider's reference to it. It never rejects. */
  register(source: {
    kind: 'card' | 'bank';
    number: string;
  }): Promise<
    { outcome: 'registered'; providerRef: string } | { outcome: 'rejected' | 'unavailable' }
  >;
  /**
   * Asks for a charge, whose result comes by callback. It is made at most once per reference, so
   * call again when this rejects.
   */
  charge(charge: { reference: string; providerRef: string; amount: Won }): Promise<void>;
  /** Undoes a charge, or forbids one that has yet to arrive. Call again when this rejects. */
  cancel(reference: string): Promise<void>;
  /** Whether a callback carries the provider's signature, made in the last few minutes. */
  isSigned(callback: { rawBody: string; headers: IncomingHttpHeaders }): boolean;
}

export interface PointsGateway {
  /** It never rejects. */
  checkCard(number: string): Promise<'valid' | 'invalid' | 'unavailable'>;
  /** Credits at most once per reference, so call again when this rejects. `refused` is final. */
  credit(credit: {
    reference: string;
    cardNumber: string;
    points: number;
  }): Promise<'credited' | 'refused'>;
}

import { allowancesRefusals, type AllowancesFieldReason } from './api/allowances';
import { chatRefusals } from './api/chat';
import { couponsRefusals } from './api/coupons';
import { membershipRefusals, type MembershipFieldReason } from './api/membership';
import { paymentsRefusals, type PaymentsFieldReason } from './api/payments';
import { platformRefusals } from './api/platform';
import type { SplitsFieldReason } from './api/splits';
import { topupsRefusals, type TopupsFieldReason } from './api/topups';
import { transfersRefusals, type TransfersFieldReason } from './api/transfers';
import { walletRefusals } from './api/wallet';
import type { CommonFieldReason } from './fields';

/** Every code that the API refuses with, and its HTTP status. */
export const REFUSAL_STATUS = {
  ...platformRefusals,
  ...walletRefusals,
  ...membershipRefusals,
  ...chatRefusals,
  ...transfersRefusals,
  ...allowancesRefusals,
  ...topupsRefusals,
  ...paymentsRefusals,
  ...couponsRefusals,
};

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export type FieldReason =
  | CommonFieldReason
  | MembershipFieldReason
  | TransfersFieldReason
  | SplitsFieldReason
  | AllowancesFieldReason
  | TopupsFieldReason
  | PaymentsFieldReason;

/** Figures that let a refusal be put into exact words, such as `triesLeft`, `max` or `until`. */
export interface RefusalFacts {
  /** On `invalid_input`, the path of the field at fault and why. */
  field?: string;
  reason?: FieldReason;
  [fact: string]: unknown;
}

/** The body of a refusal: `application/problem+json`, as in RFC 9457. */
export interface Problem extends RefusalFacts {
  status: number;
  code: RefusalCode;
}

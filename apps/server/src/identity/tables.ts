import type { LinePurpose, Phone } from '@wallet/contract';

import type { LineFact, NameMatch } from '../gateways';

/** What a person proves a line for. */
export type CodePurpose = LinePurpose | 'guardian';

/** The line that a member last proved. It outlasts their hold on the number, to find them by. */
export interface VerifiedLineRow {
  memberId: string;
  phone: Phone;
  /** The Seoul date after which a change of holder means that the number was recycled. */
  verifiedOn: string;
}

/** One question put to the carriers. */
export interface LineCheckRow {
  id: string;
  /** The member that it was for, or else the one who held the number. */
  memberId: string | null;
  phone: Phone;
  /** `reach` is somebody looking up or sending to the number. */
  purpose: CodePurpose | 'reach';
  question: 'own_name' | 'recycled' | 'sim_changed';
  carrier: string | null;
  result: NameMatch['outcome'] | LineFact['outcome'];
  /** The wording under which the person let their name and birth date go to the carrier. */
  consentVersion: string | null;
  checkedAt: Date;
}

export interface TriesRow {
  bucket: string;
  count: number;
  barredUntil: Date | null;
  /** When the count is forgotten. */
  lapsesAt: Date;
}

declare module '../platform/database/tables' {
  interface Tables {
    verifiedLines: VerifiedLineRow;
    lineChecks: LineCheckRow;
    tries: TriesRow;
  }
}

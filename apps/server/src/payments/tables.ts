import type { Approval, CodeStatus, Merchant, PaymentReceipt, Won } from '@wallet/contract';

export interface MerchantRow extends Merchant {
  /** A suspended merchant is not listed and takes no payment. */
  active: boolean;
}

export interface TillKeyRow {
  fingerprint: string;
  merchantId: string;
  id: string;
  label: string;
  issuedAt: Date;
}

export interface PayCodeRow {
  /** A fingerprint of the code. */
  id: string;
  memberId: string;
  expiresAt: Date;
  receipt: PaymentReceipt | null;
}

export interface TillRequestRow {
  id: string;
  merchantId: string;
  amount: Won;
  discount: Won;
  expiresAt: Date;
  status: CodeStatus;
  approval: Approval | null;
}

export interface PointsCardRow {
  memberId: string;
  last4: string;
  sealedNumber: string;
}

declare module '../platform/database/tables' {
  interface Tables {
    merchants: MerchantRow;
    tillKeys: TillKeyRow;
    payCodes: PayCodeRow;
    tillRequests: TillRequestRow;
    pointsCards: PointsCardRow;
  }
}

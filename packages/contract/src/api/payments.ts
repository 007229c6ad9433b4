import { array, type InferType } from 'yup';

import {
  amountField,
  choiceField,
  flagField,
  idField,
  idParams,
  instantField,
  integerField,
  listOf,
  pinField,
  shape,
  stringField,
  wonField,
} from '../fields';
import { won } from '../money';
import { defineRoutes } from '../route';
import { MINUTE_MS } from '../time';
import { printedNumberField } from '../typed-number';

export const PAY_CODE_DIGITS = 20;
/** A merchant's QR lasts as long. */
export const PAY_CODE_LIFE_MS = 3 * MINUTE_MS;
export const MAX_DISCOUNT_PERCENT = 25;

const POINTS_CARD_DIGITS = { min: 10, max: 19 };
const MAX_BASKET_LINES = 200;
const MAX_LINE_QUANTITY = 10_000;
const UNIT_PRICE_RANGE = { min: won(0), max: won(100_000_000) };
const MAX_REFERENCE_CHARACTERS = 100;

export const MERCHANT_CATEGORIES = [
  'convenience',
  'bakery',
  'cafe',
  'cinema',
  'beauty',
  'books',
  'pizza',
  'shopping',
  'sandwich',
] as const;
export type MerchantCategory = (typeof MERCHANT_CATEGORIES)[number];

export const merchantSchema = shape({
  id: idField().required(),
  name: stringField().required(),
  category: choiceField(MERCHANT_CATEGORIES).required(),
  /** Percent off the items that the till marks as eligible. */
  discountRate: integerField().required(),
  pointsEligible: flagField().required(),
});
export type Merchant = InferType<typeof merchantSchema>;

const basketLineSchema = shape({
  price: amountField(UNIT_PRICE_RANGE).required(),
  quantity: integerField().min(1).max(MAX_LINE_QUANTITY).required(),
  eligible: flagField().required(),
});
export type BasketLine = InferType<typeof basketLineSchema>;

// yup tests a list before its lines, so a line may still be null here.
const costsSomething = (basket: (BasketLine | null)[]) => basket.some((line) => line?.price !== 0);

const saleFields = {
  /** The till's own name for one attempt at one sale, unique within its merchant. */
  reference: stringField()
    .max(MAX_REFERENCE_CHARACTERS)
    .matches(/^[^\p{Cc}\p{Cs}]*$/u)
    .required(),
  items: array(basketLineSchema)
    .min(1)
    .max(MAX_BASKET_LINES)
    .required()
    .test({ message: 'too_small', skipAbsent: true, test: costsSomething }),
};

const approvalFields = {
  transactionId: idField().required(),
  /** What was charged, after the discount. */
  amount: wonField().required(),
  discount: wonField().required(),
  pointsEarned: integerField().required(),
};

/** What a till learns of a payment. */
export const approvalSchema = shape(approvalFields);
export type Approval = InferType<typeof approvalSchema>;

/** What the member sees of a payment. */
export const paymentReceiptSchema = shape({
  ...approvalFields,
  merchantName: stringField().required(),
  /** The merchant gives points and no card was linked, so the app offers to link one. */
  suggestPointsCard: flagField().required(),
});
export type PaymentReceipt = InferType<typeof paymentReceiptSchema>;

export const payTokenSchema = shape({
  id: idField().required(),
  userId: idField().required(),
  code: stringField().required(),
  expiresAt: instantField().required(),
  used: flagField().required(),
});
export type PayToken = InferType<typeof payTokenSchema>;

/** A pay code that a newer code, a lock or a login has voided reads as expired. */
const CODE_STATUSES = ['open', 'paid', 'expired'] as const;
export type CodeStatus = (typeof CODE_STATUSES)[number];

export const payTokenStateSchema = shape({
  status: choiceField(CODE_STATUSES).required(),
  expiresAt: instantField().required(),
  receipt: paymentReceiptSchema.nullable(),
});

const billFields = {
  id: idField().required(),
  /** What is to be charged, after the discount. */
  amount: wonField().required(),
  discount: wonField().required(),
  expiresAt: instantField().required(),
};

/** A stored request as its till sees it. */
export const tillRequestSchema = shape({
  ...billFields,
  /** The text to draw as a QR. */
  qr: stringField().required(),
  status: choiceField(CODE_STATUSES).required(),
  approval: approvalSchema.nullable(),
});
export type TillRequest = InferType<typeof tillRequestSchema>;

/** A till's stored request as the member who scanned it sees it. */
export const billSchema = shape({ ...billFields, merchant: merchantSchema });
export type Bill = InferType<typeof billSchema>;

/** `last4` is null while no card is linked. */
export const pointsCardSchema = shape({ last4: stringField().nullable().defined() });
export type PointsCard = InferType<typeof pointsCardSchema>;

export type PaymentsFieldReason = 'not_merchant_qr';

export const paymentsRefusals = {
  code_expired: 409,
  code_used: 409,
  merchant_suspended: 403,
  points_unavailable: 503,
} as const;

export const paymentsRoutes = defineRoutes({
  listPartners: {
    method: 'GET',
    path: '/merchants',
    summary: 'The partner merchants',
    access: 'member',
    query: shape({ category: choiceField(MERCHANT_CATEGORIES), cursor: idField() }),
    reply: listOf(merchantSchema),
  },
  readPointsCard: {
    method: 'GET',
    path: '/points-card',
    summary: 'The linked points card, if there is one',
    access: 'member',
    reply: pointsCardSchema,
  },
  linkPointsCard: {
    method: 'PUT',
    path: '/points-card',
    summary: 'Links a points card in place of any other',
    access: 'member',
    body: shape({ number: printedNumberField(POINTS_CARD_DIGITS) }),
    reply: pointsCardSchema,
  },
  unlinkPointsCard: {
    method: 'DELETE',
    path: '/points-card',
    summary: 'Unlinks the points card. Points already earned still reach it',
    access: 'member',
  },
  issuePayToken: {
    method: 'POST',
    path: '/paytokens',
    summary: 'Makes a one-time pay code for 3 minutes, and voids the one before it',
    access: 'member',
    requestId: 'optional',
    body: shape({ pin: pinField().required() }),
    reply: payTokenSchema,
  },
  readPayToken: {
    method: 'GET',
    path: '/paytokens/:id',
    summary: 'Whether a pay code is still open, and the receipt once a till has used it',
    access: 'member',
    params: idParams,
    reply: payTokenStateSchema,
  },
  readBill: {
    method: 'GET',
    path: '/bills/:id',
    summary: "The merchant and amount behind a merchant's QR, while it can be paid",
    access: 'member',
    params: idParams,
    reply: billSchema,
  },
  payBill: {
    method: 'POST',
    path: '/bills/:id/pay',
    summary: "Pays the till request behind a merchant's QR",
    access: 'member',
    requestId: 'required',
    params: idParams,
    body: shape({ pin: pinField().required() }),
    reply: paymentReceiptSchema,
  },
  chargePayToken: {
    method: 'POST',
    path: '/pos/payments',
    summary: 'Charges a basket to a pay code. The same reference and basket get the first answer',
    access: 'till',
    body: shape({
      code: printedNumberField({ min: PAY_CODE_DIGITS, max: PAY_CODE_DIGITS }),
      ...saleFields,
    }),
    reply: approvalSchema,
  },
  openTillRequest: {
    method: 'POST',
    path: '/pos/requests',
    summary: 'Stores a basket for a member to pay by scanning its QR within 3 minutes',
    access: 'till',
    body: shape(saleFields),
    reply: tillRequestSchema,
  },
  readTillRequest: {
    method: 'GET',
    path: '/pos/requests/:id',
    summary: 'How a stored request stands. Paid and expired are final',
    access: 'till',
    params: idParams,
    reply: tillRequestSchema,
  },
});

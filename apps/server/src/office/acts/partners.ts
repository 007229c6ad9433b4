import {
  choiceField,
  MAX_BALANCE,
  MAX_DISCOUNT_PERCENT,
  MERCHANT_CATEGORIES,
  proseField,
  type Merchant,
  type Won,
} from '@wallet/contract';
import { html } from 'hono/html';
import { boolean } from 'yup';

import { addCouponProduct, withdrawCouponProduct } from '../../coupons';
import { addMerchant, changeMerchant, issueTillKey, revokeTillKey } from '../../payments';
import type { Find } from '../../platform/database/finder';
import { refuse } from '../../platform/refusal';
import { card, confirmation, inWords, money } from '../html/parts';
import { defineAct, typedNumberField } from './act';

const MAX_TITLE_CHARACTERS = 60;
const MAX_VALID_DAYS = 3650;

const titleField = (label: string) => ({
  label,
  schema: proseField(MAX_TITLE_CHARACTERS).required(),
});

const yesOrNo = (label: string) => ({
  label,
  choices: { false: 'No', true: 'Yes' },
  schema: boolean().required(),
});

const MERCHANT_FIELDS = {
  name: titleField('Name'),
  category: {
    label: 'Category',
    choices: Object.fromEntries(MERCHANT_CATEGORIES.map((name) => [name, inWords(name)])),
    schema: choiceField(MERCHANT_CATEGORIES).required(),
  },
  discountRate: {
    label: 'Discount in percent',
    hint: `0–${MAX_DISCOUNT_PERCENT}, on the items that the till marks as eligible.`,
    schema: typedNumberField(0, MAX_DISCOUNT_PERCENT),
  },
  pointsEligible: yesOrNo('Earns points'),
};

const termsOf = ({ name, category, discountRate, pointsEligible }: Omit<Merchant, 'id'>) =>
  `${name}, ${category}, ${discountRate}% off, ${pointsEligible ? 'points' : 'no points'}`;

async function aboutMerchant(find: Find, id: string) {
  const row = (await find('merchants', { id })) ?? refuse('not_found');
  const typed = Object.fromEntries(Object.entries(row).map(([name, term]) => [name, String(term)]));
  return { row, name: row.name, path: `/merchants/${id}`, typed };
}

export const PARTNER_ACTS = {
  addMerchant: defineAct({
    name: 'add_merchant',
    title: 'Add a merchant',
    explanation: 'Members see it at once. Its tills need a key before they can take payments.',
    makesNew: true,
    subject: () => ({ row: undefined, path: '/merchants' }),
    fields: MERCHANT_FIELDS,
    decide(step, _, terms) {
      addMerchant(step, terms);
      return termsOf(terms);
    },
  }),

  changeMerchant: defineAct({
    name: 'change_merchant',
    title: 'Change the terms',
    explanation: 'They hold from the next sale. A merchant that takes no payments is not listed.',
    subject: aboutMerchant,
    fields: { ...MERCHANT_FIELDS, active: yesOrNo('Takes payments') },
    decide(step, { id }, terms) {
      changeMerchant(step, { id, ...terms });
      return `${termsOf(terms)}, ${terms.active ? 'active' : 'suspended'}`;
    },
  }),

  issueTillKey: defineAct({
    name: 'issue_till_key',
    title: 'Issue a till key',
    explanation: 'Give each outlet a key of its own, so that one can be revoked alone.',
    subject: aboutMerchant,
    fields: { label: titleField('Outlet or till') },
    decide(step, { id: merchantId, name }, { label }, key) {
      issueTillKey(step, { merchantId, label, key });
      return `${name}, ${label}`;
    },
    reveal: (key) => [
      confirmation('Copy the key now. It is not stored, so it cannot be looked up later.'),
      card('The new key', html`<p><code>${key}</code></p>`),
    ],
  }),

  revokeTillKey: defineAct({
    name: 'revoke_till_key',
    title: 'Revoke the key',
    explanation: 'Tills that use it are refused from their next call.',
    async subject(find, id) {
      const row = (await find('tillKeys', { id })) ?? refuse('not_found');
      return { row, name: row.label, path: `/merchants/${row.merchantId}` };
    },
    decide(step, { id, label }) {
      revokeTillKey(step, id);
      return label;
    },
  }),

  addProduct: defineAct({
    name: 'add_coupon_product',
    title: 'Add a product',
    explanation: 'It goes on sale at once. To change a product, withdraw it and add another.',
    makesNew: true,
    subject: () => ({ row: undefined, path: '/coupons' }),
    fields: {
      title: titleField('Title'),
      price: { label: 'Price in won', schema: typedNumberField<Won>(1, MAX_BALANCE) },
      faceValue: { label: 'Face value in won', schema: typedNumberField<Won>(1, MAX_BALANCE) },
      validDays: { label: 'Days valid', schema: typedNumberField(1, MAX_VALID_DAYS) },
    },
    decide(step, _, terms) {
      addCouponProduct(step, terms);
      return `${terms.title}, ${money(terms.faceValue)} for ${money(terms.price)}`;
    },
  }),

  withdrawProduct: defineAct({
    name: 'withdraw_coupon_product',
    title: 'Withdraw from sale',
    explanation: 'Coupons that were already bought stay valid.',
    async subject(find, id) {
      const row = (await find('couponProducts', { id })) ?? refuse('not_found');
      return { row, name: row.title, path: '/coupons' };
    },
    appliesTo: ({ onSale }) => onSale,
    decide(step, { id, title }) {
      withdrawCouponProduct(step, id);
      return title;
    },
  }),
};

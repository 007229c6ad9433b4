import type { MerchantRow } from '../../payments';
import { pageById } from '../../platform/database/page-by-id';
import type { Row } from '../../platform/database/tables';
import { refuse } from '../../platform/refusal';
import type { Services } from '../../services';
import { offer } from '../acts/act';
import { PARTNER_ACTS } from '../acts/partners';
import type { Desk } from '../desk';
import {
  buttons,
  inWords,
  link,
  listing,
  moment,
  money,
  olderLink,
  type Columns,
} from '../html/parts';

const TERMS: Columns<MerchantRow> = {
  Category: ({ category }) => inWords(category),
  Discount: ({ discountRate }) => `${discountRate}%`,
  'Earns points': ({ pointsEligible }) => (pointsEligible ? 'Yes' : 'No'),
  'Takes payments': ({ active }) => (active ? 'Yes' : 'No'),
};

const MERCHANTS: Columns<MerchantRow> = {
  Name: ({ id, name }) => link(`/merchants/${id}`, name),
  ...TERMS,
};

const TILL_KEYS: Columns<Row<'tillKeys'>> = {
  'Outlet or till': ({ label }) => label,
  Issued: ({ issuedAt }) => moment(issuedAt),
  Act: (key) => offer(PARTNER_ACTS.revokeTillKey, key),
};

const PRODUCTS: Columns<Row<'couponProducts'>> = {
  Title: ({ title }) => title,
  Price: ({ price }) => money(price),
  'Face value': ({ faceValue }) => money(faceValue),
  'Days valid': ({ validDays }) => validDays,
  Sale: (product) => offer(PARTNER_ACTS.withdrawProduct, product) || 'Withdrawn',
};

export function servePartners(desk: Desk, { db, find }: Services): void {
  desk('GET', '/merchants', async ({ cursor }) => {
    const { items, next } = await pageById(db.selectFrom('merchants').selectAll(), cursor);
    return {
      title: 'Merchants',
      content: [
        buttons(offer(PARTNER_ACTS.addMerchant, undefined)),
        listing('Partners', items, MERCHANTS, olderLink(next)),
      ],
    };
  });

  desk('GET', '/merchants/:id', async ({ id, cursor }) => {
    const merchant = (await find('merchants', { id })) ?? refuse('not_found');
    const keys = db.selectFrom('tillKeys').selectAll().where('merchantId', '=', id);
    const { items, next } = await pageById(keys, cursor);
    const acts = [PARTNER_ACTS.changeMerchant, PARTNER_ACTS.issueTillKey];
    return {
      title: merchant.name,
      content: [
        listing('Terms', [merchant], TERMS, buttons(...acts.map((act) => offer(act, merchant)))),
        listing('Till keys', items, TILL_KEYS, olderLink(next)),
      ],
    };
  });

  desk('GET', '/coupons', async ({ cursor }) => {
    const { items, next } = await pageById(db.selectFrom('couponProducts').selectAll(), cursor);
    return {
      title: 'Coupons',
      content: [
        buttons(offer(PARTNER_ACTS.addProduct, undefined)),
        listing('Products', items, PRODUCTS, olderLink(next)),
      ],
    };
  });
}

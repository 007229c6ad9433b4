import { expect, test } from 'vitest';

import { merchantQrOf, parseMerchantQr } from './merchant-qr';

const id = '01a2b3c4-d5e6-7f80-9a1b-2c3d4e5f6a7b';
const qr = merchantQrOf(id);

test.each([qr, `${qr}\r\n`, qr.toUpperCase()])('%j names the till request', (scanned) => {
  expect(parseMerchantQr(scanned)).toEqual({ ok: true, value: id });
});

test.each(['', id, `https://shop.example/${qr}`, `${qr}?amount=1`, merchantQrOf('1234')])(
  '%j is refused',
  (scanned) => {
    expect(parseMerchantQr(scanned)).toEqual({ ok: false, reason: 'not_merchant_qr' });
  }
);

import { idField } from './fields';
import type { Parsed } from './typed-text';

const PREFIX = 'ssamji-till:';
const idSchema = idField().required();

/** What a merchant's QR holds: the id of a stored till request, and no amount or link to trust. */
export const merchantQrOf = (tillRequestId: string): string => PREFIX + tillRequestId;

/** The till request that a scanned QR names. Any other content is refused, never opened. */
export function parseMerchantQr(scanned: string): Parsed<string, 'not_merchant_qr'> {
  const content = scanned.trim().toLowerCase();
  const id = content.slice(PREFIX.length);
  return content.startsWith(PREFIX) && idSchema.isValidSync(id)
    ? { ok: true, value: id }
    : { ok: false, reason: 'not_merchant_qr' };
}

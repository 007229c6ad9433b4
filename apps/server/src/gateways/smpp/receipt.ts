import { parsePhone } from '@wallet/contract';
import type { Pdu } from 'smpp';

import type { TextReceipt } from '../gateways';

const MESSAGE_TYPE_BITS = 0x3c;
const DELIVERY_RECEIPT = 0x04;

const FINAL_STATES = [
  { state: 2, word: 'DELIVRD', delivered: true },
  { state: 3, word: 'EXPIRED', delivered: false },
  { state: 4, word: 'DELETED', delivered: false },
  { state: 5, word: 'UNDELIV', delivered: false },
  { state: 8, word: 'REJECTD', delivered: false },
];

/**
 * Reads a `deliver_sm` from its optional fields, or else from its customary wording. A person's
 * reply and a report that a text is still on its way are no receipts.
 */
export function readReceipt(pdu: Pdu): TextReceipt | undefined {
  if (((pdu.esm_class ?? 0) & MESSAGE_TYPE_BITS) !== DELIVERY_RECEIPT) return undefined;
  const wording = String((pdu.message_payload ?? pdu.short_message)?.message ?? '');
  const partId = pdu.receipted_message_id ?? /\bid:(\S+)/i.exec(wording)?.[1];
  const told = pdu.message_state ?? /\bstat:(\w+)/i.exec(wording)?.[1]?.toUpperCase();
  const final = FINAL_STATES.find(({ state, word }) => told === state || told === word);
  const phone = [pdu.source_addr, pdu.destination_addr]
    .map((address = '') => parsePhone(address))
    .find((parsed) => parsed.ok)?.value;
  return partId && final && phone ? { phone, partId, delivered: final.delivered } : undefined;
}

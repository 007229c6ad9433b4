import { after, MINUTE_MS, type Phone } from '@wallet/contract';
import { sql } from 'kysely';

import type { TextReceipt } from '../gateways';
import type { Key, Step } from '../ledger';
import { alongIndex } from '../platform/database/along-index';
import { newId } from '../platform/ids';
import { findPartId } from './part-ids';
import type { TextRow } from './tables';

/** A receipt is early by less than one send takes. An older one may be for an id now reused. */
export const EARLY_RECEIPT_LIFE_MS = 5 * MINUTE_MS;
const MAX_ROWS_PER_NUMBER = 200;

type Progress = Pick<TextRow, 'state' | 'partIds'>;

const FAILED: Progress = { state: 'failed', partIds: [] };

/** Covers the texts to a number and their receipts, which may reach any node in any order. */
export const textsKey = (phone: Phone): Key => `texts:${phone}`;

export async function recordFailure(step: Step, textId: string): Promise<void> {
  const text = await step.find('texts', { id: textId });
  if (text?.state === 'queued') save(step, text, FAILED);
}

export async function recordSending(step: Step, textId: string, partIds: string[]): Promise<void> {
  const text = await step.find('texts', { id: textId });
  if (!text) return;
  const earlyReceipts = await step.db
    .selectFrom('textReceipts')
    .selectAll()
    .$call(alongIndex(sql.ref('phone'), text.phone))
    .where('createdAt', '>', after(step.now, -EARLY_RECEIPT_LIFE_MS))
    .orderBy('createdAt', 'desc')
    .limit(MAX_ROWS_PER_NUMBER)
    .execute();

  let progress: Progress = { state: 'sent', partIds };
  for (const receipt of earlyReceipts) {
    const partId = findPartId(progress.partIds, receipt.partId);
    if (partId === undefined) continue;
    progress = afterReceipt(progress, partId, receipt);
    step.delete('textReceipts', { id: receipt.id });
  }
  save(step, text, progress);
}

export async function recordReceipt(step: Step, receipt: TextReceipt): Promise<void> {
  const awaiting = await step.db
    .selectFrom('texts')
    .selectAll()
    .where('phone', '=', receipt.phone)
    .where('state', '=', sql.lit('sent' as const))
    .orderBy('id', 'desc')
    .limit(MAX_ROWS_PER_NUMBER)
    .execute();

  const awaitedIds = awaiting.flatMap(({ partIds }) => partIds);
  const partId = findPartId(awaitedIds, receipt.partId);
  const text = partId && awaiting.find(({ partIds }) => partIds.includes(partId));
  if (text) save(step, text, afterReceipt(text, partId, receipt));
  else step.insert('textReceipts', { id: newId(), ...receipt, createdAt: step.now });
}

/** A text is delivered when all its parts are, and has failed when any has. */
function afterReceipt(progress: Progress, partId: string, { delivered }: TextReceipt): Progress {
  if (!delivered) return FAILED;
  const partIds = progress.partIds.filter((id) => id !== partId);
  return { state: partIds.length > 0 ? 'sent' : 'delivered', partIds };
}

function save(step: Step, { id, state, onChange }: TextRow, progress: Progress): void {
  step.update('texts', { id }, progress);
  if (onChange && progress.state !== state)
    step.schedule(onChange.job, { subjectId: onChange.subjectId });
}

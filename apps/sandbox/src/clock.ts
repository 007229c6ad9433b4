import { DAY_MS, integerField, SECOND_MS, shape } from '@wallet/contract';

import type { Context } from './context';
import type { Receipts } from './texts/receipts';

/** The clock never goes back, so a slip of the finger must not take it out of the calendar. */
const MAX_STEP_SECONDS = (20 * 366 * DAY_MS) / SECOND_MS;

export const secondsField = () => integerField().min(0).max(MAX_STEP_SECONDS);

const advanceSchema = shape({ seconds: secondsField().required() });

export function mountClock({ http, wallet, now }: Context, receipts: Receipts): void {
  http.get('/clock', async () => ({ now: await now() }));

  http.post('/clock/advance', async ({ body }) => {
    const { seconds } = advanceSchema.validateSync(body);
    const link = await wallet;
    await (seconds > 0 ? link.advanceClock(seconds) : link.runDueJobs());
    // The receipts of the texts just sent bring jobs of their own.
    await receipts.settle();
    await link.runDueJobs();
    return { now: await now() };
  });
}

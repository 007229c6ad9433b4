import { randomBytes } from 'node:crypto';

import type { Own } from '@wallet/cli';
import { createLog, createServer, Keyring, newToken, type Driver } from '@wallet/server';
import { logInOperator } from '@wallet/testkit/office';

import { listTills, openShops } from '../../apps/cli/src/stand-in-shops';
import { openClient } from '../requests/client';
import { HOUR_MS } from './model/calendar';
import { createOutside } from './outside';

/** Shortly before a leap February. */
const OPENS_AT_MS = Date.parse('2032-01-29T12:00:00+09:00');
const OPERATOR_SHIFT_MS = 8 * HOUR_MS;

/** A real node on loopback, whose clock stands still until it is moved, so that a seed replays. */
export async function setStage(driver: Driver, own: Own) {
  let nowMs = OPENS_AT_MS;
  const outside = createOutside();
  const server = own(
    await createServer({
      driver,
      gateways: outside.gateways,
      clock: { now: () => new Date(nowMs) },
      keyring: new Keyring({ version: 'simulation', secret: randomBytes(32) }),
      log: createLog('error', process.stderr),
      settings: {
        host: '127.0.0.1',
        port: 0,
        officePort: 0,
        supportPhone: '1500-0000',
        movableClock: false,
      },
    })
  );
  const { services } = server;
  const tillSecret = newToken();
  await openShops(services, tillSecret);
  const { url, officeUrl } = await server.listen();

  let shift: { endsAtMs: number; operator: ReturnType<typeof logInOperator> } | undefined;

  return {
    outside,
    send: own(openClient(url)).send,
    tills: await listTills(services, tillSecret),
    products: await services.db.selectFrom('couponProducts').selectAll().orderBy('price').execute(),

    get nowMs() {
      return nowMs;
    },

    operatorOnShift() {
      if (!shift || nowMs >= shift.endsAtMs) {
        const operator = logInOperator({ officeUrl, services });
        shift = { endsAtMs: nowMs + OPERATOR_SHIFT_MS, operator };
      }
      return shift.operator;
    },

    /** Stops wherever a job is due on the way, and resolves when all of those have run. */
    async moveClockTo(instantMs: number) {
      let dueAt = await services.jobs.drain();
      while (nowMs < instantMs) {
        nowMs = Math.min(instantMs, dueAt?.getTime() ?? Infinity);
        dueAt = await services.jobs.drain();
      }
      await services.sweeper.sweep();
    },
  };
}

export type Stage = Awaited<ReturnType<typeof setStage>>;

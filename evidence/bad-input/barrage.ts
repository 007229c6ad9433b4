import { audit, describeFinding } from '@wallet/server';
import type { World } from '@wallet/testkit';

import { Dice } from '../dice';
import { readOperations } from '../requests/api';
import { exchange } from '../requests/exchange';
import { listOfficeRoutes, operatorCookie } from '../requests/office';
import { setScene } from '../requests/scene';
import { probeOfficeRoute, probeOperation, type Probe } from './probes';

const SENDERS = 8;
const QUOTED_CHARACTERS = 200;
const MONEY_TABLES = ['wallets', 'entries', 'transactions', 'messages', 'allowances', 'coupons'];

export interface Barrage {
  seed: string;
  /** With a number, every variant is sent, and then again. Without, one variant of each probe. */
  atLeast?: number;
}

/** Sends bad requests to every route, each from the caller whose sound request would be served. */
export async function sendBarrage(world: World, { seed, atLeast }: Barrage) {
  const dice = new Dice(seed);
  const [scene, cookie] = [await setScene(world), await operatorCookie(world)];
  const api = (await readOperations(world)).map((each) => probeOperation(world, scene, each));
  const office = (await listOfficeRoutes(world)).map((each) =>
    probeOfficeRoute(world, scene, each, cookie)
  );
  const routes = [...api, ...office];
  const findings: string[] = [];

  async function fire(probes: Probe[], isRight: (status: number) => boolean, least = 0) {
    const pass = probes.flatMap(({ what, variants }) =>
      (atLeast ? variants : [dice.pick(variants)]).map((make) => ({ what, make }))
    );
    const shots = [...pass];
    while (shots.length < least) shots.push(dice.pick(pass));

    const byStatus: Record<number, number> = {};
    const waiting = shots.values();
    async function sendInTurn() {
      for (const { what, make } of waiting) {
        const request = make();
        const { status } = await exchange(request);
        byStatus[status] = (byStatus[status] ?? 0) + 1;
        const quoted = (request.body ?? request.url).slice(0, QUOTED_CHARACTERS);
        if (!isRight(status)) findings.push(`${what} got ${status}: ${quoted}`);
      }
    }
    await Promise.all(Array.from({ length: SENDERS }, sendInTurn));
    return { sent: shots.length, distinct: pass.length, byStatus };
  }

  const moneyBefore = await readMoney(world);
  const isRefusal = (status: number) => status >= 400 && status < 500;
  const bad = await fire(
    routes.flatMap((route) => route.bad),
    isRefusal,
    atLeast
  );
  if ((await readMoney(world)) !== moneyBefore) findings.push('A bad request moved money');
  // Had a request locked the member or ended their session, the refusals after it would prove nothing.
  await world.call('readWallet', { as: scene.owner });

  // The back office comes last, as the forms that it takes lock the member.
  const awkward = await fire(
    routes.flatMap((route) => route.awkward),
    (status) => status < 500
  );
  findings.push(...(await audit(world.services.driver)).map(describeFinding));
  return { routes: routes.length, bad, awkward, findings };
}

async function readMoney({ services, settle }: World): Promise<string> {
  await settle();
  const read = (table: string) =>
    services.driver.query(`select ${table}::text from ${table} order by 1`);
  return JSON.stringify(await Promise.all(MONEY_TABLES.map(read)));
}

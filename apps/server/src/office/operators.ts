import { foldTyped } from '@wallet/contract';

import { hashPassword } from '../membership';
import type { Driver } from '../platform/database/driver';
import { createQueryBuilder } from '../platform/database/query-builder';
import type { Db } from '../platform/database/tables';
import { newToken } from '../platform/ids';
import { StartError } from '../platform/start-error';
import { auditLine } from './audit-trail';

export const cleanOperatorName = (typed: string): string => foldTyped(typed).toLowerCase();
export const isOperatorName = (name: string): boolean => /^[a-z][a-z\d._-]{1,31}$/.test(name);

/** Operators are made on the command line, where no node need be running. */
function onCommandLine(
  driver: Driver,
  act: string,
  name: string,
  change: (db: Db) => Promise<void>
) {
  return createQueryBuilder(() => driver.connect())
    .transaction()
    .execute(async (db) => {
      await change(db);
      const line = auditLine({ operatorName: 'command line', act, details: name }, new Date());
      await db.insertInto('auditTrail').values(line).execute();
    });
}

/** Resolves with the password. An operator who already exists gets it too, and is logged out. */
export async function addOperator(
  driver: Driver,
  typedName: string,
  password = newToken()
): Promise<string> {
  const name = cleanOperatorName(typedName);
  if (!isOperatorName(name)) {
    throw new StartError(
      "An operator's name is a letter, then 1–31 of a–z, 0–9, '.', '_' and '-'."
    );
  }
  const passwordHash = await hashPassword(password);
  await onCommandLine(driver, 'add_operator', name, async (db) => {
    await db
      .insertInto('operators')
      .values({ name, passwordHash })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ passwordHash }))
      .execute();
    await db.deleteFrom('operatorSessions').where('operatorName', '=', name).execute();
  });
  return password;
}

/** Their sessions end, and their lines in the audit trail stay. */
export function removeOperator(driver: Driver, typedName: string): Promise<void> {
  const name = cleanOperatorName(typedName);
  return onCommandLine(driver, 'remove_operator', name, async (db) => {
    const removed = await db.deleteFrom('operators').where('name', '=', name).executeTakeFirst();
    if (!removed.numDeletedRows) throw new StartError('There is no operator of that name.');
  });
}

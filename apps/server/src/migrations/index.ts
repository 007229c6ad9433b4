import type { Driver } from '../platform/database/driver';
import { runMigrations } from '../platform/database/migrate';
import platform from './001-platform';
import ledger from './002-ledger';
import outbox from './003-outbox';
import identity from './004-identity';
import membership from './005-membership';
import chat from './006-chat';
import topups from './007-topups';
import notices from './008-notices';
import payments from './009-payments';
import coupons from './010-coupons';
import splits from './011-splits';
import draws from './012-draws';
import allowances from './013-allowances';
import office from './014-office';

/** A released script never changes. A change to what is stored is a new script at the end. */
export const SCRIPTS = {
  '001-platform': platform,
  '002-ledger': ledger,
  '003-outbox': outbox,
  '004-identity': identity,
  '005-membership': membership,
  '006-chat': chat,
  '007-topups': topups,
  '008-notices': notices,
  '009-payments': payments,
  '010-coupons': coupons,
  '011-splits': splits,
  '012-draws': draws,
  '013-allowances': allowances,
  '014-office': office,
};

/** Brings a database up to date, and resolves with the names of the scripts that it ran. */
export const migrate = (driver: Driver): Promise<string[]> => runMigrations(driver, SCRIPTS);

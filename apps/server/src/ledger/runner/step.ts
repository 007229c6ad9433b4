import type { Find } from '../../platform/database/finder';
import type { Db } from '../../platform/database/tables';
import { refuse } from '../../platform/refusal';
import type { MemberRow, WalletRow } from '../tables';
import { Changes } from './changes';
import { KeysMissing, memberKey, type Key } from './keys';

/** A member under their key. The ledger's functions keep it in step with what they write. */
export interface Member extends Readonly<MemberRow> {
  readonly wallet: Readonly<WalletRow>;
}

/** What the commands of one database transaction read through. */
export interface Reads {
  now: Date;
  find: Find;
  db: Pick<Db, 'selectFrom' | 'selectNoFrom'>;
  members: ReadonlyMap<string, { key: Key; member: Member }>;
}

/**
 * A command's whole view of the database while it holds its keys. Reads do not see the command's
 * own changes. Use no other database handle here, and make no network call.
 */
export class Step extends Changes {
  readonly find: Reads['find'];
  /** For reads that `find` cannot express. Each is a query of its own. */
  readonly db: Reads['db'];
  /** Changes that are kept although the command refuses, such as a count of wrong tries. */
  readonly evenIfRefused: Changes;

  constructor(
    private readonly reads: Reads,
    private readonly keys: ReadonlySet<Key>
  ) {
    super(reads.now);
    this.find = reads.find;
    this.db = reads.db;
    this.evenIfRefused = new Changes(reads.now);
  }

  /** Makes sure of these keys. If one is not held, the command starts again holding it too. */
  hold(...keys: Key[]): void {
    const missing = keys.filter((key) => !this.keys.has(key));
    if (missing.length > 0) throw new KeysMissing(missing);
  }

  member(memberId: string): Member {
    const loaded = this.reads.members.get(memberId);
    this.hold(loaded?.key ?? memberKey(memberId));
    return loaded?.member ?? refuse('not_found');
  }
}

import type { LiveEvent } from '@wallet/contract';
import type { Insertable, Updateable } from 'kysely';

import type { Where } from '../../platform/database/finder';
import type { Write } from '../../platform/database/merge-writes';
import type { Table, Tables } from '../../platform/database/tables';
import { newId } from '../../platform/ids';
import type { Job } from '../../platform/jobs/job';
import type { Announcement } from '../../platform/live-events';

/** What a command wants done. It takes effect whole, in this order, when the command commits. */
export class Changes {
  readonly writes: Write[] = [];
  readonly announcements: Announcement[] = [];
  hasDueJobs = false;

  constructor(readonly now: Date) {}

  insert<T extends Table>(table: T, values: Insertable<Tables[T]>): void {
    this.writes.push({ verb: 'insert', table, values });
  }

  /** Changes every row that matches. A column cannot be both matched and changed. */
  update<T extends Table>(table: T, where: Where<T>, values: Updateable<Tables[T]>): void {
    this.writes.push({ verb: 'update', table, where, values });
  }

  delete<T extends Table>(table: T, where: Where<T>): void {
    this.writes.push({ verb: 'delete', table, where });
  }

  schedule<Payload>(job: Job<Payload>, payload: NoInfer<Payload>, dueAt = this.now): void {
    this.insert('jobs', { id: newId(), kind: job.kind, payload, dueAt });
    this.hasDueJobs ||= dueAt <= this.now;
  }

  /** Takes in changes that are to happen before these. */
  beginWith(earlier: Changes): void {
    this.writes.unshift(...earlier.writes);
    this.announcements.unshift(...earlier.announcements);
    this.hasDueJobs ||= earlier.hasDueJobs;
  }

  /** Tells a member's open apps what to fetch again. */
  tell(memberId: string, topic: LiveEvent['topic'], id?: string): void {
    const isTold = this.announcements.some(
      (told) => told[0] === memberId && told[1] === topic && told[2] === id
    );
    if (!isTold) this.announcements.push(id ? [memberId, topic, id] : [memberId, topic]);
  }
}

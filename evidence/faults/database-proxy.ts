import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';

/** `before`: the database never hears of the commit. `after`: the node never hears that it is done. */
export type Moment = 'before' | 'during' | 'after';

const COMMIT_TEXT = /(?:(s\d+)\0)?commit\0/;

/** Stands between the nodes and PostgreSQL on loopback, and can cut a connection at its commit. */
export class DatabaseProxy {
  readonly #server = net.createServer({ noDelay: true }, (node) => this.#relay(node));
  #trap?: { moment: Moment; sprung: () => void };

  /** New connections go to `databasePort`, so changing it is a failover. */
  constructor(public databasePort: number) {}

  /** Resolves with the port that the nodes connect to. */
  async listen(): Promise<number> {
    await once(this.#server.listen(0, '127.0.0.1'), 'listening');
    return (this.#server.address() as AddressInfo).port;
  }

  async close(): Promise<void> {
    await once(this.#server.close(), 'close');
  }

  /** Resolves once the next commit, from whichever node, has been cut. */
  cutNextCommit(moment: Moment): Promise<void> {
    return new Promise((sprung) => (this.#trap = { moment, sprung }));
  }

  #relay(node: Socket): void {
    const database = net.connect({ host: '127.0.0.1', port: this.databasePort, noDelay: true });
    const cut = () => [node, database].forEach((socket) => socket.destroy());
    for (const socket of [node, database]) socket.on('error', cut).on('close', cut);
    database.pipe(node);

    const isCommit = watchForCommits();
    node.on('data', (bytes: Buffer) => {
      const trap = isCommit(bytes) && this.#trap;
      if (!trap) return void database.write(bytes);

      this.#trap = undefined;
      node.once('close', trap.sprung);
      database.unpipe(node);
      if (trap.moment === 'before') cut();
      if (trap.moment === 'during') database.write(bytes, cut);
      if (trap.moment === 'after') database.once('data', cut).resume().write(bytes);
    });
  }
}

/** A connection spells out `commit` once, when it prepares it, and from then on only names it. */
function watchForCommits(): (bytes: Buffer) => boolean {
  let preparedAs: string | undefined;
  return (bytes) => {
    const spelt = COMMIT_TEXT.exec(bytes.toString('latin1'));
    preparedAs ??= spelt?.[1];
    return Boolean(spelt ?? (preparedAs && bytes.includes(`\0${preparedAs}\0`)));
  };
}

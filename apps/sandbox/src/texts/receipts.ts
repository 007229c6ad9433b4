import smpp, { type Fields, type Pdu, type Session } from 'smpp';

const DELIVERY_RECEIPT = 0x04;

/** Offers each delivery receipt to a bound client, and keeps it until one has accepted it. */
export class Receipts {
  /** Each bound session, with the way to end every offer that it has yet to answer. */
  readonly #sessions = new Map<Session, Set<() => void>>();
  readonly #offers = new Set<Promise<void>>();
  readonly #owed: Fields[] = [];

  isBound(session: Session): boolean {
    return this.#sessions.has(session);
  }

  bind(session: Session): void {
    const unanswered = new Set<() => void>();
    this.#sessions.set(session, unanswered);
    session.once('close', () => {
      this.#sessions.delete(session);
      for (const end of unanswered) end();
    });
    void this.settle();
  }

  /** The id goes out in decimal although it was given in hex, as many real gateways have it. */
  add(submit: Pdu, partId: number, state: 'DELIVRD' | 'UNDELIV'): void {
    this.#offer({
      esm_class: DELIVERY_RECEIPT,
      source_addr: submit.destination_addr ?? '',
      destination_addr: submit.source_addr ?? '',
      short_message: `id:${String(partId).padStart(10, '0')} sub:001 stat:${state} err:000`,
    });
  }

  /** Offers again what is owed, and resolves once every offer so far has had its answer. */
  async settle(): Promise<void> {
    for (const receipt of this.#owed.splice(0)) this.#offer(receipt);
    await Promise.all(this.#offers);
  }

  #offer(receipt: Fields): void {
    const [session, unanswered] = [...this.#sessions].at(-1) ?? [];
    const offer = new Promise<void>((resolve) => {
      const end = (response?: Pdu) => {
        unanswered?.delete(end);
        if (response?.command_status !== smpp.ESME_ROK) this.#owed.push(receipt);
        resolve();
      };
      unanswered?.add(end);
      if (!session?.send(new smpp.PDU('deliver_sm', receipt), end)) end();
    }).finally(() => this.#offers.delete(offer));
    this.#offers.add(offer);
  }
}

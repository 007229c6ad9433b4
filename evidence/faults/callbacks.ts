import type { Clients } from './cast';
import type { Fault } from './deployments';
import type { Dice } from '../dice';

const CHARGES_TO_MUDDLE = 12;
const MAX_DELAY_SECONDS = 3;

/**
 * The provider falls silent while `meanwhile` runs. Then it sends its latest callbacks twice each,
 * out of order, to any node, and some of them late.
 */
export const muddleCallbacks = (
  nodes: Clients[],
  dice: Dice,
  meanwhile: () => Promise<unknown>
): Fault => ({
  name: 'callbacks repeated, delayed and reordered',
  async inject() {
    const { sandbox } = dice.pick(nodes);
    await sandbox.setModes({ provider: 'silent' });
    await meanwhile();
    await sandbox.setModes({ provider: 'approve' });

    const latest = (await sandbox.charges()).slice(0, CHARGES_TO_MUDDLE);
    await Promise.all(
      dice.shuffle([...latest, ...latest]).map(({ reference }) => {
        const delaySeconds = dice.pick([0, dice.between(1, MAX_DELAY_SECONDS)]);
        return dice.pick(nodes).sandbox.sendCallback(reference, { delaySeconds });
      })
    );
  },
});

/** Longer than any job's delay before a retry, and far from any deadline. */
const SETTLING_SECONDS = 3600;

/** Runs the jobs that faults have held up, and sends the callbacks that are still owed. */
export async function settleTopups({ sandbox }: Clients): Promise<void> {
  await sandbox.advance(SETTLING_SECONDS);
  for (const { reference, silent } of await sandbox.charges()) {
    if (silent) await sandbox.sendCallback(reference);
  }
}

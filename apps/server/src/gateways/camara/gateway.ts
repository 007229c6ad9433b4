import type { Phone } from '@wallet/contract';

import type { Log } from '../../platform/log';
import type { CarrierGateway, LineFact, NameClaim, NameMatch } from '../gateways';
import type { CarrierSettings } from '../settings';
import { CamaraClient } from './client';
import { KYC_MATCH, NUMBER_RECYCLING, SIM_SWAP } from './operations';

/** For a whole question, with all its tokens, carriers and spellings. A person is waiting. */
const TIMEOUT_MS = 8000;

/** KYC Match, SIM Swap and Number Recycling, at whichever of the carriers holds a line. */
export function createCamaraGateway(
  carriers: CarrierSettings[],
  log: Log,
  timeoutMs = TIMEOUT_MS
): CarrierGateway {
  const clients = carriers.map((settings) => new CamaraClient(settings));

  async function readFailure(client: CamaraClient, failure: unknown, signal: AbortSignal) {
    const carrier = client.name;
    const outcome = await client.readFailure(failure, signal).catch((err: unknown) => {
      log.warn({ err, carrier }, 'carrier unavailable');
      return 'unavailable' as const;
    });
    return { outcome, carrier };
  }

  /** Numbers are ported, so all are asked. The holder's answer waits for none of the others. */
  function askAll(signal: AbortSignal, ask: (client: CamaraClient) => Promise<boolean>) {
    const answers = clients.map(async (client): Promise<LineFact> => {
      return { outcome: (await ask(client)) ? 'yes' : 'no', carrier: client.name };
    });
    return Promise.any(answers).catch(async ({ errors }: AggregateError) => {
      const facts = clients.map((client, at) => readFailure(client, errors[at], signal));
      return withoutHolder(await Promise.all(facts));
    });
  }

  const askSimChange = (phone: Phone, hours: number, signal: AbortSignal) =>
    askAll(signal, async (client) => {
      const check = await client.authorize(SIM_SWAP, phone, signal);
      return (await check({ maxAge: hours })).swapped;
    });

  return {
    async match(claim) {
      const signal = AbortSignal.timeout(timeoutMs);
      // A question with nothing personal in it finds the holder, who alone is shown the name.
      const found = await askSimChange(claim.phone, 1, signal);
      const holder = clients.find(({ name }) => name === found.carrier);
      if (!holder) return unmatched(found);
      return matchAt(holder, claim, signal).catch(async (failure: unknown) =>
        unmatched(await readFailure(holder, failure, signal))
      );
    },

    simChangedWithin: (phone, hours) => askSimChange(phone, hours, AbortSignal.timeout(timeoutMs)),

    recycledSince(phone, date) {
      const signal = AbortSignal.timeout(timeoutMs);
      return askAll(signal, async (client) => {
        const check = await client.authorize(NUMBER_RECYCLING, phone, signal);
        return (await check({ specifiedDate: date })).phoneNumberRecycled;
      });
    },
  };
}

/** A carrier that did not answer may hold the line, so a number is unknown only if all say so. */
function withoutHolder(facts: LineFact[]): LineFact {
  if (facts.some(({ outcome }) => outcome === 'unavailable'))
    return { outcome: 'unavailable', carrier: null };
  const uncheckable = facts.find(({ outcome }) => outcome === 'uncheckable');
  return uncheckable ?? { outcome: 'unknown_number', carrier: null };
}

function unmatched({ outcome, carrier }: LineFact): NameMatch {
  if (outcome === 'unknown_number') return { outcome: 'mismatched', carrier };
  return { outcome: outcome === 'uncheckable' ? outcome : 'unavailable', carrier };
}

/** Neither the outcome nor the number of calls, and so the time taken, tells which field was wrong. */
async function matchAt(
  holder: CamaraClient,
  { phone, spellings, birthDate }: NameClaim,
  signal: AbortSignal
): Promise<NameMatch> {
  const carrier = holder.name;
  const compare = await holder.authorize(KYC_MATCH, phone, signal);
  for (const spelling of spellings) {
    const { nameMatch, birthdateMatch } = await compare({ name: spelling, birthdate: birthDate });
    const results = [nameMatch, birthdateMatch];
    if (results.includes('not_available')) return { outcome: 'uncheckable', carrier };
    if (results.every((result) => result === 'true'))
      return { outcome: 'matched', carrier, spelling };
  }
  return { outcome: 'mismatched', carrier };
}

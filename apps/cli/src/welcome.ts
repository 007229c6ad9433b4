import { API_PREFIX } from '@wallet/contract';

import type { Local } from './local';

function describeData(database: Local['database']): string {
  if (!database) return 'in memory, gone when this stops';
  return 'url' in database ? 'in PostgreSQL at DATABASE_URL' : database.folder;
}

/** All that a newcomer needs in order to join. */
export function welcome({ url, officeUrl, sandboxUrl, database, services }: Local): string {
  const hasApp = Boolean(services.settings.webRoot);
  return `
Ssamji is ready. The money is play money, and a sandbox stands in for the outside world.

  App          ${hasApp ? url : 'not served'}
  Sandbox      ${sandboxUrl}
  Back office  ${officeUrl}
  API          ${url}${API_PREFIX}
  Data         ${describeData(database)}

To join, you need a phone line in your own name:
  1. Open the sandbox. Pick one of its invented lines, or register one.
  2. Join with that line's name, birth date and number.
  3. Read the six-digit code among the sandbox's texts.
Top up with the card 4242 4242 4242 4242. Join again in a second tab to have someone to pay.

Press Ctrl+C to stop.
`;
}

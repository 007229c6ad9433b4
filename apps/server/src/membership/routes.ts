import { sweepTries } from '../identity';
import type { Api } from '../platform/http/api';
import type { Services } from '../services';
import { handleAnnouncements } from './announcements';
import { mountLogin } from './login';
import { mountProfile } from './profile';
import { mountSessions } from './sessions';
import { mountTickets } from './tickets/routes';

export function mountMembership(api: Api, services: Services): void {
  mountSessions(api, services);
  mountLogin(api, services);
  mountTickets(api, services);
  mountProfile(api, services);
  handleAnnouncements(services);
  sweepTries(services);
}

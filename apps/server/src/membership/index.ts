import type { Api } from '../platform/http/api';
import type { Services } from '../services';

export function mountMembership(_api: Api, _services: Services): void {}

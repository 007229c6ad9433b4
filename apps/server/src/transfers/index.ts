import type { Api } from '../platform/http/api';
import type { Services } from '../services';

export function mountTransfers(_api: Api, _services: Services): void {}

import type { Api } from '../platform/http/api';
import type { Services } from '../services';

export function mountHistory(_api: Api, _services: Services): void {}

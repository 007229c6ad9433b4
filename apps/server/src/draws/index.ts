import type { Api } from '../platform/http/api';
import type { Services } from '../services';

export function mountDraws(_api: Api, _services: Services): void {}

import type { Api } from '../platform/http/api';
import type { Services } from '../services';
import { handleMail } from './mail';
import { handleTexts } from './texts';

export function mountOutbox(_api: Api, services: Services): void {
  handleTexts(services);
  handleMail(services);
}

import type { Api } from '../platform/http/api';
import type { Services } from '../services';
import { mountMail } from './mail';
import { mountTexts } from './texts';

export { queueMail } from './mail';
export type { TextState } from './tables';
export { queueText, withdrawText, type OutgoingText } from './texts';

export function mountOutbox(_api: Api, services: Services): void {
  mountTexts(services);
  mountMail(services);
}

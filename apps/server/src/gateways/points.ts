import type { Log } from '../platform/log';
import type { PointsGateway } from './gateways';
import { postToPartner } from './post';
import type { PartnerSettings } from './settings';

export function createPointsGateway(settings: PartnerSettings, log: Log): PointsGateway {
  return {
    async checkCard(cardNumber) {
      try {
        return (await postToPartner(settings, '/card-checks', { cardNumber }))
          ? 'valid'
          : 'invalid';
      } catch (err) {
        log.warn({ err }, 'points partner unavailable');
        return 'unavailable';
      }
    },
    async credit({ reference, cardNumber, points }) {
      const credit = await postToPartner(settings, '/credits', { reference, cardNumber, points });
      return credit ? 'credited' : 'refused';
    },
  };
}

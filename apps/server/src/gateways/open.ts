import type { Log } from '../platform/log';
import { createCamaraGateway } from './camara/gateway';
import type { Gateways } from './gateways';
import { createPointsGateway } from './points';
import { createProviderGateway } from './provider';
import type { GatewaySettings } from './settings';
import { SmppGateway } from './smpp/gateway';
import { openSmtpGateway } from './smtp';

export interface OpenGateways extends Gateways {
  close(): Promise<void>;
}

/** Waits for no party, so a node starts and pays although one of them is down. */
export function openGateways(settings: GatewaySettings, log: Log): OpenGateways {
  const texts = new SmppGateway(settings.texts, log);
  const mail = openSmtpGateway(settings.mail);
  return {
    carrier: createCamaraGateway(settings.carriers, log),
    texts,
    mail,
    provider: createProviderGateway(settings.provider, log),
    points: createPointsGateway(settings.points, log),
    close() {
      mail.close();
      return texts.close();
    },
  };
}

import { createPrivateKey, type KeyObject } from 'node:crypto';

import { StartError } from '../platform/start-error';

export interface CarrierSettings {
  name: string;
  apiUrl: string;
  tokenUrl: string;
  clientId: string;
  privateKey: KeyObject;
  keyId?: string;
}

/** Where a protocol other than HTTP connects, and as whom. */
interface Endpoint {
  host: string;
  port: number;
  /** Whether the connection begins with TLS. */
  tls: boolean;
  user: string;
  password: string;
}

export interface SmppSettings extends Endpoint {
  sender: string;
  systemType: string;
}

export interface SmtpSettings extends Endpoint {
  from: string;
}

export interface PartnerSettings {
  url: string;
  apiKey: string;
}

export interface GatewaySettings {
  carriers: CarrierSettings[];
  texts: SmppSettings;
  mail: SmtpSettings;
  provider: PartnerSettings & { callbackSecrets: string[] };
  points: PartnerSettings;
}

/** What a setting must be, and how to read it. Reading gives nothing, or throws, when it is not. */
type Form<Value> = [expected: string, read: (text: string) => Value | undefined | false];

const DEFAULT_PORTS: Record<string, number> = { smpp: 2775, smpps: 3550, smtp: 587, smtps: 465 };
const MIN_RSA_BITS = 2048;

export const isLoopback = (host: string): boolean =>
  /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);

const splitList = (text: string) => text.split(/[\s,]+/).filter(Boolean);

const listOf = (expected: string, item: RegExp): Form<string[]> => [
  `${expected}, separated by commas`,
  (text) => {
    const items = splitList(text);
    return items.length > 0 && items.every((each) => item.test(each)) && items;
  },
];

function readEndpoint(text: string, scheme: 'smpp' | 'smtp'): Endpoint | undefined {
  const url = new URL(text);
  const given = url.protocol.slice(0, -1);
  if (!url.hostname || ![scheme, `${scheme}s`].includes(given)) return undefined;
  return {
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port || DEFAULT_PORTS[given]),
    tls: given !== scheme,
    user: decodeURIComponent(url.username),
    password: decodeURIComponent(url.password),
  };
}

const TEXT: Form<string> = ['set', (text) => text];
const CARRIER_NAMES = listOf('names of letters and digits', /^[a-z][a-z\d]*$/i);
const CALLBACK_SECRETS = listOf(
  'whsec_ secrets of 24 bytes or more',
  /^whsec_[A-Za-z\d+/]{32,}={0,2}$/
);

const HTTPS_URL: Form<string> = [
  'an https:// URL with no user or query (http:// only on loopback)',
  (text) => {
    const { protocol, hostname, username, search } = new URL(text);
    const isSafe = protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
    return isSafe && !username && !search && text;
  },
];

const SMPP_URL: Form<Endpoint> = [
  'smpps://SYSTEM_ID:PASSWORD@HOST:PORT (smpp:// only on loopback)',
  (text) => {
    const endpoint = readEndpoint(text, 'smpp');
    return !!endpoint?.user && (endpoint.tls || isLoopback(endpoint.host)) && endpoint;
  },
];

const SMTP_URL: Form<Endpoint> = [
  'an smtps:// or smtp:// URL',
  (text) => readEndpoint(text, 'smtp'),
];

const SENDER: Form<string> = [
  'the phone number that texts come from',
  (text) => /^\+?\d{3,15}$/.exec(text.replace(/[\s-]/g, ''))?.[0],
];

const MAILBOX: Form<string> = ['an e-mail address', (text) => /\S@\S/.test(text) && text];

const PRIVATE_KEY: Form<KeyObject> = [
  `a private key in PEM: P-256, or RSA of ${MIN_RSA_BITS} bits or more`,
  (text) => {
    // Many ways of setting a variable cannot hold a line break.
    const key = createPrivateKey(text.replaceAll('\\n', '\n'));
    const { namedCurve, modulusLength = 0 } = key.asymmetricKeyDetails ?? {};
    const isRsa = key.asymmetricKeyType === 'rsa' && modulusLength >= MIN_RSA_BITS;
    return (isRsa || namedCurve === 'prime256v1') && key;
  },
];

/** Throws a `StartError` that names every setting at fault, and none of their values. */
export function readGatewaySettings(env: Record<string, string | undefined>): GatewaySettings {
  const faults: string[] = [];
  const optional = (name: string) => env[name]?.trim() || undefined;

  function required<Value>(name: string, form: Form<Value>): Value {
    const value = tryReading(optional(name), form);
    if (!value) faults.push(`${name} must be ${form[0]}.`);
    // A missing value never gets out, as its fault is thrown below.
    return value as Value;
  }

  const partner = (prefix: string) => ({
    url: required(`${prefix}_URL`, HTTPS_URL),
    apiKey: required(`${prefix}_API_KEY`, TEXT),
  });

  function carrier(name: string): CarrierSettings {
    const prefix = `CARRIER_${name.toUpperCase()}`;
    return {
      name,
      apiUrl: required(`${prefix}_API_URL`, HTTPS_URL),
      tokenUrl: required(`${prefix}_TOKEN_URL`, HTTPS_URL),
      clientId: required(`${prefix}_CLIENT_ID`, TEXT),
      privateKey: required(`${prefix}_PRIVATE_KEY`, PRIVATE_KEY),
      keyId: optional(`${prefix}_KEY_ID`),
    };
  }

  const settings = {
    carriers: (required<string[] | undefined>('CARRIERS', CARRIER_NAMES) ?? []).map(carrier),
    texts: {
      ...required('SMPP_URL', SMPP_URL),
      sender: required('SMPP_SENDER', SENDER),
      systemType: optional('SMPP_SYSTEM_TYPE') ?? '',
    },
    mail: { ...required('SMTP_URL', SMTP_URL), from: required('MAIL_FROM', MAILBOX) },
    provider: {
      ...partner('PROVIDER'),
      callbackSecrets: required('PROVIDER_CALLBACK_SECRETS', CALLBACK_SECRETS),
    },
    points: partner('POINTS'),
  };
  if (faults.length > 0) throw new StartError(faults.join('\n'));
  return settings;
}

function tryReading<Value>(text: string | undefined, [, read]: Form<Value>): Value | undefined {
  try {
    return (text && read(text)) || undefined;
  } catch {
    return undefined;
  }
}

import { isLoopback, StartError } from '@wallet/server';
import { number, string, ValidationError, type AnyObjectSchema, type InferType } from 'yup';

export type Environment = Record<string, string | undefined>;

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

// Each rule has words of its own, because yup's would repeat the value, which may be a secret.
export const requiredText = () => string().required('is missing');

export function wholeNumber(min: number, max: number) {
  const fault = `must be a whole number from ${min} to ${max}`;
  return number().typeError(fault).integer(fault).min(min, fault).max(max, fault);
}

export const port = () => wholeNumber(0, 65_535);

export const requestsPerSecond = () => wholeNumber(1, 1_000_000);

export const logLevel = (fallback: (typeof LOG_LEVELS)[number]) =>
  string()
    .oneOf(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`)
    .default(fallback);

export const databaseUrl = () =>
  string().test(
    'postgres-url',
    'must be a URL such as postgres://user:password@host/database',
    (url) => !url || (/^postgres(ql)?:\/\//.test(url) && URL.canParse(url))
  );

/** For a database that may hold real members. */
export const secureDatabaseUrl = () =>
  databaseUrl().test(
    'tls',
    'must have sslmode=verify-full unless the database is on this machine',
    (url = '') => !URL.canParse(url) || isSecure(new URL(url))
  );

function isSecure({ hostname, searchParams }: URL): boolean {
  // The driver takes the last of a repeated parameter, and `host` over the URL's own.
  const { host = decodeURIComponent(hostname), sslmode } = Object.fromEntries(searchParams);
  return sslmode === 'verify-full' || isLoopback(host) || host.startsWith('/');
}

export const splitList = (text: string): string[] => text.split(',').map((item) => item.trim());

export function succeeds(attempt: () => unknown): boolean {
  try {
    attempt();
    return true;
  } catch {
    return false;
  }
}

export function refuseToStart(faults: string[]): never {
  throw new StartError([...new Set(faults)].join('\n'));
}

export function refuseAny(subject: string, faults: string[]): void {
  if (faults.length > 0) refuseToStart(faults.map((fault) => `${subject} ${fault}.`));
}

/** The settings, or one error that names every fault. An empty variable counts as unset. */
export function readEnvironment<S extends AnyObjectSchema>(
  schema: S,
  environment: Environment
): InferType<S> {
  const filled = Object.entries(environment).filter(([, value]) => value);
  try {
    const options = { abortEarly: false, stripUnknown: true };
    return schema.validateSync(Object.fromEntries(filled), options) as InferType<S>;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    refuseToStart(error.inner.map(({ path, message }) => `${path} ${message}.`));
  }
}

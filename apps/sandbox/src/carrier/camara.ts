import formBody from '@fastify/formbody';
import {
  after,
  dateField,
  HOUR_MS,
  integerField,
  seoulDate,
  shape,
  stringField,
} from '@wallet/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { Context, Environment } from '../context';
import { reject, toRejection } from '../http';
import { behave, readModes } from '../modes';
import { findLine, type CarrierName, type Line } from './lines';
import { TokenIssuer } from './tokens';

const SIM_AGE_HOURS = { min: 1, usual: 240, max: 2400 };

const identified = shape({ phoneNumber: stringField().optional() });
const matchSchema = shape({ name: stringField().optional(), birthdate: dateField() });
const simSwapSchema = shape({ maxAge: integerField() });
const recyclingSchema = shape({ specifiedDate: dateField().required() });

type LineOf = (request: FastifyRequest, scope: string) => Promise<Line>;

/** Serves one carrier under `/carriers/NAME`. */
export function mountCarrier(context: Context, name: CarrierName): (url: string) => Environment {
  const prefix = `/carriers/${name}`;
  const tokens = new TokenIssuer();

  const lineOf: LineOf = async ({ headers, body }, scope) => {
    const phone = tokens.subjectOf(headers.authorization, scope);
    const { phoneNumber } = identified.validateSync(body);
    if (phoneNumber && scope !== 'kyc-match:match') reject(422, 'UNNECESSARY_IDENTIFIER');
    if (phoneNumber && phoneNumber !== phone) reject(403, 'INVALID_TOKEN_CONTEXT');
    const line = await findLine(context, phone);
    if (line?.carrier !== name) reject(404, 'IDENTIFIER_NOT_FOUND');
    return line.checkable ? line : reject(422, 'SERVICE_NOT_APPLICABLE');
  };

  void context.http.register(async (http) => {
    await http.register(formBody);
    http.setErrorHandler((error, _, reply) => {
      const { status, code } = toRejection(error);
      void reply.code(status).send({ error: code === 'invalid_input' ? 'invalid_request' : code });
    });
    // Every question begins with a token, so this is where a carrier is slow or down.
    http.post(`${prefix}/token`, async ({ body, host, url }) => {
      await behave(context, name);
      return tokens.issue(body, `http://${host}${url}`);
    });
  });

  void context.http.register(
    (http, _, done) => {
      speakCamara(http, async () => (await readModes(context))[name]);
      mountQuestions(http, context, lineOf);
      done();
    },
    { prefix }
  );

  const setting = `CARRIER_${name.toUpperCase()}`;
  return (url) => ({
    [`${setting}_API_URL`]: url + prefix,
    [`${setting}_TOKEN_URL`]: `${url}${prefix}/token`,
    [`${setting}_CLIENT_ID`]: tokens.clientId,
    [`${setting}_PRIVATE_KEY`]: tokens.clientKeyPem,
  });
}

function speakCamara(http: FastifyInstance, readMode: () => Promise<string>): void {
  http.setErrorHandler((error, _, reply) => {
    const { status, code } = toRejection(error);
    const named = code === 'invalid_input' ? 'INVALID_ARGUMENT' : code.toUpperCase();
    void reply.code(status).send({ status, code: named, message: 'Refused by the sandbox.' });
  });
  http.addHook('preHandler', async ({ headers }, reply) => {
    if (headers['x-correlator']) void reply.header('x-correlator', headers['x-correlator']);
    const mode = await readMode();
    if (mode === 'throttled') reject(429, 'TOO_MANY_REQUESTS');
    // Strings and booleans changed about, which a careless reader would take for a yes.
    if (mode === 'malformed')
      await reply.send({
        nameMatch: true,
        birthdateMatch: true,
        swapped: 'false',
        phoneNumberRecycled: 'false',
      });
  });
}

function mountQuestions(http: FastifyInstance, { now }: Context, lineOf: LineOf): void {
  http.post('/kyc-match/v0.4/match', async (request) => {
    const line = await lineOf(request, 'kyc-match:match');
    const { name, birthdate } = matchSchema.validateSync(request.body);
    if (!name && !birthdate) reject(400, 'KNOW_YOUR_CUSTOMER.INVALID_PARAM_COMBINATION');
    return {
      nameMatch: name === undefined ? undefined : String(name === line.name),
      birthdateMatch: birthdate && String(birthdate === line.birthDate),
    };
  });

  http.post('/sim-swap/v2/check', async (request) => {
    const { simChangedAt } = await lineOf(request, 'sim-swap:check');
    const { maxAge = SIM_AGE_HOURS.usual } = simSwapSchema.validateSync(request.body);
    if (maxAge < SIM_AGE_HOURS.min || maxAge > SIM_AGE_HOURS.max) reject(400, 'OUT_OF_RANGE');
    return {
      swapped: simChangedAt !== null && after(simChangedAt, maxAge * HOUR_MS) >= (await now()),
    };
  });

  http.post('/number-recycling/v0.2/check', async (request) => {
    const { changedHandsOn } = await lineOf(request, 'number-recycling:check');
    const { specifiedDate } = recyclingSchema.validateSync(request.body);
    if (specifiedDate > seoulDate(await now())) reject(400, 'OUT_OF_RANGE');
    return { phoneNumberRecycled: changedHandsOn !== null && changedHandsOn > specifiedDate };
  });
}

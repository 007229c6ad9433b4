import { after, cleanedField, HOUR_MS, shape, stringField } from '@wallet/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { passwordCounters } from '../identity';
import { checkPassword } from '../membership';
import { validate } from '../platform/http/validate';
import { fingerprint, newToken } from '../platform/ids';
import { Refusal, refuse } from '../platform/refusal';
import type { Services } from '../services';
import { auditLine } from './audit-trail';
import { complaintOf } from './html/complaints';
import { form, typedInto, type Complaint, type Typed } from './html/form';
import { sendPage, type Page } from './html/layout';
import { cleanOperatorName, isOperatorName } from './operators';

/** One shift. */
const SESSION_LIFE_MS = 8 * HOUR_MS;
const COOKIE = 'office_session';
const COOKIE_OPTIONS = { path: '/', httpOnly: true, sameSite: 'strict', secure: 'auto' } as const;

export interface Operator {
  name: string;
  sessionToken: string;
}

const loginSchema = shape({
  name: cleanedField(cleanOperatorName).required().test({ skipAbsent: true, test: isOperatorName }),
  password: stringField().required(),
});

export async function operatorOf(
  { find, clock }: Services,
  request: FastifyRequest
): Promise<Operator | undefined> {
  const sessionToken = request.cookies[COOKIE];
  if (!sessionToken) return undefined;
  const session = await find('operatorSessions', { fingerprint: fingerprint(sessionToken) });
  if (!session || session.expiresAt <= clock.now()) return undefined;
  return { name: session.operatorName, sessionToken };
}

async function logIn(services: Services, typed: Typed, address: string): Promise<string> {
  const { name, password } = validate(loginSchema, typed);
  const known = await services.find('operators', { name });
  const counters = passwordCounters({ subject: `operator ${name}`, purpose: 'office', address });
  const check = await checkPassword(services, known ? [known] : [], {
    password,
    counters,
    callerId: 'office',
  });
  const token = newToken();
  await services.runner.run({
    keys: check.keys,
    async decide(step) {
      const { passwordHash } = await check.decide(step);
      const current = await step.find('operators', { name });
      if (current?.passwordHash !== passwordHash) refuse('wrong_password');
      step.insert('operatorSessions', {
        fingerprint: fingerprint(token),
        operatorName: name,
        expiresAt: after(step.now, SESSION_LIFE_MS),
      });
      step.insert('auditTrail', auditLine({ operatorName: name, act: 'log_in' }, step.now));
    },
  });
  return token;
}

const loginPage = (name?: string, complaint?: Complaint): Page => ({
  title: 'Log in',
  content: form({
    action: '/login',
    controls: {
      name: { label: 'Operator name', autocomplete: 'username' },
      password: { label: 'Password', autocomplete: 'current-password' },
    },
    typed: { name },
    complaint,
    submit: 'Log in',
  }),
});

export function mountSessions(http: FastifyInstance, services: Services): void {
  const { runner, sweeper, db } = services;

  http.get('/login', (_, reply) => sendPage(reply, loginPage()));

  http.post('/login', async (request, reply) => {
    const typed = typedInto(request);
    try {
      const token = await logIn(services, typed, request.ip);
      return await reply.setCookie(COOKIE, token, COOKIE_OPTIONS).redirect('/members', 303);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { problem } = error;
      return sendPage(reply.code(problem.status), loginPage(typed.name, complaintOf(problem)));
    }
  });

  http.post('/logout', async ({ cookies }, reply) => {
    const session = { fingerprint: fingerprint(cookies[COOKIE] ?? '') };
    await runner.run({ keys: [], decide: (step) => step.delete('operatorSessions', session) });
    return reply.clearCookie(COOKIE, COOKIE_OPTIONS).redirect('/login', 303);
  });

  sweeper.add((now) => db.deleteFrom('operatorSessions').where('expiresAt', '<=', now).execute());
}

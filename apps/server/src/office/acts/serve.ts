import { idField, proseField, shape } from '@wallet/contract';
import { html } from 'hono/html';
import { NIL } from 'uuid';

import { memberKey } from '../../ledger';
import { validate } from '../../platform/http/validate';
import { fingerprint, newId } from '../../platform/ids';
import { Refusal, refuse } from '../../platform/refusal';
import type { Services } from '../../services';
import { auditLine } from '../audit-trail';
import type { Desk, Outcome, Visit } from '../desk';
import { complaintOf } from '../html/complaints';
import { form, type Complaint, type Typed } from '../html/form';
import type { Page } from '../html/layout';
import { buttons, link } from '../html/parts';
import { pathOfAct, type Act, type Subject } from './act';

const MAX_REASON_CHARACTERS = 500;

const REASON = {
  label: 'Reason',
  hint: 'It stays in the audit trail for good, so leave out names and numbers.',
};

const envelopeSchema = shape({
  /** New each time a form is drawn, so that a form which is sent twice acts once. */
  formId: idField().required(),
  reason: proseField(MAX_REASON_CHARACTERS).required(),
});

function readInput({ fields = {} }: Act, typed: Typed) {
  const schemas = Object.entries(fields).map(([name, { schema }]) => [name, schema] as const);
  return validate(shape(Object.fromEntries(schemas)), typed);
}

function requireApplies(act: Act, { row }: Subject<unknown>): void {
  if (act.appliesTo?.(row) === false) refuse('not_found');
}

function formPage(act: Act, id: string, subject: Subject<unknown>, complaint?: Complaint): Page {
  return {
    title: act.title,
    content: form({
      action: pathOfAct(act, id),
      intro: [subject.name && html`<h2>${subject.name}</h2>`, html`<p>${act.explanation}</p>`],
      controls: { ...act.fields, reason: REASON },
      hidden: { formId: newId() },
      typed: subject.typed,
      complaint,
      submit: act.title,
      cancelPath: subject.path,
    }),
  };
}

async function carryOut(
  { runner }: Services,
  act: Act,
  { memberId, path }: Subject<unknown>,
  { operator, id, typed }: Visit
): Promise<Outcome> {
  const input = readInput(act, typed);
  const { formId, reason } = validate(envelopeSchema, typed);
  const secret = fingerprint(`${operator.sessionToken}.${formId}`);

  await runner.run({
    keys: [`form:${formId}`, memberId ? memberKey(memberId) : `subject:${id}`],
    once: { ownerId: NIL, requestId: formId, content: [secret, act.name, id, input, reason] },
    async decide(step) {
      const subject = await act.subject(step.find, id);
      requireApplies(act, subject);
      const details = (await act.decide(step, subject.row, input, secret)) ?? '';
      const deed = { act: act.name, subjectId: id || null, memberId, details, reason };
      step.insert('auditTrail', auditLine({ operatorName: operator.name, ...deed }, step.now));
    },
  });
  return act.reveal
    ? { title: act.title, content: [act.reveal(secret), buttons(link(path, 'Done'))] }
    : { donePath: path };
}

export function serveAct(desk: Desk, services: Services, act: Act): void {
  const url = pathOfAct(act, act.makesNew ? undefined : ':id');

  desk('GET', url, async ({ id }) => {
    const subject = await act.subject(services.find, id);
    requireApplies(act, subject);
    return formPage(act, id, subject);
  });

  desk('POST', url, async (visit) => {
    const { id, typed, reply } = visit;
    const subject = await act.subject(services.find, id);
    return carryOut(services, act, subject, visit).catch((error: unknown) => {
      // Only a definite "no" earns a new form. After an outage, a reload repeats the same one.
      if (!(error instanceof Refusal) || error.problem.status >= 500) throw error;
      reply.code(error.problem.status);
      return formPage(act, id, { ...subject, typed }, complaintOf(error.problem));
    });
  });
}

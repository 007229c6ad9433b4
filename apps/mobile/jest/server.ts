import { REFUSAL_STATUS, routes, SERVER_TIME_HEADER } from '@wallet/contract';

export const SOME_ID = '01900000-0000-7000-8000-000000000001';

/** A value that fits a described schema, so that a new route needs no reply written for it. */
function exampleOf(field, name = '') {
  const format = field.meta?.jsonSchema?.format;
  if (name === 'language') return 'en';
  if (field.oneOf?.length) return field.oneOf[0];
  if (name === 'next') return null;
  if (format) return new Date().toISOString().slice(0, format === 'date' ? 10 : undefined);
  if (field.type === 'array') return [exampleOf(field.innerType, name)];
  if (field.type === 'object') {
    return Object.fromEntries(
      Object.entries(field.fields).map(([key, inner]) => [key, exampleOf(inner, key)])
    );
  }
  return { number: 1, boolean: false, string: /^id$|Ids?$/.test(name) ? SOME_ID : '1234' }[
    field.type
  ];
}

export const replyWith = (data) => ({ status: 200, data });

export function refuseWith(code, facts = {}) {
  const status = REFUSAL_STATUS[code];
  return { status, data: { status, code, ...facts } };
}

export const loseReply = () => Promise.reject(new Error('Network Error'));

let scripts = {};
let received = [];

export const server = {
  /** Answers a route's calls with these in turn, and all later ones with the last. */
  script: (name, ...answers) => void (scripts[name] = answers),
  callsTo: (name) => received.filter((call) => call.name === name),
  reset: () => void ([scripts, received] = [{}, []]),
};

/** Takes the place of axios. */
export async function answer(request) {
  const path = request.url.replace(/[\da-f-]{36}/g, ':');
  const [name, route] = Object.entries(routes).find(
    ([, known]) => known.method === request.method && known.path.replace(/:\w+/g, ':') === path
  );
  received.push({ name, ...request });
  const script = scripts[name] ?? [replyWith(route.reply && exampleOf(route.reply.describe()))];
  const next = script.length > 1 ? script.shift() : script[0];
  const reply = await (typeof next === 'function' ? next() : next);
  return { ...reply, headers: { [SERVER_TIME_HEADER]: new Date().toISOString() } };
}

import { hashSync } from '@node-rs/argon2';
import { LINE_PURPOSES, PROOF_TABLE, QUESTIONS, SESSION_PURPOSES } from '@wallet/contract';
import { eventually, join, useWorld } from '@wallet/testkit';
import { findProgram } from '@wallet/testkit/programs';
import { beforeAll, describe, expect, it } from 'vitest';

import { liftAsOperator, permitReset } from '.';
import { load, memberKey, reserveRoom } from '../ledger';
import { DAY_SECONDS } from '../testing';
import { asOperator, BEHIND_PROXY, from, sendAway, WRONG_PASSWORD, WRONG_PIN } from './testing';

const world = useWorld(BEHIND_PROXY);
/** The search is thousands of requests, which a busy machine must not fail for its slowness. */
const SEARCH = { timeout: 900_000 };
const BALANCE = 10_000;
const THIEF_CHOICES = { newPassword: 'thief13579', newPin: '660421', email: 'thief@example.com' };
const OWNER_CHOICES = { newPassword: 'owner24680', newPin: '170593' };

// No line changes in these tests, so the carrier is asked each question only once.
beforeAll(() => {
  const { carrier } = world.services.gateways;
  for (const question of ['match', 'recycledSince', 'simChangedWithin']) {
    const ask = carrier[question].bind(carrier);
    const answers = {};
    carrier[question] = (...about) => (answers[JSON.stringify(about)] ??= ask(...about));
  }
});

// Most of the cost would be in delivering codes and notices, which other tests cover.
beforeAll(() => {
  const { texts, mail } = world.services.gateways;
  const unreadCodes = {};
  mail.send = async () => 'accepted';
  texts.send = async ({ to, body }) => {
    (unreadCodes[to] ??= []).push(...(body.match(/\d{6}/) ?? []));
    return { outcome: 'accepted', partIds: [] };
  };
  world.sandbox.latestCode = (phone) => eventually('a code', () => unreadCodes[phone]?.pop());
});

let requests = 0;

/** Each request has an address of its own, so that only a missing proof ever stops the thief. */
async function send(route, { token }, body) {
  const headers = from(`2001:db8:${(++requests).toString(16)}::1`);
  const answer = await world.send(route, { as: token, body, headers });
  expect(answer.body?.code).not.toBeOneOf(['rate_limited', 'wrong_code', 'code_expired']);
  expect(answer.status).toBeLessThan(500);
  return answer;
}

/** Repeats a try until it is anything but a wrong PIN, so that guessing spends all five. */
async function persist(attempt) {
  const answer = await attempt();
  return answer.body?.code === 'wrong_pin' ? persist(attempt) : answer;
}

const triedOutOfTurn = new Set();

/** The order of questions depends on the ticket alone, so each way to break it is tried once. */
function outOfTurn({ purpose, next }) {
  if (triedOutOfTurn.has(`${purpose} ${next}`)) return [];
  triedOutOfTurn.add(`${purpose} ${next}`);
  return QUESTIONS.filter((question) => question !== next);
}

/** Takes a ticket as far as a person can. A thief guesses, and also answers out of turn. */
async function pursue(person, purpose, formerPhone) {
  const opened = SESSION_PURPOSES.includes(purpose)
    ? await send('openSessionTicket', person, { purpose })
    : await send('openTicket', person, { ...person.line, purpose, formerPhone });
  if (opened.status !== 200) return;
  const { ticket } = opened.body;
  const code = opened.body.code && (await world.sandbox.latestCode(person.line.phone));
  const answers = { ...person, code };

  let progress = opened.body;
  for (let asked; asked !== progress.next && progress.next !== 'done';) {
    asked = progress.next;
    const questions = [...(person.isThief ? outOfTurn(progress) : []), asked];
    for (const question of questions.filter((question) => answers[question])) {
      const answer = () => send('answerTicket', person, { ticket, [question]: answers[question] });
      const { status, body } = await (person.isThief ? persist(answer) : answer());
      if (status === 200) progress = body;
    }
  }
  if (progress.next !== 'done') return;
  person.token = progress.token ?? person.token;
  if (progress.questions.includes('newPassword')) person.password = person.newPassword;
  if (progress.questions.includes('newPin')) person.pin = person.newPin;
  return true;
}

async function logIn(person) {
  const { status, body } = await send('logIn', {}, { ...person.line, password: person.password });
  if (status === 200) person.token = body.token;
}

/** Every act of the proof table is a move, so a new one is explored without being listed. */
const MOVES = {
  ...Object.fromEntries(
    [...LINE_PURPOSES, ...SESSION_PURPOSES].flatMap((purpose) => [
      [purpose, (thief) => pursue(thief, purpose)],
      ...(PROOF_TABLE[purpose].newLine
        ? [[`${purpose} as a new line`, (thief) => pursue(thief, purpose, thief.line.phone)]]
        : []),
    ])
  ),
  'log in': logIn,
  'log out': (thief) => send('logOut', thief),
  'lock here': (thief) => send('lock', thief, thief),
  'lock by password': (thief) => send('lockByPassword', {}, { ...thief, ...thief.line }),
  'send money': (thief) => persist(() => sendAway(world, thief)),
};

/** Loads the wallet. A hash names its own cost, so a cheap one makes each guess at it cheap. */
const prepare = ({ id, password }) =>
  world.services.runner.run({
    keys: [memberKey(id)],
    decide(step) {
      const passwordHash = hashSync(password, { memoryCost: 8, timeCost: 1 });
      step.update('memberships', { memberId: id }, { passwordHash });
      reserveRoom(step, step.member(id), BALANCE);
      load(step, step.member(id), { amount: BALANCE, causeId: id });
    },
  });

/** A new member with money loses their phone, and its thief makes the moves of `path`. */
async function play({ holds = [], ownerLocks = false, path = [] }) {
  const member = await join(world);
  await prepare(member);
  if (ownerLocks) await world.call('lockByPassword', { body: member });
  const { name, birthDate, phone } = member;
  const thief = {
    isThief: true,
    line: { name, birthDate, phone },
    password: WRONG_PASSWORD,
    pin: WRONG_PIN,
    ...THIEF_CHOICES,
    ...Object.fromEntries(holds.map((secret) => [secret, member[secret]])),
  };
  for (const move of path) await MOVES[move](thief);
  return { member, thief };
}

/** All that decides what can happen next, as the server has it. */
async function observe({ member: { id, email }, thief }) {
  const { find } = world.services;
  const member = await find('members', { id });
  const membership = await find('memberships', { memberId: id });
  return {
    thiefIsLoggedIn: (await send('readMe', thief)).status === 200,
    wallet: {
      isRobbed: (await find('wallets', { memberId: id })).balance !== BALANCE,
      lockReasons: member.lockReasons.toSorted(),
      pinFailCount: member.pinFailCount,
      hasNumber: member.phone !== null,
      hasPermit: membership.permitOpensAt !== null,
      hasOwnEmail: membership.email === email,
      pinNewerThanLock: membership.pinNewerThanLock,
      hasThiefsPassword: thief.password === thief.newPassword,
      hasThiefsPin: thief.pin === thief.newPin,
    },
  };
}

/** Makes every move from every state, until no new state turns up or money has moved. */
async function explore(...starts) {
  const found = new Map();
  async function note(game, story) {
    const state = await observe(game);
    const key = JSON.stringify(state);
    if (!found.has(key)) found.set(key, { ...story, ...state });
    return key;
  }
  async function makeEveryMove([key, story]) {
    let game;
    for (const [move, make] of Object.entries(MOVES)) {
      game ??= await play(story);
      await make(game.thief);
      // A move that changed nothing leaves the same member ready for the next.
      if ((await note(game, { ...story, path: [...story.path, move] })) !== key) game = undefined;
    }
  }

  for (const start of starts) await note(await play(start), { ...start, path: [] });
  for (let explored = 0; explored < found.size;) {
    const unexplored = [...found].slice(explored);
    explored = found.size;
    await Promise.all(unexplored.map(makeEveryMove));
    if (robberies([...found.values()]).length > 0) break;
  }
  return [...found.values()];
}

const robberies = (states) =>
  states.filter(({ wallet }) => wallet.isRobbed).map(({ path }) => path);

const WAYS_BACK = ['reset_both', 'change_number', 'reset_password', 'unlock', 'reset_pin'];

/** The member tries each way whose proofs they have. Resolves with whether they can spend again. */
async function recover(owner) {
  async function canSpend() {
    const { status, body } = await sendAway(world, owner);
    return status === 200 || body.code === 'paused';
  }
  await logIn(owner);
  for (const purpose of WAYS_BACK) {
    if (!PROOF_TABLE[purpose].proofs.every((proof) => owner[proof])) continue;
    if (await canSpend()) return true;
    if (await pursue(owner, purpose, owner.formerPhone)) owner.formerPhone = undefined;
  }
  return canSpend();
}

const LOSSES = [['password', 'pin'], ['password'], ['pin'], []].flatMap((remembers) =>
  [true, false].map((keepsNumber) => ({ remembers, keepsNumber }))
);

async function ownerAfter(plight) {
  const { member, thief } = await play(plight);
  return {
    plight,
    id: member.id,
    line: plight.keepsNumber ? thief.line : await world.sandbox.addLine(),
    formerPhone: plight.keepsNumber ? undefined : member.phone,
    ...OWNER_CHOICES,
    ...Object.fromEntries(plight.remembers.map((secret) => [secret, member[secret]])),
  };
}

/** Only with no working secret, or with no PIN that can lift the owner's lock. */
function mustCallSupport({ remembers, wallet: { lockReasons, hasThiefsPassword, hasThiefsPin } }) {
  const hasPassword = remembers.includes('password') && !hasThiefsPassword;
  const hasPin = remembers.includes('pin') && !hasThiefsPin && !lockReasons.includes('pin');
  return !hasPin && (!hasPassword || lockReasons.includes('owner'));
}

// The search is about rules and not about SQL, so it runs on one database only.
const runsElsewhere = !process.env.TEST_DATABASE_URL && findProgram('postgres');

describe.skipIf(runsElsewhere)('a thief with the SIM, the name and the birth date', SEARCH, () => {
  let withNoSecret, withPasswordAfterLock;
  beforeAll(async () => {
    [withNoSecret, withPasswordAfterLock] = await Promise.all([
      explore({}, { holds: ['token'] }),
      explore({ holds: ['password'], ownerLocks: true }),
    ]);
  }, SEARCH.timeout);

  it('can lock the wallet and nothing else, with or without its session', () => {
    expect(robberies(withNoSecret)).toEqual([]);
    const locks = new Set(withNoSecret.map(({ wallet }) => wallet.lockReasons.join()));
    expect(locks).toEqual(new Set(['', 'pin', 'owner', 'owner,pin']));
    const { lockReasons, pinFailCount, ...untouched } = withNoSecret[0].wallet;
    for (const { wallet } of withNoSecret) expect(wallet).toMatchObject(untouched);
  });

  it('moves no money even with the password, once the owner has locked', () => {
    expect(robberies(withPasswordAfterLock)).toEqual([]);
    expect(withPasswordAfterLock.some(({ wallet }) => wallet.hasThiefsPin)).toBe(true);
  });

  it('does move money with the password and no lock, so the search can see a robbery', async () => {
    const game = await play({ holds: ['password'], path: ['reset_pin', 'send money'] });
    expect((await observe(game)).wallet.isRobbed).toBe(true);
  });

  it('leaves the member a way back from every state, whatever they forgot or lost', async () => {
    const reached = [...withPasswordAfterLock, ...withNoSecret];
    const stories = new Map(reached.map((story) => [JSON.stringify(story.wallet), story]));
    const owners = [];
    async function tryAlone(plight) {
      const owner = await ownerAfter(plight);
      owners.push(Object.assign(owner, { isBack: await recover(owner) }));
    }
    for (const story of stories.values()) {
      await Promise.all(LOSSES.map((loss) => tryAlone({ ...story, ...loss })));
    }
    const plightsOf = (people) => people.map(({ plight }) => plight);

    const needSupport = owners.filter(({ isBack }) => !isBack);
    expect(plightsOf(needSupport)).toEqual(plightsOf(owners).filter(mustCallSupport));

    const needPermit = needSupport.filter(({ token }) => !token);
    for (const owner of needPermit) await asOperator(world, permitReset, owner);
    await world.sandbox.advance(3 * DAY_SECONDS);
    await Promise.all(needPermit.map((owner) => pursue(owner, 'reset_both', owner.formerPhone)));
    for (const owner of needSupport) await asOperator(world, liftAsOperator, owner, 'owner');

    await world.sandbox.advance(DAY_SECONDS);
    for (const owner of owners) {
      expect((await sendAway(world, owner)).status, JSON.stringify(owner.plight)).toBe(200);
    }
  });
});

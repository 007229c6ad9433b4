import { bearerOf, join, logIn, logInOperator, openTill, useWorld } from '@wallet/testkit';
import { beforeAll, expect, test } from 'vitest';

import { asProvider, readOperations, soundInput, toRequest } from '../requests/api';
import { exchange } from '../requests/exchange';
import { listOfficeRoutes, operatorCookie, toOfficeRequest } from '../requests/office';
import { setScene } from '../requests/scene';
import { API_TABLE, OFFICE_TABLE } from './table';

const world = useWorld();
let operations, roles, officeScene;

const lockOwn = (as) => world.call('lock', { as, body: { password: as.password } });
const spendPinTries = async (as) => {
  for (let tries = 0; tries < 5; tries++) {
    await world.refusal('issuePayToken', { as, body: { pin: '905172' } });
  }
};

beforeAll(async () => {
  const scene = await setScene(world);
  const holding = (caller, own = scene) => ({ scene: own, credentials: () => bearerOf(caller) });
  async function lockedBy(lock) {
    const own = await setScene(world);
    await lock(own.owner);
    return { ...holding(own.owner, own), member: own.owner };
  }

  const another = await join(world);
  const endedToken = another.token;
  await logIn(world, another);
  const cookie = await operatorCookie(world);

  roles = {
    nobody: { scene, credentials: () => ({}) },
    'another member': { ...holding(another), member: another },
    'under a PIN lock': await lockedBy(spendPinTries),
    'under their own lock': await lockedBy(lockOwn),
    'under an operator’s lock': await lockedBy(async (member) => {
      await (await logInOperator(world)).act('lock', member.id);
      await logIn(world, member);
    }),
    'a session that has ended': holding(endedToken),
    'another merchant’s till': holding(await openTill(world)),
    'the till': holding(scene.till),
    'the provider': { scene, credentials: asProvider(world) },
    'the owner': { ...holding(scene.owner), member: scene.owner },
    'an operator': { scene, credentials: () => cookie },
  };
  operations = await readOperations(world);

  // The operator's acts need a member of their own, with locks to lift.
  officeScene = await setScene(world);
  await spendPinTries(officeScene.owner);
  await lockOwn(officeScene.owner);
});

async function treatEachRole(treat) {
  const row = {};
  for (const [name, role] of Object.entries(roles)) row[name] = await treat(role);
  return row;
}

test('the tables list every route, and no other', async () => {
  const office = (await listOfficeRoutes(world)).map(({ method, path }) => `${method} ${path}`);
  expect(Object.keys(OFFICE_TABLE).sort()).toEqual(office.sort());
  expect(Object.keys(API_TABLE).sort()).toEqual(operations.map((each) => each.operationId).sort());
});

// Input that is refused for its form would show nothing about who may send it.
const NOT_SERVED = ['unauthorized', 'locked', 'not_found', 'invalid_input', 'internal_error'];

test.each(Object.entries(API_TABLE))('%s', async (name, row) => {
  const operation = operations.find(({ operationId }) => operationId === name);
  const treatments = await treatEachRole(async ({ scene, credentials }) => {
    const input = soundInput(scene, operation);
    const { code } = await exchange(toRequest(world, operation, input, credentials));
    return NOT_SERVED.includes(code) ? code : 'served';
  });
  expect(treatments).toEqual(row);
});

test('every member, locked or not, can log in again', async () => {
  for (const { member } of Object.values(roles).filter((role) => role.member)) {
    const me = await world.call('readMe', { as: await logIn(world, member) });
    expect(me.id).toBe(member.id);
  }
});

test.each(Object.entries(OFFICE_TABLE))('back office: %s', async (route, row) => {
  const [method, path] = route.split(' ');
  const treatments = await treatEachRole(async ({ credentials }) => {
    const request = toOfficeRequest(world, officeScene, { method, path }, {});
    Object.assign(request.headers, credentials(request.body ?? ''));
    const { status, location } = await exchange(request);
    if (location === '/login' || status === 401) return 'unauthorized';
    return status === 404 || status >= 500 ? status : 'served';
  });
  expect(treatments).toEqual(row);
});

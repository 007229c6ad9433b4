import { onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { MINUTE_MS, REQUEST_ID_HEADER, routes } from '@wallet/contract';

import { loseReply, refuseWith, replyWith, server, SOME_ID } from '@/jest/server';
import { beginSession, endSession } from '@/lib/session';

import { useMoneyAction } from './use-money-action';

const PIN = '281937';
const CONTENT = { body: { amount: 10_000, sourceId: SOME_ID } };
const RECEIPT = { id: SOME_ID };

const sentIds = () => server.callsTo('topUp').map(({ headers }) => headers[REQUEST_ID_HEADER]);
const waitAMinute = () => act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

function review(content = CONTENT) {
  const onDone = jest.fn();
  const { result, unmount } = renderHook(() => useMoneyAction(routes.topUp, { onDone }));
  act(() => result.current.review(content));
  const confirm = () => act(() => result.current.confirm(PIN));
  async function tryAgain() {
    await waitAMinute();
    act(() => result.current.tryAgain());
    await confirm();
  }
  return { result, unmount, onDone, confirm, tryAgain };
}

beforeEach(() => {
  jest.useFakeTimers();
  endSession();
  beginSession('token');
  onlineManager.setOnline(true);
  server.script('readOutcome', refuseWith('not_found'));
});

test('a double tap sends once', async () => {
  const { result, onDone } = review();
  await act(() => Promise.all([result.current.confirm(PIN), result.current.confirm(PIN)]));

  expect(server.callsTo('topUp')).toMatchObject([{ data: { ...CONTENT.body, pin: PIN } }]);
  expect(onDone).toHaveBeenCalledTimes(1);
  expect(JSON.stringify(result.current)).not.toContain(PIN);
});

test('nothing is sent while offline, nor queued for later', async () => {
  onlineManager.setOnline(false);
  await review().confirm();
  onlineManager.setOnline(true);
  await waitAMinute();

  expect(sentIds()).toEqual([]);
});

test('a wrong PIN asks again under a new id, and the last one ends the action', async () => {
  server.script(
    'topUp',
    refuseWith('wrong_pin', { triesLeft: 1 }),
    refuseWith('wrong_pin', { triesLeft: 0 })
  );
  const { result, confirm } = review();
  await confirm();
  expect(result.current.phase).toBe('confirming');
  await confirm();

  expect(result.current.phase).toBe('refused');
  expect(new Set(sentIds()).size).toBe(2);
});

test('after a lost reply it only reads the outcome, for as long as that takes', async () => {
  server.script('topUp', loseReply);
  const { result, confirm, onDone } = review();
  await confirm();
  act(() => result.current.dismiss());
  expect(result.current.phase).toBe('checking');
  await waitAMinute();
  expect(result.current.phase).toBe('unknown');

  server.script('readOutcome', replyWith({ status: 200, body: RECEIPT }));
  await waitAMinute();
  expect(onDone.mock.calls).toEqual([[RECEIPT]]);
  expect(sentIds()).toHaveLength(1);
});

test.each([
  ['a lost reply', loseReply],
  ['a server error', refuseWith('internal_error')],
  ['a reused id', refuseWith('request_id_reused')],
])('trying again after %s keeps the id', async (_, first) => {
  server.script('topUp', first, replyWith(RECEIPT));
  const { result, confirm, tryAgain } = review();
  await confirm();
  await tryAgain();

  expect(result.current.phase).toBe('done');
  expect(sentIds()).toEqual([sentIds()[0], sentIds()[0]]);
});

test('the PIN step can be cancelled, but not once a try has gone unanswered', async () => {
  server.script('topUp', loseReply);
  const { result, confirm } = review();
  expect(result.current.cancellable).toBe(true);
  await confirm();
  await waitAMinute();
  act(() => result.current.tryAgain());
  expect(result.current).toMatchObject({ phase: 'confirming', cancellable: false });
});

test('a repeat that is turned away at the door leaves the first try in doubt', async () => {
  server.script('topUp', loseReply, refuseWith('rate_limited'), replyWith(RECEIPT));
  const { confirm, tryAgain } = review();
  await confirm();
  await tryAgain();
  await tryAgain();

  expect(sentIds()).toEqual(Array(3).fill(sentIds()[0]));
});

test('asking for the same again after leaving finds the first try instead of sending', async () => {
  server.script('topUp', loseReply);
  const left = review();
  await left.confirm();
  left.unmount();

  server.script('readOutcome', replyWith({ status: 200, body: RECEIPT }));
  const { onDone } = review();
  await waitAMinute();
  expect(onDone.mock.calls).toEqual([[RECEIPT]]);
  expect(sentIds()).toHaveLength(1);
});

test('a reply that comes after logging out is dropped', async () => {
  server.script('topUp', () => {
    endSession();
    return replyWith(RECEIPT);
  });
  const { confirm, onDone } = review();
  await confirm();

  expect(onDone).not.toHaveBeenCalled();
});

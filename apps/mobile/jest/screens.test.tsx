import fs from 'node:fs';
import path from 'node:path';

import { act, fireEvent, screen } from 'expo-router/testing-library';
import * as ScreenCapture from 'expo-screen-capture';
import { Modal, Platform } from 'react-native';

import { recordCrash } from '@/lib/crashlytics';

import { APP, open, press, settle } from './app';
import { refuseWith, replyWith, server, SOME_ID } from './server';

jest.mock('@/lib/crashlytics');

const PARAMS = { id: SOME_ID, purpose: 'join' };

const routeFiles = fs
  .readdirSync(APP, { recursive: true })
  .map((file) => file.replaceAll(path.sep, '/'))
  .filter((file) => /(^|\/)[^_+/][^/]*\.tsx$/.test(file));

const addressOf = (file) =>
  `/${file.replace(/\(.+?\)\//g, '').replace(/(\/?index)?\.tsx$/, '')}`.replace(
    /\[(\w+)\]/g,
    (_, name) => PARAMS[name]
  );

test.each(routeFiles)('%s mounts', async (file) => {
  const app = await open(addressOf(file), { signedIn: file.startsWith('(member)') });

  expect(recordCrash).not.toHaveBeenCalled();
  expect(app.getPathname()).toBe(addressOf(file));
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
});

describe('the PIN sheet', () => {
  const pressSystemBack = () => act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  const slideAway = jest.spyOn(jest.requireMock('@gorhom/bottom-sheet').default.prototype, 'close');

  beforeEach(async () => {
    await open('/topup');
    await press('+10,000');
    await press('Top up ₩10,000');
  });

  it('is hidden from capture and the app switcher', () => {
    expect(ScreenCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(1);
    expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(
      Platform.OS === 'ios' ? 1 : 0
    );
  });

  it('closes on the back button, but not while money moves', async () => {
    let reply;
    server.script('topUp', () => new Promise((resolve) => (reply = resolve)));
    for (const digit of '281937') await press(digit);
    pressSystemBack();
    expect(slideAway).not.toHaveBeenCalled();

    reply(refuseWith('wrong_pin', { triesLeft: 4 }));
    await settle();
    expect(screen.getByRole('alert')).toHaveTextContent(/Tries left: 4/);
    expect(screen.getByLabelText('0 of 6 digits entered')).toBeOnTheScreen();
    pressSystemBack();
    expect(slideAway).toHaveBeenCalled();
  });
});

test('a pay code stays hidden from capture after its PIN sheet has gone', async () => {
  const expiresAt = '2999-01-01T00:00:00Z';
  server.script('issuePayToken', replyWith({ id: SOME_ID, code: '1234'.repeat(5), expiresAt }));
  server.script('readPayToken', replyWith({ status: 'open', receipt: null }));
  await open('/pay');
  await press('Show my code');
  for (const digit of '281937') await press(digit);

  expect(screen.getByLabelText('Pay barcode')).toBeOnTheScreen();
  const lastCallOf = ({ mock }) => mock.invocationCallOrder.at(-1) ?? 0;
  expect(lastCallOf(ScreenCapture.preventScreenCaptureAsync)).toBeGreaterThan(
    lastCallOf(ScreenCapture.allowScreenCaptureAsync)
  );
});

test("the phone's date picker gives an allowance the date that it is in Seoul", async () => {
  await open('/allowance/new');
  fireEvent.press(screen.getByRole('tab', { name: 'One-off' }));
  await press(/^Day to send/);
  fireEvent(
    screen.UNSAFE_getByType('DateTimePicker'),
    'valueChange',
    {},
    new Date('2099-03-01T20:00:00Z')
  );

  expect(screen.getByRole('button', { name: 'Day to send, Mar 2, 2099' })).toBeOnTheScreen();
});

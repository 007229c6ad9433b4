import { formatPhone } from '@wallet/contract';
import { join, topUp } from '@wallet/testkit';

import { expect, test } from './support';
import { startPrivacySearch } from './support/privacy';
import { proofSteps } from './support/proof';
import { showPayCode } from './support/shopping';

test('the privacy search finds what is planted in each place', async ({ world, openApp }) => {
  const search = startPrivacySearch(world);
  const member = await join(world, { language: 'en' });
  await topUp(world, member, 73_000);
  const app = await openApp();
  search.watch(app.page);
  await proofSteps(app, world).logIn(member);
  await app.tab('pay').click();
  const code = await showPayCode(app, member);
  expect(await search.findLeaks()).toEqual([]);

  const { name, phone, birthDate, email, pin, password } = member;
  await app.page.route('**/cacheable', (route) => route.fulfill({ json: [birthDate] }));
  const token = await app.page.evaluate(
    async (planted) => {
      localStorage.setItem('a', '₩73,000');
      sessionStorage.setItem('a', planted.pin);
      document.cookie = `a=${sessionStorage.getItem('session')}`;
      history.replaceState(history.state, '', `/pay?a=${encodeURIComponent(planted.name)}`);
      document.title = planted.email;
      console.error(planted.password);
      await (await fetch('/cacheable')).text();
      await (await caches.open('a')).put('/a', new Response(planted.phone));
      const opening = indexedDB.open('a');
      opening.onupgradeneeded = () => opening.result.createObjectStore('a').put(planted.code, 'a');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      return sessionStorage.getItem('session');
    },
    { name, email, pin, password, code, phone: formatPhone(phone) }
  );
  world.services?.log.trace({ phone });

  const planted = [
    'balance 73000 in local storage',
    `pin ${pin} in session storage`,
    `token ${token} in cookies`,
    `name ${name} in URLs`,
    `email ${email} in titles`,
    `password ${password} in console`,
    `birthDate ${birthDate} in HTTP cache`,
    `phone ${phone} in cache storage`,
    `code ${code} in IndexedDB`,
    ...(world.services ? [`phone ${phone} in log`] : []),
  ];
  await expect.poll(search.findLeaks).toEqual(expect.arrayContaining(planted));
  if (world.readLog) await expect.poll(world.readLog).toContain('/api/v1/paytokens');
  search.stop();
});

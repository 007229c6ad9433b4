import { join, logIn, logInOperator, startTopup, topUp } from '@wallet/testkit';

import { expect, test as base, type App } from './support';
import { driveApp } from './support/app';

const test = base.extend<{ office: App }>({
  async office({ page, world: { officeUrl, services } }, use) {
    base.skip(!services, 'Making an operator needs the database');
    const { name, password } = await logInOperator({ officeUrl, services: services! });
    const office = driveApp(page, 'en');
    await page.goto(officeUrl);
    await office.field('Operator name').fill(name);
    await office.field('Password').fill('mistyped');
    await office.button('Log in').click();
    await expect(office.alert()).toHaveText('The name or the password is wrong.');
    await inspect(office, 'Log in');
    await office.field('Password').fill(password);
    await office.button('Log in').click();
    await use(office);
  },
});

test.use({ viewport: { width: 1280, height: 800 } });

const follow = ({ page }: App, name: string) =>
  page.getByRole('link', { name, exact: true }).first().click();

async function inspect(office: App, heading: string) {
  await expect(office.heading(heading)).toBeVisible();
  await office.page.waitForLoadState();
  await office.inspect(`office-${heading.toLowerCase().replace(/\W+/g, '-')}`);
}

/** Opens an act's form, fills it in and sends it. */
async function carryOut(office: App, title: string, fields: Record<string, string> = {}) {
  await follow(office, title);
  await inspect(office, title);
  for (const [label, value] of Object.entries({ ...fields, Reason: 'Call 1042' })) {
    await office.field(label).fill(value);
  }
  await office.button(title).click();
}

test('an operator finds a member, lifts a lock and closes a case', async ({ office, world }) => {
  const member = await join(world, { name: '성춘향' });
  await topUp(world, member, 50_000);
  await world.sandbox.setModes({ provider: 'decline' });
  const declined = await startTopup(world, member, 20_000);
  await world.sandbox.advance(2);
  await world.sandbox.resetModes();
  await world.sandbox.sendCallback(declined.id, { result: 'approved' });
  await world.call('lockByPassword', { body: member });

  await office.field('Mobile number, full name or member id').fill(member.phone);
  await office.button('Find').click();
  await inspect(office, 'Found');
  expect(office.page.url()).toBe(`${world.officeUrl}/members`);
  await follow(office, '성*향');
  await carryOut(office, "Lift the owner's lock");
  await inspect(office, 'Member');
  expect((await world.call('readMe', { as: await logIn(world, member) })).status).toBe('active');

  await follow(office, 'Cases');
  await inspect(office, 'Cases');
  await carryOut(office, 'Close the case');
  await expect(office.page.getByRole('status')).toBeVisible();
  await expect(office.text(declined.id)).toHaveCount(0);

  await office.page.setViewportSize({ width: 320, height: 640 });
  await follow(office, 'Audit trail');
  await inspect(office, 'Audit trail');
  await expect(office.page.getByRole('row').nth(1)).toContainText('Call 1042');
  expect(await office.page.evaluate('document.documentElement.scrollWidth')).toBe(320);
});

test('an operator adds a merchant, its till key and a coupon product', async ({ office }) => {
  await follow(office, 'Merchants');
  await carryOut(office, 'Add a merchant', { Name: 'New Shop', 'Discount in percent': '26' });
  await expect(office.alert()).toHaveText('The most is 25.');
  await inspect(office, 'Add a merchant');
  await office.field('Discount in percent').fill('20');
  await office.button('Add a merchant').click();
  await inspect(office, 'Merchants');

  await follow(office, 'New Shop');
  await carryOut(office, 'Issue a till key', { 'Outlet or till': 'Front till' });
  await inspect(office, 'The new key');
  await follow(office, 'Done');
  await expect(office.text('Front till')).toBeVisible();
  await inspect(office, 'Till keys');

  await follow(office, 'Coupons');
  await carryOut(office, 'Add a product', {
    Title: 'Slice of cake',
    'Price in won': '4,500',
    'Face value in won': '5,000',
    'Days valid': '30',
  });
  await expect(office.text('Slice of cake')).toBeVisible();
  await carryOut(office, 'Withdraw from sale');
  await expect(office.page.getByRole('row', { name: 'Slice of cake' })).toContainText('Withdrawn');
  await inspect(office, 'Coupons');
});

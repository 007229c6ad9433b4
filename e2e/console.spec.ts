import { expect, test } from './support';

test("the sandbox's console gives a newcomer a line and shows its code", async ({
  world,
  openApp,
}) => {
  const app = await openApp({ at: { ...world, url: world.sandbox.url } });
  const section = (name) => app.page.getByRole('region', { name });

  const lines = section('Phone lines');
  await lines.getByLabel('Name').fill('김철수');
  await lines.getByLabel('Birth date').fill('900105');
  await lines.getByRole('button', { name: 'Register the line' }).click();
  const [phone] = /010-[\d-]+/.exec(
    await lines.getByText('Join as 김철수, 1990-01-05').innerText()
  );

  const body = { name: '김철수', birthDate: '1990-01-05', phone };
  const { ticket } = await world.call('joinIdentity', { body });
  const [code] = /\d{6}/.exec(
    await section('Texts').getByText(`Latest code, for ${phone}`).innerText()
  );
  await world.call('joinCode', { body: { ticket, code } });

  await section('Trouble').getByRole('group', { name: 'Carrier alpha' }).getByLabel('down').check();
  await expect(section('Trouble').getByRole('status')).toHaveText('Set to down.');
  expect(await world.sandbox.ask('GET', '/modes')).toMatchObject({ alpha: 'down', beta: 'up' });

  await section('Till').getByRole('button', { name: 'Show a QR' }).click();
  await expect(section('Till').getByRole('img')).toBeVisible();
  await app.expectAccessible();
});

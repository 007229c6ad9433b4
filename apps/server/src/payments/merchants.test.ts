import { LIST_PAGE_ITEMS, MERCHANT_CATEGORIES } from '@wallet/contract';
import { join, openTill, useWorld } from '@wallet/testkit';
import { expect, test } from 'vitest';

const world = useWorld();

test('partners are listed whole or by category, a page at a time', async () => {
  const member = await join(world);
  const list = (query) => world.call('listPartners', { as: member, query });
  const categoriesOf = ({ items }) => items.map(({ category }) => category);
  expect(categoriesOf(await list()).sort()).toEqual(MERCHANT_CATEGORIES.toSorted());

  const category = 'pizza';
  await Promise.all(Array.from({ length: LIST_PAGE_ITEMS }, () => openTill(world, { category })));
  const first = await list({ category });
  expect(categoriesOf(first)).toEqual(Array(LIST_PAGE_ITEMS).fill(category));
  const second = await list({ category, cursor: first.next });
  expect(second).toMatchObject({ items: [{ category }], next: null });
  await expect(list({ category: 'casino' })).rejects.toMatchObject({ field: 'category' });
});

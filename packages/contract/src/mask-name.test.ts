import { expect, test } from 'vitest';

import { maskName } from './mask-name';

test.each([
  ['김철수', '김*수'],
  ['김 철수', '김*수'],
  ['한별', '한*'],
  ['남궁민수', '남**수'],
  ['王小明', '王*明'],
  ['JOHN DOE', 'J*** D**'],
  ['Sukarno', 'S******'],
  ['A B', 'A *'],
  ['김', '*'],
])('%s is masked as %s', (name, masked) => {
  expect(maskName(name)).toBe(masked);
});

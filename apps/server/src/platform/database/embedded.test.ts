import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { StartError } from '../start-error';
import { openOnDisk } from './embedded';

test('a folder has one user at a time, and each commit reaches the disk', async () => {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'wallet-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  const first = await openOnDisk(folder);
  await first.query('create table kept (amount bigint)');

  const fsync = vi.spyOn(fs, 'fsyncSync');
  await first.query('insert into kept values (7)');
  expect(fsync).toHaveBeenCalled();
  fsync.mockRestore();

  await expect(openOnDisk(folder)).rejects.toThrow(StartError);
  await first.close();

  const second = await openOnDisk(folder);
  expect((await second.query('select amount from kept')).rows).toEqual([{ amount: 7 }]);
  await second.close();
});

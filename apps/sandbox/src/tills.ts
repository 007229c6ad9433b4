import type { Context } from './context';

export function mountTills({ http, wallet }: Context): void {
  http.get('/tills', async () => ({ items: await (await wallet).listTills(), next: null }));
}

import type { FastifyReply } from 'fastify';
import { html, raw } from 'hono/html';

import type { Content } from './parts';

const SECTIONS = {
  '/members': 'Members',
  '/cases': 'Cases',
  '/merchants': 'Merchants',
  '/coupons': 'Coupons',
  '/audit': 'Audit trail',
};

export interface Page {
  /** A browser's history keeps it, so it names no member. */
  title: string;
  content: Content;
}

function menu(operatorName: string, url: string) {
  const links = Object.entries(SECTIONS).map(
    ([path, name]) =>
      html`<a href="${path}" ${url.startsWith(path) && raw('aria-current="true"')}>${name}</a>`
  );
  return html`<nav aria-label="Sections">${links}</nav>
    <form method="post" action="/logout"><button>Log out ${operatorName}</button></form>`;
}

export async function sendPage(reply: FastifyReply, page: Page, operatorName?: string) {
  const document = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title} · Ssamji back office</title>
        <link rel="stylesheet" href="/office.css" />
      </head>
      <body>
        <header>
          <strong>Ssamji back office</strong>
          ${operatorName && menu(operatorName, reply.request.url)}
        </header>
        <main>
          <h1>${page.title}</h1>
          ${page.content}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(document.toString());
}

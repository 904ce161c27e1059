import type { FastifyReply } from 'fastify';
import { PRODUCT_NAME } from '../../mail/messages';
import { html, type Html } from './html';
import { styles } from './styles';

export function problem(message?: string): Html | undefined {
  return message ? html`<p role="alert">${message}</p>` : undefined;
}

export function sendPage(
  reply: FastifyReply,
  title: string,
  content: Html | undefined,
): FastifyReply {
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · ${PRODUCT_NAME}</title>
        <style>
          ${{ markup: styles }}
        </style>
      </head>
      <body>
        <header>${PRODUCT_NAME}</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  return reply.type('text/html; charset=utf-8').send(page.markup);
}

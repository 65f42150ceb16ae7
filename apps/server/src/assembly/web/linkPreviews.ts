import { isLanguage, type Language } from '@notebook/model';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import { readFile } from 'node:fs/promises';
import { senderNames } from '../../foundations/mail/mailWords';
import type { Settings } from '../../foundations/settings';

type Preview = Record<Language, [title: string, description: string]>;

/** The same for every code and post, real or not: a chat app's servers read them. */
const previews: Record<string, Preview> = {
  '/join/:code': {
    en: ['You are invited to a study group', 'Open the invitation to see the group and join it.'],
    pt: [
      'Você recebeu um convite para um grupo de estudo',
      'Abra o convite para ver o grupo e entrar.',
    ],
    es: ['Te invitaron a un grupo de estudio', 'Abre la invitación para ver el grupo y unirte.'],
  },
  '/groups/:id/notes/:shareId': {
    en: ['A post in your study group', 'Only the group’s members can open it.'],
    pt: ['Uma publicação no seu grupo de estudo', 'Só os membros do grupo podem abrir.'],
    es: ['Una publicación en tu grupo de estudio', 'Solo los miembros del grupo pueden abrirla.'],
  },
};

/** Serves the links that people send one another with the tags that chat apps draw a card from. */
export function linkPreviews(
  web: FastifyInstance,
  { PUBLIC_URL }: Settings,
  pageFile: string,
): void {
  for (const [route, preview] of Object.entries(previews)) {
    web.get(route, async ({ headers }, reply) => {
      const accepted = headers['accept-language']?.split(',').map((tag) => tag.trim().slice(0, 2));
      const language = accepted?.find(isLanguage) ?? 'en';
      const [title, description] = preview[language];
      const tags = Object.entries({
        type: 'website',
        site_name: senderNames[language],
        title,
        description,
        ...(PUBLIC_URL && { image: `${PUBLIC_URL}/icon-512.png` }),
      }).map(
        ([name, content]) => `<meta property="og:${name}" content="${escapeHtml(content)}" />`,
      );
      const page = await readFile(pageFile, 'utf8');
      return reply
        .type('text/html; charset=utf-8')
        .headers({
          'cache-control': 'no-cache',
          vary: 'accept-language',
          'x-robots-tag': 'noindex',
        })
        .send(page.replace('<title>', (opening) => tags.join('') + opening));
    });
  }
}

import type { Language } from '@notebook/model';
import type { NewsKind } from './news/newsQueries';

interface Words {
  newsTitle: string;
  /** For one, and for after a number. */
  news: Record<NewsKind, [one: string, many: string]>;
  reading: { title: string; body: string };
}

/** All that ever passes through a push service: no name, and nothing that anyone wrote. */
export const notificationWords: Record<Language, Words> = {
  en: {
    newsTitle: 'Your groups and friends',
    news: {
      reply: ['A new reply', 'new replies'],
      post: ['A new post', 'new posts'],
      prayer: ['A prayer request', 'prayer requests'],
      answered: ['An answered prayer', 'answered prayers'],
      friend: ['A friend request', 'friend requests'],
    },
    reading: { title: 'Your daily reading', body: 'Pick up where you left off.' },
  },
  pt: {
    newsTitle: 'Seus grupos e amigos',
    news: {
      reply: ['Uma nova resposta', 'novas respostas'],
      post: ['Uma nova publicação', 'novas publicações'],
      prayer: ['Um pedido de oração', 'pedidos de oração'],
      answered: ['Uma oração respondida', 'orações respondidas'],
      friend: ['Um pedido de amizade', 'pedidos de amizade'],
    },
    reading: { title: 'Sua leitura diária', body: 'Continue de onde parou.' },
  },
  es: {
    newsTitle: 'Tus grupos y amigos',
    news: {
      reply: ['Una respuesta nueva', 'respuestas nuevas'],
      post: ['Una publicación nueva', 'publicaciones nuevas'],
      prayer: ['Una petición de oración', 'peticiones de oración'],
      answered: ['Una oración respondida', 'oraciones respondidas'],
      friend: ['Una solicitud de amistad', 'solicitudes de amistad'],
    },
    reading: { title: 'Tu lectura diaria', body: 'Sigue donde lo dejaste.' },
  },
};

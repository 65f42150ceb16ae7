import type { themes as english } from '../en/themes';
import type { Translation } from '../Translation';

export const themes: Translation<typeof english> = {
  search: 'Buscar temas',
  all: 'Todos',
  savedFilter: 'Salvos',
  save: 'Salvar',
  saved: 'Salvo',
  copy: 'Copiar para uma lista',
  copied: 'Copiado. Esta lista é sua: mude o que quiser.',
  offline: 'Sem conexão. Estes são os temas guardados neste aparelho.',
  showAll: 'Mostrar todos os temas',
  choose: {
    title: 'Escolha um tema',
    message: 'Cada um reúne passagens para estudar, salvar ou copiar para uma lista sua.',
  },
  nonePublished: {
    title: 'Ainda não há temas',
    message: 'Nenhum está publicado no momento. Você pode reunir suas passagens em Listas.',
  },
  noneSaved: {
    title: 'Nenhum tema salvo',
    message: 'Abra um tema e salve-o para encontrá-lo aqui.',
  },
  noneFound: {
    title: 'Nenhum tema encontrado',
    message: 'Tente outra palavra ou um livro da Bíblia.',
  },
  missing: {
    title: 'Este tema não está disponível',
    message:
      'Ele não está mais publicado ou ainda não chegou a este aparelho. As listas que você copiou dele continuam iguais.',
  },
};

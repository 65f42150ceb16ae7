import type { scripture as english } from '../en/scripture';
import type { Translation } from '../Translation';

export const scripture: Translation<typeof english> = {
  chip: {
    open: 'Abrir {{passage}}',
    options: 'Opções de {{passage}}',
    notes: 'Notas sobre esta passagem',
    addToList: 'Adicionar a uma lista',
  },
  earlierNotes_one: '{{count, number}} nota anterior',
  earlierNotes_other: '{{count, number}} notas anteriores',
  correct: {
    action: 'Corrigir',
    label: 'Corrigir: não é {{passage}}',
    use: 'Usar esta passagem',
  },
  related: {
    title: 'Passagens relacionadas',
    none: 'Não há referências cruzadas para esta passagem.',
    failed:
      'Não foi possível carregar as referências cruzadas. Conecte-se uma vez, e elas ficam neste aparelho.',
    credit:
      'Referências cruzadas de OpenBible.info (openbible.info/labs/cross-references), CC BY 4.0; resumidas e reformatadas.',
  },
  dismissed: {
    title: 'Marcadas como texto comum',
    hint: 'Nesta nota, elas não contam como referências.',
    none: 'Nada mais está marcado nesta nota.',
    restore: 'Restaurar',
    restoreLabel: 'Restaurar {{passage}} como referência',
  },
  found: { on: 'Sobre esta passagem', mention: 'Mencionada em' },
  picker: {
    named: 'Passagens por nome',
    title: 'Escolha uma passagem',
    search: 'Livro ou referência, como Rm 8.28',
    old: 'Antigo Testamento',
    new: 'Novo Testamento',
    noBook: 'Nenhum livro ou passagem tem esse nome. Tente as primeiras letras.',
    inLongerCanon: '{{book}} está nas Bíblias com os livros deuterocanônicos.',
    useLongerCanon: 'Usar os 73 livros',
    otherBook: 'Escolher outro livro',
    otherChapter: 'Escolher outro capítulo',
    chapter: 'Capítulo',
    verseStart: 'Do versículo',
    verseEnd: 'Ao versículo',
    chapterNumber: 'Capítulo {{number}}',
    verseNumber: 'Versículo {{number}}',
    chooseChapter: 'Escolha o capítulo',
    chooseVerses: 'Os versículos são opcionais: toque no primeiro e depois no último',
  },
  problem: {
    chapters_one: '{{book}} tem apenas {{count}} capítulo.',
    chapters_other: '{{book}} tem apenas {{count}} capítulos.',
    fromOne: 'Capítulos e versículos são números inteiros, a partir de 1.',
    backwards: 'A passagem termina antes de começar.',
  },
  which: {
    title: 'Qual Bíblia você lê?',
    choose: 'Escolher',
    protestant: 'Protestante ou evangélica',
    catholic: 'Católica',
    where: 'Onde as passagens abrem',
    later: 'Você pode mudar isso no Perfil.',
  },
  missing: {
    title: 'Seu app da Bíblia não está instalado',
    message: 'Nenhum app deste aparelho conseguiu abrir {{passage}}.',
    web: 'Abrir em um leitor na web',
    choose: 'Escolher outro app',
  },
  app: {
    title: 'App da Bíblia',
    apps: 'Apps',
    readers: 'Leitores na web',
    installed: 'Instalado',
    translation: 'Tradução',
    catholic: 'Inclui os livros deuterocanônicos',
    thisDevice: 'Só neste aparelho',
    thisDeviceDetail: 'Seus outros aparelhos mantêm a escolha deles',
  },
  custom: {
    title: 'Link personalizado',
    detail: 'Para qualquer outro app ou site',
    label: 'Modelo de link',
    hint: 'Use {book} (o nome em inglês) ou {code} (como JHN), {chapter} e {verse}. Para o fim de um trecho, acrescente {endChapter} e {endVerse}.',
    example: 'https://example.org/{book}/{chapter}/{verse}',
    try: 'Testar',
    didNotOpen: 'Nenhum app deste aparelho conseguiu abrir esse link.',
    'no-scheme': 'Comece com https:// ou com o esquema do próprio app.',
    'forbidden-scheme':
      'Esse tipo de link não é permitido. Use https:// ou o esquema de um app da Bíblia.',
    'no-book': 'Ponha {book} ou {code} no lugar do livro.',
    'unknown-placeholder':
      'Só {book}, {code}, {chapter}, {verse}, {endChapter} e {endVerse} podem ser preenchidos.',
  },
};

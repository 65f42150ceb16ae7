import type { series as english } from '../en/series';
import type { Translation } from '../Translation';

export const series: Translation<typeof english> = {
  title: 'Séries',
  part: '{{name}}, parte {{number}}',
  parts_one: '{{count, number}} parte',
  parts_other: '{{count, number}} partes',
  since: 'desde {{date}}',
  coverage_one: '{{book}}: {{covered}} de {{count}} capítulo',
  coverage_other: '{{book}}: {{covered}} de {{count}} capítulos',
  first: 'Escrever a primeira parte',
  next: 'Próxima parte',
  nextFrom: 'Próxima parte: {{passage}}',
  open: 'Abrir a série',
  search: 'Buscar uma série',
  fromTag: 'De uma etiqueta',
  whichTag: 'Criar série de uma etiqueta',
  ofTag: 'Criar uma série com estas notas',
  filed_zero: 'Nenhuma nota entrou em “{{name}}”. As que já têm série ficam nela.',
  filed_one: '{{count, number}} nota entrou em “{{name}}”',
  filed_other: '{{count, number}} notas entraram em “{{name}}”',
  manage: 'Renomear, juntar ou excluir',
  send: 'Imprimir ou exportar',
  export: 'Exportar em Markdown',
  booklet: {
    print: 'Imprimir como livreto',
    detail: 'Com sumário e índice de passagens',
    contents: 'Sumário',
    index: 'Passagens e as partes que as citam',
  },
  none: {
    title: 'Nenhuma série ainda',
    message: 'Uma série mantém sermões ou estudos em ordem e começa o próximo com um toque.',
  },
  empty: {
    title: 'Nenhuma parte ainda',
    message: 'Escreva a primeira parte, ou selecione notas no Caderno e escolha Série.',
  },
  missing: {
    title: 'Esta série não está aqui',
    message: 'Talvez tenha sido excluída. As notas dela continuam no seu Caderno.',
  },
};

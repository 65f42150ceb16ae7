import type { tools as english } from '../en/tools';
import type { Translation } from '../Translation';

export const tools: Translation<typeof english> = {
  passage: 'Passagem',
  addToNote: 'Adicionar à nota aberta',
  newNote: 'Escrever uma nota',
  tooManyReferences:
    'Uma nota comporta até {{limit}} referências escolhidas. Digite as outras no texto.',
  name: 'Nome',
  search: 'Buscar um nome',
  noMatch: 'Nenhum nome corresponde.',
  color: 'Cor',
  colors: {
    '0': 'Verde',
    '1': 'Âmbar',
    '2': 'Anil',
    '3': 'Rosa',
    '4': 'Azul',
    '5': 'Violeta',
    '6': 'Oliva',
    '7': 'Cinza',
  },
  merge: 'Juntar com…',
  mergeTitle: 'Juntar “{{name}}” com',
  merged: '“{{name}}” agora é “{{into}}”',
  deleteDetail_one: 'Ao excluir, sai de {{count, number}} nota. Você pode restaurar por 30 dias.',
  deleteDetail_other:
    'Ao excluir, sai de {{count, number}} notas. Você pode restaurar por 30 dias.',
  deleted: '“{{name}}” está em Excluídas recentemente. As notas continuam.',
  taken: 'Esse nome já está em uso. Para unir os dois, use Juntar.',
  tags: {
    title: 'Etiquetas',
    add: 'Nova etiqueta',
    empty: 'Nenhuma etiqueta ainda',
    explanation: 'As etiquetas organizam as notas do seu jeito: pregações, estudos, orações.',
  },
  series: { add: 'Nova série' },
  speakers: {
    title: 'Pregadores',
    add: 'Novo pregador',
    empty: 'Nenhum pregador ainda',
    explanation: 'Anote quem falou em cada nota e encontre tudo o que a pessoa disse.',
  },
};

import type { templates as english } from '../en/templates';
import type { Translation } from '../Translation';

export const templates: Translation<typeof english> = {
  title: 'Modelos',
  named: 'Modelo: {{name}}',
  more: 'Opções de {{name}}',
  save: 'Salvar esta nota como modelo',
  saveDetail: 'Ele guarda o texto, sem as fotos. Um modelo seu com o mesmo nome é substituído.',
  saved: 'Modelo “{{name}}” salvo',
  replaced: 'Modelo “{{name}}” substituído',
  deleted: 'Modelo “{{name}}” excluído',
  appended: '“{{name}}” adicionado ao fim da nota',
  taken: 'Outro modelo já tem esse nome.',
  isDefault: 'As notas novas começam com este',
  makeDefault: 'Começar as notas novas com este',
  clearDefault: 'Começar as notas novas em branco',
};

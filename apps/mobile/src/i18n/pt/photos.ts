import type { photos as english } from '../en/photos';
import type { Translation } from '../Translation';

export const photos: Translation<typeof english> = {
  photo: 'Foto',
  take: 'Tirar foto',
  choose: 'Adicionar fotos',
  viewer: 'Fotos',
  place: '{{place, number}} de {{count, number}}',
  previous: 'Foto anterior',
  next: 'Próxima foto',
  save: 'Salvar foto',
  caption: 'Legenda',
  rotate: 'Girar',
  remove: 'Remover foto',
  removed: 'Foto removida',
  offline: 'Esta foto aparece quando a conexão voltar.',
  absent: 'Esta foto ainda não chegou do aparelho que a adicionou, ou não está mais guardada.',
  unreadable:
    'Não foi possível ler esse arquivo como imagem. Tente um JPEG ou PNG, ou uma captura de tela.',
  deviceFull: 'Não há espaço para a foto neste aparelho. Libere espaço e tente de novo.',
  notHere: 'Uma foto ainda não está neste aparelho. Tente de novo quando tiver conexão.',
  notCopied: 'A nota não foi copiada.',
  notPicked: 'Não foi possível tirar ou abrir a foto. Tente de novo.',
  denied: 'Para tirar fotos, permita a câmera nos ajustes do aparelho.',
  settings: 'Ajustes',
  leftOut_one: '{{count, number}} foto ficou de fora, porque não foi possível baixá-la.',
  leftOut_other: '{{count, number}} fotos ficaram de fora, porque não foi possível baixá-las.',
};

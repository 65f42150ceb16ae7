import type { pulpit as english } from '../en/pulpit';
import type { Translation } from '../Translation';

export const pulpit: Translation<typeof english> = {
  enter: 'Pregar',
  leave: 'Sair da tela cheia',
  headings: 'Títulos',
  top: 'Início',
  next: 'Próxima página',
  previous: 'Página anterior',
  timer: {
    title: 'Cronômetro',
    start: 'Iniciar o cronômetro',
    pause: 'Pausar o cronômetro',
    reset: 'Zerar',
    minutes: '{{minutes}} min',
    over: '{{time}} a mais',
    estimate: 'Esta nota leva cerca de {{minutes}} min em voz alta.',
    shorter: 'Menos tempo',
    longer: 'Mais tempo',
  },
};

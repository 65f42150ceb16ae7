import type { pulpit as english } from '../en/pulpit';
import type { Translation } from '../Translation';

export const pulpit: Translation<typeof english> = {
  enter: 'Predicar',
  leave: 'Salir de la pantalla completa',
  headings: 'Encabezados',
  top: 'Inicio',
  next: 'Página siguiente',
  previous: 'Página anterior',
  timer: {
    title: 'Cronómetro',
    start: 'Iniciar el cronómetro',
    pause: 'Pausar el cronómetro',
    reset: 'Poner a cero',
    minutes: '{{minutes}} min',
    over: '{{time}} de más',
    estimate: 'Esta nota dura unos {{minutes}} min en voz alta.',
    shorter: 'Menos tiempo',
    longer: 'Más tiempo',
  },
};

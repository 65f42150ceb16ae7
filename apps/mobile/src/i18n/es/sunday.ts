import type { sunday as english } from '../en/sunday';
import type { Translation } from '../Translation';

export const sunday: Translation<typeof english> = {
  title: 'Lecturas del domingo',
  offer: 'Sigue el leccionario católico romano',
  calendar: 'Calendario litúrgico',
  countries: { US: 'Estados Unidos', BR: 'Brasil', ES: 'España', MX: 'México' },
  off: 'No mostrar las lecturas',
  when: '{{date}} · Ciclo {{cycle}}',
  earlier: 'Lecturas anteriores',
  later: 'Lecturas siguientes',
  roles: {
    procession: 'En la procesión',
    first: 'Primera lectura',
    psalm: 'Salmo responsorial',
    second: 'Segunda lectura',
    reading: 'Lectura',
    gospel: 'Evangelio',
  },
  write: 'Empezar una nota con estas lecturas',
  failed: 'No se pudieron cargar las lecturas del domingo. Conéctate e inténtalo de nuevo.',
  outOfRange: 'El calendario va de 2025 a 2060. Revisa la fecha de este dispositivo.',
  credit:
    'Las lecturas siguen el Leccionario Romano (Ordo Lectionum Missae). No es una edición oficial. Calendario calculado con romcal.',
};

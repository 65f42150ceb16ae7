import type { Localized } from '../text';
import feastNames from './feastNames.json';

const seasons: Record<string, Localized> = {
  advent: { en: 'of Advent', pt: 'do Advento', es: 'de Adviento' },
  lent: { en: 'of Lent', pt: 'da Quaresma', es: 'de Cuaresma' },
  easter_time: { en: 'of Easter', pt: 'da Páscoa', es: 'de Pascua' },
  ordinary_time: { en: 'in Ordinary Time', pt: 'do Tempo Comum', es: 'del Tiempo Ordinario' },
};

export function dayName(id: string): Localized {
  const [, season, week] = /^(\w+)_(\d+)_sunday$/.exec(id) ?? [];
  if (!season) return (feastNames as Record<string, Localized>)[id]!;
  const { en, pt, es } = seasons[season]!;
  const number = Number(week);
  const ending =
    (number > 10 && number < 14 ? null : ['st', 'nd', 'rd'][(number % 10) - 1]) ?? 'th';
  return {
    en: `${number}${ending} Sunday ${en}`,
    pt: `${number}º Domingo ${pt}`,
    es: `${number}${number === 1 || number === 3 ? '.er' : '.º'} Domingo ${es}`,
  };
}

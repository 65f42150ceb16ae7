import type { sunday as english } from '../en/sunday';
import type { Translation } from '../Translation';

export const sunday: Translation<typeof english> = {
  title: 'Leituras de domingo',
  offer: 'Acompanhe o lecionário católico romano',
  calendar: 'Calendário litúrgico',
  countries: { US: 'Estados Unidos', BR: 'Brasil', ES: 'Espanha', MX: 'México' },
  off: 'Não mostrar as leituras',
  when: '{{date}} · Ano {{cycle}}',
  earlier: 'Leituras anteriores',
  later: 'Leituras seguintes',
  roles: {
    procession: 'Na procissão',
    first: 'Primeira leitura',
    psalm: 'Salmo responsorial',
    second: 'Segunda leitura',
    reading: 'Leitura',
    gospel: 'Evangelho',
  },
  write: 'Começar uma nota com estas leituras',
  failed: 'Não foi possível carregar as leituras de domingo. Conecte-se e tente de novo.',
  outOfRange: 'O calendário vai de 2025 a 2060. Confira a data deste aparelho.',
  credit:
    'As leituras seguem o Lecionário Romano (Ordo Lectionum Missae). Não é uma edição oficial. Calendário calculado com romcal.',
};

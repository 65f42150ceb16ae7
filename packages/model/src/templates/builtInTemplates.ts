import type { Language } from '../text';
import type { Template } from './template';

type Outline = [name: string, ...headings: string[]];

const outlines: Record<string, Record<Language, Outline>> = {
  sermon: {
    en: ['Sermon', 'Main idea', 'Notes', 'This week'],
    pt: ['Sermão', 'Ideia central', 'Anotações', 'Nesta semana'],
    es: ['Sermón', 'Idea central', 'Apuntes', 'Esta semana'],
  },
  soap: {
    en: ['SOAP', 'Scripture', 'Observation', 'Application', 'Prayer'],
    pt: ['SOAP', 'Escritura', 'Observação', 'Aplicação', 'Oração'],
    es: ['SOAP', 'Escritura', 'Observación', 'Aplicación', 'Oración'],
  },
  'lectio-divina': {
    en: ['Lectio divina', 'Read', 'Meditate', 'Pray', 'Contemplate'],
    pt: ['Lectio divina', 'Leitura', 'Meditação', 'Oração', 'Contemplação'],
    es: ['Lectio divina', 'Lectura', 'Meditación', 'Oración', 'Contemplación'],
  },
  'inductive-study': {
    en: [
      'Inductive study',
      'Context',
      'What does it say?',
      'What does it mean?',
      'What will I do?',
    ],
    pt: ['Estudo indutivo', 'Contexto', 'O que diz?', 'O que significa?', 'O que vou fazer?'],
    es: ['Estudio inductivo', 'Contexto', '¿Qué dice?', '¿Qué significa?', '¿Qué voy a hacer?'],
  },
  'sermon-outline': {
    en: [
      'Sermon outline',
      'Main idea',
      'Introduction',
      'First point',
      'Second point',
      'Third point',
      'Application',
      'Conclusion',
    ],
    pt: [
      'Esboço de sermão',
      'Ideia central',
      'Introdução',
      'Primeiro ponto',
      'Segundo ponto',
      'Terceiro ponto',
      'Aplicação',
      'Conclusão',
    ],
    es: [
      'Bosquejo de sermón',
      'Idea central',
      'Introducción',
      'Primer punto',
      'Segundo punto',
      'Tercer punto',
      'Aplicación',
      'Conclusión',
    ],
  },
};

/** Each has the same id in every language, and an empty line under each heading to write on. */
export function builtInTemplates(language: Language): Template[] {
  return Object.entries(outlines).map(([id, outline]) => {
    const [name, ...headings] = outline[language];
    return { id, name, language, body: headings.map((heading) => `## ${heading}\n`).join('\n') };
  });
}

import { describe, expect, test } from 'vitest';
import { books, parseReferenceKey } from '../scripture';
import { bibleApps, bibleLink, customLink, findBibleApp, templateProblem, webLink } from '.';

const reader = { language: 'en', canonSize: 66, translationId: null };
const passage = (bookCode, chapter, verseStart = null, verseEnd = null) => ({
  bookCode,
  chapter,
  verseStart,
  verseEnd,
});
const link = (id, reference, changes = {}) =>
  bibleLink(findBibleApp(id), reference, { ...reader, ...changes });

describe('a link to a Bible app', () => {
  test.each([
    ['youversion', 'youversion://bible?reference=1JN.3.16-18'],
    ['olive-tree', 'olivetree://bible/62.3.16'],
    ['logos', 'logosref:Bible.1jn.3.16'],
    ['blue-letter-bible', 'blb://1jn/3/16'],
    ['accordance', 'accord://read/1_John_3:16-18'],
    ['jw-library', 'jwlibrary:///finder?wtlocale=E&bible=62003016-62003018'],
    ['gospel-library', 'gospellibrary://content/scriptures/nt/1-jn/3?lang=eng&id=p16#p16'],
    ['andbible', 'https://read.andbible.org/1John.3.16-1John.3.18'],
    ['bible-com', 'https://www.bible.com/bible/111/1JN.3.16-18'],
    [
      'bible-gateway',
      'https://www.biblegateway.com/passage/?search=1%20John%203%3A16-18&version=NIV',
    ],
    ['blue-letter-web', 'https://www.blueletterbible.org/kjv/1jo/3/16-18/'],
    ['bible-hub', 'https://biblehub.com/1_john/3-16.htm'],
    ['biblia-catolica', 'https://www.bibliacatolica.com.br/biblia-ave-maria/i-sao-joao/3/16/'],
  ])('uses the form of %s', (id, expected) => {
    expect(link(id, passage('1JN', 3, 16, 18))).toBe(expected);
  });

  test.each([
    ['bible-gateway', 'ROM 7:14-8:4', 'search=Romans%207%3A14-8%3A4&'],
    ['bible-gateway', 'MAT 5-7', 'search=Matthew%205-7&'],
    ['step-bible', 'ROM 7:14-8:4', 'reference=Rom.7.14-Rom.8.4'],
    ['andbible', 'MAT 5-7', '/Matt.5.1-Matt.7.29'],
    ['jw-library', 'ROM 7:14-8:4', 'bible=45007014-45008004'],
    ['accordance', 'ROM 7:14-8:4', '/Romans_7:14-Romans_8:4'],
    ['bible-com', 'ROM 7:14-8:4', '/ROM.7.14-25'],
    ['olive-tree', 'ROM 7:14-8:4', '/45.7.14'],
  ])('%s opens %s whole, or else from its first verse', (id, key, expected) => {
    expect(link(id, parseReferenceKey(key))).toContain(expected);
  });

  test.each([
    ['59', 'bible-gateway', 'version=ESV'],
    ['NKJV', 'blue-letter-web', '/nkjv/'],
    ['NVI-PT', 'bible-com', '/129/'],
    ['NVI', 'bible-com', '/128/'],
    ['rvr60', 'bible-gateway', 'version=RVR1960'],
    ['3034', 'bible-gateway', 'version=NIV'],
  ])('keeps translation %s in %s, where that has it', (translationId, id, expected) => {
    expect(link(id, passage('JHN', 3), { translationId })).toContain(expected);
  });

  test('opens a chapter without a verse', () => {
    expect(link('jw-org', passage('PSA', 23), { language: 'pt' })).toBe(
      'https://www.jw.org/finder?wtlocale=T&bible=19023000',
    );
  });

  test("uses Android's form on Android", () => {
    expect(link('blue-letter-bible', passage('JHN', 3, 16), { onAndroid: true })).toBe(
      'blb://bible/jhn/3/16',
    );
  });

  test('defaults the translation by language and canon, and keeps a chosen one', () => {
    const john = passage('JHN', 3);
    expect(link('bible-com', john, { language: 'es' })).toContain('/149/');
    expect(link('bible-com', john, { language: 'pt', canonSize: 73 })).toContain('/4542/');
    expect(link('bible-com', john, { language: 'pt', translationId: '59' })).toContain('/59/');
  });

  test('goes to a reader that has the book when the app lacks it', () => {
    expect(link('olive-tree', passage('TOB', 4))).toBeNull();
    expect(link('bible-hub', passage('DAN', 13))).toBeNull();
    expect(webLink(passage('TOB', 4), { ...reader, language: 'pt' }, 'bible-gateway')).toBe(
      'https://www.bible.com/bible/4542/TOB.4',
    );
  });

  test('is whole for every app, book and language, or not made', () => {
    const links = bibleApps.flatMap((app) =>
      books.flatMap((book) =>
        ['en', 'pt', 'es'].map((language) =>
          link(app.id, passage(book.code, 1, 2, 3), { language }),
        ),
      ),
    );
    expect(links.filter((url) => url && /undefined|null|[{} ]/.test(url))).toEqual([]);
    expect(links.filter(Boolean).length).toBeGreaterThan(bibleApps.length * 66 * 3);
  });
});

describe('a custom template', () => {
  test('is filled with the book, chapter and verse', () => {
    expect(customLink('myapp://read/{book} {chapter}:{verse}?id={code}', passage('1JN', 3))).toBe(
      'myapp://read/1%20John%203:1?id=1JN',
    );
  });

  test.each([
    ['ROM 7:14-8:4', '7.14-8.4'],
    ['MAT 5-7', '5.1-7.29'],
    ['JHN 3:16', '3.16-3.16'],
  ])('is given the end of %s', (key, numbers) => {
    const template = 'myapp://{code}/{chapter}.{verse}-{endChapter}.{endVerse}';
    expect(customLink(template, parseReferenceKey(key))).toBe(
      `myapp://${key.slice(0, 3)}/${numbers}`,
    );
  });

  test.each([
    'javascript:alert("{book}")',
    'JavaScript:{book}',
    ' javascript:{book}',
    'java\tscript:{book}',
    'data:text/html,{book}',
    'file:///{book}',
    'intent://{book}',
    'tel:{book}',
    'sms:{book}',
    '{book}:{chapter}',
    '//example.org/{book}',
  ])('is never opened as %j', (template) =>
    expect(customLink(template, passage('JHN', 3))).toBeNull(),
  );

  test('names what is wrong with it', () => {
    expect(templateProblem('example.org/{book}')).toBe('no-scheme');
    expect(templateProblem('https://example.org/{chapter}')).toBe('no-book');
    expect(templateProblem('https://example.org/{livro}')).toBe('unknown-placeholder');
  });
});

import { expect, it } from 'vitest';
import { referenceLabel, versesIn } from '../scripture';
import { starterThemes, starterThemeSources, themeSchema } from '.';

const themes = starterThemes();

it('offers at least 24 themes, each valid and in three languages', () => {
  expect(new Set(themes.map((theme) => theme.id)).size).toBe(themes.length);
  expect(themes.length).toBeGreaterThanOrEqual(24);
  for (const theme of themes) {
    expect(themeSchema.validate(theme).error).toBeUndefined();
    expect(new Set(Object.values(theme.description)).size).toBe(3);
  }
});

it.each(themes)('gives $id 8 to 20 passages that exist, read just as they are written', (theme) => {
  const written = starterThemeSources.find(({ id }) => id === theme.id)!.passages.split('; ');
  const labels = theme.references.map((reference) => referenceLabel(reference, 'en'));
  expect(labels.map((label) => label.replace('–', '-'))).toEqual(written);
  expect(new Set(labels).size).toBe(labels.length);
  expect(labels.length).toBeGreaterThanOrEqual(8);
  expect(labels.length).toBeLessThanOrEqual(20);
  for (const {
    bookCode,
    chapter,
    chapterEnd = chapter,
    verseStart,
    verseEnd,
  } of theme.references) {
    expect(verseEnd ?? verseStart ?? 1).toBeLessThanOrEqual(versesIn(bookCode, chapterEnd)!);
  }
});

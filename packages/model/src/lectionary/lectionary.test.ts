import { describe, expect, it } from 'vitest';
import {
  addDays,
  lectionaryCalendars,
  referenceKey,
  referenceProblem,
  sundayReadings,
  webLink,
} from '..';
import { comingDates, liturgicalDay, passageToOpen, readingLabel } from '.';
import { checks } from './fixtures/lectionary-checks.json';

const keysOf = (references) => references.map(referenceKey);
const psalmOf = (date) => liturgicalDay(date, 'US').readings.find(({ role }) => role === 'psalm');

describe('the lectionary', () => {
  it.each(checks)('agrees with the published readings of $date', (check) => {
    const day = liturgicalDay(check.date, check.calendar);
    expect(day.cycle).toBe(check.year);
    expect(day.readings.map(({ role, printed }) => [role, keysOf(printed)])).toEqual(
      ['first', 'psalm', 'second', 'gospel'].map((role) => [role, check[role]]),
    );
  });

  it('gives readings in the stored numbering, and none on a weekday or past its tables', () => {
    const [, psalm] = sundayReadings('2026-11-29', 'US');
    expect(Object.keys(psalm)).toEqual(['role', 'references']);
    expect(keysOf(psalm.references)).toEqual(['PSA 80:1-2', 'PSA 80:14-15', 'PSA 80:17-18']);
    expect(sundayReadings('2026-11-30', 'US')).toEqual([]);
    expect(comingDates('2061-01-01', 'US')).toEqual([]);
  });

  it.each(lectionaryCalendars)(
    'has every Sunday to 2060 in %s, with passages that open',
    (calendar) => {
      const faults = [];
      for (let sunday = '2025-01-05'; sunday < '2061'; sunday = addDays(sunday, 7)) {
        if (sundayReadings(sunday, calendar).length < 4) faults.push(sunday);
      }
      for (const date of ['2025', '2027', '2029', '2031'].flatMap((year) =>
        comingDates(`${year}-01-01`, calendar),
      )) {
        const { name, readings } = liturgicalDay(date, calendar);
        const opened = readings.flatMap((reading) =>
          ['NIV', 'NABRE', 'DRA'].map((name) => passageToOpen(reading, name)),
        );
        if (!name.en || !name.pt || !name.es || opened.some(referenceProblem)) faults.push(date);
      }
      expect(faults).toEqual([]);
    },
  );

  it("announces today or what comes next in the reader's country, but no weekday feast", () => {
    expect(comingDates('2027-01-06', 'ES')[0]).toBe('2027-01-06');
    expect(comingDates('2027-01-06', 'BR')[0]).toBe('2027-01-10');
    expect(comingDates('2027-02-01', 'US')[0]).toBe('2027-02-07');
    expect(comingDates('2027-12-27', 'US')[0]).toBe('2028-01-01');
    expect(liturgicalDay('2027-06-13', 'US').name.en).toBe('11th Sunday in Ordinary Time');
    expect(liturgicalDay('2027-08-29', 'US').name).toEqual({
      en: '22nd Sunday in Ordinary Time',
      pt: '22º Domingo do Tempo Comum',
      es: '22.º Domingo del Tiempo Ordinario',
    });
  });

  it('cites a reading as the missal does', () => {
    const [first, psalm] = liturgicalDay('2026-11-29', 'US').readings;
    expect(readingLabel(first, 'US', 'en')).toBe('Isaiah 63:16–17, 19; 64:2–7');
    expect(readingLabel(psalm, 'US', 'en')).toBe('Psalm 80:2–3, 15–16, 18–19');
    expect(readingLabel(psalm, 'BR', 'pt')).toBe('Salmo 79(80):2–3, 15–16, 18–19');
    expect(readingLabel(psalmOf('2026-06-07'), 'MX', 'es')).toBe('Salmo 147:12–15, 19–20');
    expect(readingLabel(psalmOf('2027-03-25'), 'ES', 'es')).toMatch(/^Salmo 115\(116\):12/);
  });

  it("opens a psalm by the translation's own numbers", () => {
    const psalm = passageToOpen(psalmOf('2026-11-29'), 'NABRE');
    const opened = (translationId) =>
      webLink(psalm, { language: 'en', canonSize: 73, translationId }).split('/').pop();
    expect(['3548', '463', '4542'].map(opened)).toEqual([
      'PSA.80.1-18',
      'PSA.80.2-19',
      'PSA.79.2-19',
    ]);
  });
});

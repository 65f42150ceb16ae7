import { expect, test } from 'vitest';
import { speakingLength } from './speakingLength';

test('marks, boxes and list numbers are no words', () => {
  const text = '## Três pontos\n1. **Fé** – João 3:16\n- [x] it’s done\n> said—twice\n---';
  expect(speakingLength(text)).toEqual({ words: 9, minutes: 1 });
});

test('a sermon takes its minutes, and an empty note none', () => {
  expect(speakingLength('word '.repeat(3900))).toEqual({ words: 3900, minutes: 30 });
  expect(speakingLength('')).toEqual({ words: 0, minutes: 0 });
});

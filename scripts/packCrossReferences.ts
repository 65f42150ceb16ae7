// Usage: npx tsx scripts/packCrossReferences.ts FILE.tsv
// Each row is a verse, then the passages that it points to, the best first, as in `JHN 1:1-3`.
import { parseReferenceKey } from '@notebook/model';
import { readFileSync, writeFileSync } from 'node:fs';
import { packLink, verseNumbers } from '../packages/model/src/scripture/related/packedLinks';

const output = '../packages/model/src/scripture/related/crossReferences.json';

const linksByVerse: string[] = [];
for (const row of readFileSync(process.argv[2]!, 'utf8').trim().split('\n')) {
  const [verse, ...targets] = row.split('\t').map((key) => parseReferenceKey(key)!);
  linksByVerse[verseNumbers(verse!)[0]] = targets.map(packLink).join(' ');
}
writeFileSync(new URL(output, import.meta.url), `${JSON.stringify(linksByVerse.join())}\n`);

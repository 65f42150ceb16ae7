import fc from 'fast-check';
import { ChangeExchange } from './ChangeExchange';
import { applyChangeSet, toChangeSet } from './changeSets';

const step = fc.record({
  side: fc.nat(1),
  delivers: fc.boolean(),
  at: fc.nat(),
  removed: fc.nat(3),
  text: fc.constantFrom('', 'a', 'bc', '\n', '\r'),
});

it('leaves both ends with the same text, however their changes cross', () => {
  fc.assert(
    fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      const ends = (['editor', 'draft'] as const).map((side) => ({
        exchange: new ChangeExchange(side),
        text: 'grace',
        inbox: [],
      }));
      function deliver(end) {
        const sent = JSON.parse(end.inbox.shift());
        end.text = applyChangeSet(end.text, end.exchange.receive(sent));
      }
      for (const { side, delivers, at, removed, text } of steps) {
        const end = ends[side];
        if (delivers && end.inbox.length > 0) deliver(end);
        const start = at % (end.text.length + 1);
        const change = { start, end: Math.min(start + removed, end.text.length), text };
        const changes = toChangeSet([change], end.text.length);
        end.text = applyChangeSet(end.text, changes);
        ends[1 - side].inbox.push(JSON.stringify(end.exchange.send(changes)));
      }
      for (const end of ends) while (end.inbox.length > 0) deliver(end);
      expect(ends[0].text).toBe(ends[1].text);
    }),
    { seed: 1, numRuns: 500 },
  );
});

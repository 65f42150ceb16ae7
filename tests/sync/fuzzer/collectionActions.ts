import { chapterKeysOf, type LabelCollection } from '@notebook/model';
import { action, type User } from './Action';

const psalm = (chapter: number) => ({ bookCode: 'PSA', chapter, verseStart: null, verseEnd: null });

function anyItem({ app, dice }: User) {
  const list = dice.pick(app.lists.all);
  const item = list && dice.pick(list.items);
  return item && { list, item };
}

function anyTick({ app, dice }: User) {
  const plans = app.reading.plans.filter(({ days }) => days.length < 100);
  const plan = dice.pick(plans)!;
  app.reading.start(plan.id);
  const key = dice.pick(chapterKeysOf(plan).slice(0, 12))!;
  return { planId: plan.id, key, name: tickName(plan.id, key) };
}

export const tickName = (planId: string, key: string) => `tick ${planId} ${key}`;

export const labelActions = (kind: LabelCollection) => [
  action(`renames one of the ${kind}`, 2, ({ app, dice }) => {
    const label = dice.pick(app[kind].all);
    const name = dice.pick(['Grace', 'Law', 'Hope', 'Joy'])!;
    if (label && !app[kind].nameProblem(name, label.id)) app[kind].rename(label.id, name);
  }),
  action(`merges or deletes one of the ${kind}`, 1, ({ app, dice }) => {
    const [label, other] = [dice.pick(app[kind].all), dice.pick(app[kind].all)];
    if (label && other && label !== other) app[kind].merge(label.id, other.id);
    else if (label) app[kind].remove(label.id);
  }),
];

const listActions = [
  action('adds to a list', 5, ({ app: { lists }, dice }) => {
    const list = (dice.chance(0.9) && dice.pick(lists.all)) || lists.create('Comfort');
    lists.add(list.id, [psalm(1 + dice.below(150)), psalm(1 + dice.below(150))]);
  }),
  action('comments on an item', 7, (user) => {
    const { list, item } = anyItem(user) ?? {};
    if (!list || !item || item.note.length > 400) return;
    const note = item.note + user.dice.pick([' ', '\n']) + user.ledger.word(user.device);
    user.app.lists.setNote(list.id, item.id, note);
  }),
  action('moves an item', 3, (user) => {
    const found = anyItem(user);
    if (found) user.app.lists.move(found.list.id, found.item.id, user.dice.below(4));
  }),
  action('deletes an item', 2, (user) => {
    const found = anyItem(user);
    if (!found) return;
    user.ledger.deletedInSight(found.item);
    user.app.lists.removeItem(found.list.id, found.item.id);
  }),
  action('renames or deletes a list', 2, ({ app: { lists }, dice, ledger }) => {
    const list = dice.pick(lists.all);
    if (!list) return;
    if (dice.chance(0.5)) return lists.rename(list.id, `List ${dice.below(9)}`);
    ledger.deletedInSight(list);
    lists.remove(list.id);
  }),
];

// An untick and a tick of the same chapter race, and either may win. So only half of the
// chapters are ever unticked, and the ticks of the other half are owed.
const isEverUnticked = (key: string) => Number(key.split('.')[1]) % 2 === 0;

export const collectionActions = [
  ...labelActions('tags'),
  ...labelActions('speakers'),
  ...listActions,
  action('ticks or unticks a chapter', 6, (user) => {
    const { planId, key, name } = anyTick(user);
    const wasRead = user.app.reading.find(planId)!.isRead(key);
    user.app.reading.mark(planId, [key], !(wasRead && isEverUnticked(key)));
    if (!wasRead && !isEverUnticked(key)) user.ledger.owe(user.device, name);
  }),
  action('stops a plan', 1, ({ app, dice }) => {
    const reading = dice.pick(app.reading.all);
    if (reading) app.reading.stop(reading.plan.id);
  }),
  action('makes a plan', 1, ({ app, ledger, device }) =>
    app.reading.createPlan({
      title: ledger.word(device),
      bookCodes: ['RUT'],
      dayCount: 2,
      canonSize: 66,
    }),
  ),
  action('saves or unsaves a theme', 3, ({ app: { themes }, dice }) => {
    const id = dice.pick(['hope', 'prayer'])!;
    return themes.isSaved(id) ? themes.unsave(id) : themes.save(id);
  }),
  action('changes a preference', 3, ({ app, dice }) =>
    app.preferences.update(
      dice.pick([{ locale: 'pt' }, { locale: 'es' }, { canonSize: 73 }, { alertTime: '07:00' }])!,
    ),
  ),
];

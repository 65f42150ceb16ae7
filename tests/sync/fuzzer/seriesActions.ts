import { action, type User } from './Action';
import { labelActions } from './collectionActions';
import { open, writing } from './noteActions';

const anyName = ({ dice }: User) => dice.pick(['Romans', 'romans', 'Advent'])!;

/** The released app has neither series nor templates. */
export const seriesActions = [
  ...labelActions('series'),
  action('puts a note in a series, or takes it out', 3, (user) => {
    const { series, seriesParts } = user.app;
    const seriesId = user.dice.chance(0.8) ? series.ensure(anyName(user)).id : null;
    seriesParts.file([writing(user).id], seriesId);
  }),
  action('starts the next part', 2, (user) => {
    const series = user.dice.pick(user.app.series.all);
    if (series) open(user, user.app.seriesParts.startNext(series));
  }),
  // Not a note's text: the ledger follows each of its words, and a template would repeat them.
  action('saves a template', 2, (user) =>
    user.app.templates.save(anyName(user), { body: `## ${anyName(user)}\n`, language: 'en' }),
  ),
  action('uses a template, makes it the default or deletes it', 3, (user) => {
    const { templates } = user.app;
    const template = user.dice.pick(templates.all('en'))!;
    if (user.dice.chance(0.4)) templates.apply(writing(user), template);
    else if (user.dice.chance(0.5)) templates.setDefault(template.id);
    else templates.remove(template.id);
  }),
].map(({ name, weight, run }) => action(name, weight, (user) => user.app.series && run(user)));

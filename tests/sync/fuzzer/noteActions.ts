import { lineShape } from '@notebook/model';
import { action, type User } from './Action';
import { wordsIn } from './Ledger';

export function open(user: User, id: string | undefined) {
  user.draft?.close();
  user.draft = id === undefined ? undefined : user.app.notes.open(id);
}

function anyNote({ app, dice }: User) {
  return dice.pick(app.replica.all('notes'));
}

/** The open note, or else any other. */
export function writing(user: User) {
  if (user.draft?.state !== 'ready') open(user, anyNote(user)?.id ?? user.app.notes.create());
  return user.draft!;
}

export function changeLines(user: User, change: (lines: string[], at: number) => void) {
  const draft = writing(user);
  const lines = draft.body.split('\n');
  change(lines, user.dice.below(lines.length));
  draft.setBody(lines.join('\n'));
}

/** The words of one line, so that two devices often meet in a sentence. */
function changeWords(user: User, change: (words: string[], at: number) => void) {
  changeLines(user, (lines, line) => {
    const words = lines[line]!.split(' ');
    change(words, user.dice.below(words.length));
    lines[line] = words.join(' ');
  });
}

const word = ({ ledger, device }: User) => ledger.word(device);

export const noteActions = [
  action('starts a note', 3, (user) => open(user, user.app.notes.create())),
  action('opens a note', 5, (user) => open(user, anyNote(user)?.id)),
  action('leaves the note', 2, (user) => open(user, undefined)),
  action('adds a line', 16, (user) =>
    changeLines(user, (lines, at) => lines.splice(at + user.dice.below(2), 0, word(user))),
  ),
  action('adds to a line', 14, (user) =>
    changeLines(user, (lines, at) => (lines[at] += ` ${word(user)}`)),
  ),
  action('adds a word inside a line', 8, (user) =>
    changeWords(user, (words, at) => words.splice(at, 0, word(user))),
  ),
  action('replaces a word', 4, (user) =>
    changeWords(user, (words, at) => user.ledger.deletedInSight(words.splice(at, 1, word(user)))),
  ),
  action('ends a sentence or a line after a word', 6, (user) =>
    changeWords(user, (words, at) => (words[at] += user.dice.pick(['.', '.', '?', '.\n'])!)),
  ),
  action('joins two lines', 2, (user) =>
    changeLines(user, (lines, at) => lines.splice(at, 2, lines.slice(at, at + 2).join(' '))),
  ),
  action("changes a line's marker", 3, (user) =>
    changeLines(user, (lines, at) => {
      const marker = user.dice.pick(['', '## ', '- [ ] ', '- [x] ']);
      const { kind, contentStart } = lineShape(lines[at]!);
      lines[at] = marker + lines[at]!.slice(kind === 'photo' ? 0 : contentStart);
    }),
  ),
  action('settles a conflict', 6, (user) => {
    const draft = writing(user);
    // The released app has no such list.
    const conflict = user.dice.pick(draft.conflicts ?? []);
    if (!conflict) return;
    draft.settle(conflict, user.dice.pick([0, 1, 'both'] as const)!);
    // Only what the sheet showed may go.
    const kept = wordsIn(draft.body);
    for (const shown of wordsIn(conflict)) if (!kept.includes(shown)) user.ledger.forgive(shown);
  }),
  action('adds a line like others', 4, (user) =>
    changeLines(user, (lines, at) => lines.splice(at, 0, user.dice.pick(['', 'Amen'])!)),
  ),
  action('pastes NUL and half an emoji', 1, (user) =>
    changeLines(user, (lines, at) => (lines[at] += ` \0\ud83d ${word(user)}`)),
  ),
  action('perhaps pastes most of what a note holds', 2, (user) => {
    if (user.dice.chance(0.8)) return;
    changeLines(user, (lines) => lines.push(`${word(user)} ${'amen '.repeat(11_000)}`));
  }),
  action('moves a line', 2, (user) =>
    changeLines(user, (lines, at) => lines.push(...lines.splice(at, 1))),
  ),
  action('deletes a line', 4, (user) =>
    changeLines(user, (lines, at) => user.ledger.deletedInSight(lines.splice(at, 1))),
  ),
  action('changes the title', 3, (user) => writing(user).setTitle(`Title ${user.dice.below(9)}`)),
  action('picks a reference', 2, (user) => {
    const draft = writing(user);
    const chapter = 1 + user.dice.below(150);
    const others = draft.note.references.filter((picked) => picked.chapter !== chapter);
    const psalm = { bookCode: 'PSA', chapter, verseStart: null, verseEnd: null };
    draft.update({ references: [...others, psalm] });
  }),
  action('pins a note', 1, (user) => {
    const note = anyNote(user);
    if (note) user.app.notes.setPinned(note.id, !note.pinned);
  }),
  action('deletes a note', 3, (user) => {
    const draft = writing(user);
    user.ledger.deletedInSight(draft.body);
    user.app.notes.remove(draft.id);
    open(user, undefined);
  }),
  action('restores a deleted note', 2, ({ app: { trash }, dice }) => {
    const note = trash.undoable ?? dice.pick(trash.notes);
    if (note) trash.restore(note.id);
  }),
  action('empties the trash', 1, ({ app }) => app.trash.eraseAll()),
  ...(['tags', 'speakers'] as const).map((kind) =>
    action(`adds one of the ${kind}`, 3, (user) => {
      const draft = writing(user);
      const field = kind === 'tags' ? 'tagIds' : 'speakerIds';
      const { id } = user.app[kind].ensure(user.dice.pick(['Grace', 'grace', 'Law', 'Hope'])!);
      draft.update({ [field]: [...new Set([...draft.note[field], id])] });
    }),
  ),
];

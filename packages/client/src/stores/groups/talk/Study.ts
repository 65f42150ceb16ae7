import {
  cleanText,
  noteLimits,
  notePassages,
  questionFinder,
  questionKey,
  questionsIn,
} from '@notebook/model';
import type { AskedQuestion, Note, Question, Reference, Reply } from '@notebook/model';
import { computed, computedStruct, makeObservable } from 'mobx';
import type { WorkspaceCore } from '../../../workspace/WorkspaceCore';
import type { NoteStores } from '../../notes';
import type { RefusedWords } from './ActQueue';
import type { Shown } from './TalkSource';
import type { Thread } from './Thread';
import type { WordsBox } from './WordsBox';

/** A question, with all that has been written to it. */
export interface Topic {
  key: string;
  asked: AskedQuestion;
  /** Its line's offset in the post. Absent once the post no longer asks it. */
  start?: number;
  own: Shown<Reply>[];
  others: Reply[];
  /** The reader's private answers, which are notes in their notebook. */
  kept: Note[];
  refused: RefusedWords[];
  /** Where its answer is being written. */
  slot?: string;
}

/** A post's questions, as one member goes through them. */
export class Study {
  constructor(
    readonly thread: Thread,
    private readonly workspace: WorkspaceCore & NoteStores,
  ) {
    makeObservable<this, 'body' | 'questions' | 'privateAnswers'>(this, {
      body: computed,
      questions: computed,
      privateAnswers: computed,
      topics: computed,
      passage: computedStruct,
    });
  }

  /** The post's questions in order, then those that it no longer asks and someone has answered. */
  get topics(): Topic[] {
    const topics = new Map<string, Topic>();
    const at = ({ asked, start }: Pick<Topic, 'asked' | 'start'>) => {
      const key = questionKey(asked);
      if (!topics.has(key))
        topics.set(key, { key, asked, start, own: [], others: [], kept: [], refused: [] });
      return topics.get(key)!;
    };
    this.questions.forEach(at);
    const find = questionFinder(this.questions);
    const topicOf = (asked: AskedQuestion) => at(find(asked) ?? { asked });

    for (const reply of this.thread.shown) {
      const side = reply.author.id === this.workspace.userId ? 'own' : 'others';
      if (reply.question) topicOf(reply.question)[side].push(reply);
    }
    for (const note of this.privateAnswers) topicOf(note.answerTo!.question).kept.push(note);
    for (const act of this.thread.refused)
      if (act.words.question) topicOf(act.words.question).refused.push(act);
    for (const { slot, question } of this.thread.begunAnswers) topicOf(question).slot ??= slot;
    return [...topics.values()];
  }

  /** With the post's passage, "v. 5" means in an answer what it means in the post. */
  get passage(): Reference | undefined {
    const { note } = this.thread;
    return (note && notePassages(note).main) ?? undefined;
  }

  get hasOwnAnswers(): boolean {
    return this.topics.some(({ own, kept }) => own.length + kept.length > 0);
  }

  boxOf({ slot, asked }: Topic): WordsBox {
    return this.thread.boxAt(slot ?? this.thread.newSlot(), asked);
  }

  /** The words in the box become a private note. Nothing of it goes to the group. */
  keepPrivate(topic: Topic): Promise<void> {
    const current = this.topics.find(({ key }) => key === topic.key) ?? topic;
    return this.boxOf(current).send(({ body }) => this.savePrivate(topic.asked, body));
  }

  /** Takes a sent answer back from the group. The note comes first, so no failure loses the words. */
  async makePrivate({ id, body, question }: Reply): Promise<void> {
    const isKept = ({ answerTo, ...note }: Note) =>
      note.body === body && answerTo!.question.text === question!.text;
    if (!this.privateAnswers.some(isKept)) await this.savePrivate(question!, body);
    await this.thread.remove(id);
  }

  /** All the reader's answers, sent or private, under their questions. Returns the note's id. */
  saveAsNote(title: string): string {
    const parts = this.topics.flatMap(({ asked, own, kept }) => {
      const answers = [...own, ...kept].map(({ body }) => body);
      return answers.length > 0 ? `### ${asked.text}\n${answers.join('\n\n')}` : [];
    });
    return this.create(title, parts.join('\n\n'));
  }

  private get body() {
    const { note } = this.thread;
    return note?.asksQuestions ? note.body : '';
  }

  private get questions(): Question[] {
    return questionsIn(this.body);
  }

  private get privateAnswers() {
    const { shareId } = this.thread;
    return this.workspace.notebook.notes.filter((note) => note.answerTo?.shareId === shareId);
  }

  private savePrivate(question: AskedQuestion, body: string) {
    this.create(question.text, body, { shareId: this.thread.shareId, question });
    return this.workspace.replica.isStored();
  }

  private create(title: string, body: string, answerTo?: Note['answerTo']) {
    const mainPassage = this.passage;
    return this.workspace.notes.create({
      title: cleanText(title.slice(0, noteLimits.title)),
      body,
      ...(mainPassage && { mainPassage, references: [mainPassage] }),
      ...(answerTo && { answerTo }),
    });
  }
}

import type { GroupWords } from '@notebook/model';
import type { JsonCache } from '../../JsonCache';
import type { GroupLink } from '../GroupLink';
import type { ActQueue } from './ActQueue';
import type { BoxSource } from './WordsBox';

/** What a group gives its threads and its prayer list. */
export interface TalkSource extends BoxSource {
  groupId: string;
  userId: string;
  link: GroupLink;
  cache: JsonCache;
  queue: ActQueue;
  /** Adds the writer's language and numbering of the psalms. */
  wordsOf(body: string): GroupWords;
  catchUp(): Promise<void>;
}

/** As its writer sees it, with what waits in the queue laid over the server's copy. */
export type Shown<T> = T & { isWaiting?: boolean };

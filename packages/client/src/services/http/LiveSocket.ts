import { impliedAfter, longestLiveMessage, parseJson } from '@notebook/model';
import type { LiveAnswer, LiveEdit, LiveMessage, PushReply, PushRequest } from '@notebook/model';
import type { LiveListener } from '../../ports';
import type { HttpApi } from './HttpApi';

/** A socket can be dead without having closed. */
const answerWithinMs = 4000;
const utf8 = new TextEncoder();

/** One connection to `/api/live`. Small edits go up it, since a request's headers would outweigh them. */
export class LiveSocket {
  private readonly socket: WebSocket;
  private isOpen = false;
  private takesEdits = false;
  private implied: Partial<LiveEdit> = {};
  /** One edit at a time, so that both ends agree on what is implied. */
  private onAnswer: ((answer: LiveAnswer) => void) | null = null;

  constructor(
    private readonly api: HttpApi,
    private readonly listener: LiveListener,
    private watching: string[],
  ) {
    const { serverUrl, WebSocket } = api.network;
    const socket = (this.socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/api/live`));
    socket.onopen = () => {
      this.isOpen = true;
      socket.send(JSON.stringify({ token: api.token(), edits: true, watching: this.watching }));
    };
    socket.onmessage = ({ data }) => this.hear(data);
    // A close follows every error.
    socket.onerror = () => {};
    socket.onclose = () => {
      this.close();
      listener.onClose();
    };
  }

  watch(watching: string[]): void {
    this.watching = watching;
    if (this.isOpen) this.socket.send(JSON.stringify({ watching }));
  }

  /** Null if the batch has to go as a request. It may have been applied all the same. */
  push({ ops, device, head, after }: PushRequest): Promise<PushReply | null> | null {
    const [op] = ops;
    if (!this.takesEdits || this.onAnswer || ops.length > 1 || !op?.patch) return null;
    const { opId, collection, docId, baseRev, patch } = op;
    const edit: LiveEdit = { device, head, after, opId, collection, docId, baseRev, patch };
    const stated = Object.entries(edit).filter(
      ([name, value]) => value !== this.implied[name as keyof LiveEdit],
    );
    const message = JSON.stringify(Object.fromEntries(stated));
    if (utf8.encode(message).length > longestLiveMessage) return null;
    return new Promise((resolve) => {
      const cancelTimeout = this.api.network.clock.after(answerWithinMs, () => resolve(null));
      this.onAnswer = (answer) => {
        this.onAnswer = null;
        cancelTimeout();
        if (answer.type === 'unsaved') return resolve(null);
        this.implied = impliedAfter(edit, answer);
        const { rev, cursor } = answer;
        resolve({ results: [{ opId, applied: true, rev }], head: rev, cursor });
      };
      this.socket.send(message);
    });
  }

  /** Unheard by the listener. */
  close(): void {
    const { socket } = this;
    this.isOpen = this.takesEdits = false;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    this.onAnswer?.({ type: 'unsaved' });
  }

  private hear(text: string) {
    const message = parseJson<LiveMessage | LiveAnswer>(text);
    if (!message) return;
    if (message.type === 'saved' || message.type === 'unsaved') return this.onAnswer?.(message);
    if (message.type !== 'ready') return this.listener.onMessage(message);
    this.takesEdits = 'edits' in message;
    this.listener.onMessage({ type: 'ready' });
  }
}

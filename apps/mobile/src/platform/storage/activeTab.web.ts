import type { TabOwner } from './activeTab';
import { newId } from '../newId';

// One tab at a time has the notebook. Web Locks would do, but they exist only on HTTPS and
// localhost. So the active tab's id is in localStorage, and every write checks it.
const storageKey = 'active-tab';
const tabId = newId();

type Question = 'there?' | 'release';
type Answer = 'keeping' | 'released';

// A tab that stays silent this long has crashed or is frozen, and stored its work when it was hidden.
const patienceMs: Record<Question, number> = { 'there?': 600, release: 5000 };

export function assertActiveTab(): void {
  if (anotherTabIsActive()) throw new Error('Another tab has the notebook');
}

export async function claimActiveTab(
  owner: TabOwner,
  { takeOver }: { takeOver: boolean },
): Promise<boolean> {
  if (anotherTabIsActive() && (await ask(takeOver ? 'release' : 'there?')) === 'keeping')
    return false;
  localStorage.setItem(storageKey, tabId);
  answerOtherTabs(owner);
  return true;
}

function anotherTabIsActive(): boolean {
  return (localStorage.getItem(storageKey) ?? tabId) !== tabId;
}

async function ask(question: Question): Promise<Answer> {
  const channel = new BroadcastChannel(storageKey);
  const answer = await new Promise<Answer>((resolve) => {
    setTimeout(resolve, patienceMs[question], 'released');
    channel.onmessage = ({ data }) => (data === 'keeping' || data === 'released') && resolve(data);
    channel.postMessage(question);
  });
  channel.close();
  return answer;
}

function answerOtherTabs(owner: TabOwner): void {
  const channel = new BroadcastChannel(storageKey);
  const active = new AbortController();
  const stepDown = () => {
    active.abort();
    channel.close();
    owner.onLost();
  };
  channel.onmessage = async ({ data }) => {
    if (data !== 'there?' && data !== 'release') return;
    const released =
      data === 'release' &&
      (await owner.release().then(
        () => true,
        () => false,
      ));
    if (active.signal.aborted) return;
    channel.postMessage(released ? 'released' : 'keeping');
    if (released) stepDown();
  };
  addEventListener('storage', () => anotherTabIsActive() && stepDown(), active);
  addEventListener(
    'pagehide',
    () => !anotherTabIsActive() && localStorage.removeItem(storageKey),
    active,
  );
  // Back from the browser's page cache, what is in memory may be older than what is stored.
  addEventListener('pageshow', (event) => event.persisted && location.reload(), active);
}

interface Typist {
  setBody(body: string): void;
  pass(ms: number): Promise<void>;
}

const keyMs = 165;
const pauseMs = 1350;
const keysPerBurst = 18;

/** One thumb, which stops to listen every few words: 10,000 characters take 40 minutes. */
export async function typeSermon(text: string, { setBody, pass }: Typist): Promise<void> {
  for (let length = 1; length <= text.length; length++) {
    setBody(text.slice(0, length));
    await pass(keyMs);
    if (isPause(length, text)) await pass(pauseMs);
  }
}

/** The text as it stands at each pause, which is when the app uploads it. */
export function savesOf(text: string): string[] {
  const lengths = Array.from({ length: text.length }, (_, at) => at + 1);
  return lengths.filter((length) => isPause(length, text)).map((length) => text.slice(0, length));
}

function isPause(length: number, text: string): boolean {
  return length % keysPerBurst === 0 || length === text.length;
}

import { foldText } from '@notebook/model';

// What Windows, macOS or Obsidian's links refuse, and what is unseen or turns text around.
const unsafe = /[\p{Cc}\p{Cf}\p{Cs}\\/*?"<>|#^[\]]/gu;
const windowsDevice = /^(?:con|prn|aux|nul|com\d|lpt\d)(?=$|[. ])/i;
/** File systems allow 255 bytes, and a character takes up to four. */
const mostCharacters = 60;

export function safeFileName(title: string, fallback: string): string {
  const readable = title
    .normalize('NFC')
    .replace(/(\d):(?=\d)/g, '$1.')
    .replaceAll(':', ' -')
    .replace(unsafe, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const name = [...readable]
    .slice(0, mostCharacters)
    .join('')
    .replace(/[. ]+$/, '');
  return name.replace(windowsDevice, '$&_') || fallback;
}

/** Names that stay distinct where case and accents are ignored. */
export class FileNames {
  private readonly lastNumbers = new Map<string, number>();

  take(wanted: string): string {
    const keyOf = (name: string) => foldText(name.toUpperCase());
    let name = wanted;
    let number = this.lastNumbers.get(keyOf(wanted)) ?? 1;
    while (this.lastNumbers.has(keyOf(name))) name = `${wanted} (${++number})`;
    this.lastNumbers.set(keyOf(name), 1).set(keyOf(wanted), number);
    return name;
  }
}

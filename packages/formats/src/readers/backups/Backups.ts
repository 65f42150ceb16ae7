import type { Entry } from '../../files/ImportFile';
import type { Findings } from '../../Findings';
import { Simplenote } from './Simplenote';
import { StandardNotes } from './StandardNotes';
import { TextBundles } from './TextBundles';

/** Tells these backups from prose that opens with a brace: Standard Notes calls its JSON `.txt`. */
export const backupField =
  /"(?:activeNotes|trashedNotes|content_type)"\s*:|^\s*\{\s*(?:"version"\s*:\s*"\d+"\s*,\s*)?"items"\s*:/;

/** The apps that export a JSON file with text files beside it. The JSON is read first. */
export class Backups {
  private readonly simplenote: Simplenote;
  private readonly standardNotes: StandardNotes;
  private readonly bundles: TextBundles;

  constructor(findings: Findings) {
    this.simplenote = new Simplenote(findings);
    this.standardNotes = new StandardNotes(findings);
    this.bundles = new TextBundles(findings);
  }

  /** It repeats what has been read, and need not be opened. */
  isCopy({ path }: Entry): boolean {
    return this.standardNotes.isCopy(path);
  }

  /** False if the file is from none of these apps. */
  async readJson(json: Record<string, unknown>, { path }: Entry): Promise<boolean> {
    return (
      this.bundles.readInfo(json, path) ||
      (await this.simplenote.readBackup(json, path)) ||
      this.standardNotes.readBackup(json, path)
    );
  }

  /** False if the file is from none of these apps. */
  readText(text: string, entry: Entry): boolean {
    return this.bundles.readText(text, entry) || this.simplenote.readText(text, entry);
  }
}

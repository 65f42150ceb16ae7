import type { Handout, PhotoFiles } from '@notebook/formats/handouts';
import { noteReferences, type List, type Note, type Series } from '@notebook/model';
import { useTranslation } from '@/i18n/useTranslation';
import { printPage } from '@/platform/otherApps/print';
import { shareFile, shareText } from '@/platform/otherApps/shareSheet';
import { useToast } from '@/ui';
import { useExportZip } from './account/useExportZip';
import { useWorkspace } from './client';
import { useDateFormats } from './dateFormats';
import { useSeriesByline } from './labels/useSeriesByline';
import { useLanguage } from './useLanguage';

/** None of them rejects: each tells the user how it went. */
export interface SendOut {
  shareNote(note: Note): Promise<void>;
  printNote(note: Note): Promise<void>;
  saveAsWord(note: Note): Promise<void>;
  shareList(list: List): Promise<void>;
  printList(list: List): Promise<void>;
  printSeries(series: Series): Promise<void>;
  /** A zip of these notes, or of all. */
  exportMarkdown(notes?: readonly Note[]): Promise<void>;
}

const loadHandouts = () => import('@notebook/formats/handouts');

export function useSendOut(): SendOut {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const language = useLanguage();
  const dates = useDateFormats();
  const toast = useToast();
  const exportZip = useExportZip();
  const bylineOf = useSeriesByline();

  async function handoutOf(subject: Note | List): Promise<Handout> {
    const { listHandout, noteHandout } = await loadHandouts();
    const { bibleLinks, notebook, speakers, preferences } = workspace;
    const context = {
      language,
      psalms: preferences.psalms,
      webLink: bibleLinks.webLinkOf.bind(bibleLinks),
    };
    if ('items' in subject) return listHandout(subject, context);
    const note = notebook.latest(subject.id) ?? subject;
    const names = speakers.resolveAll(note.speakerIds).map(({ name }) => name);
    return noteHandout(note, [dates.full(note.studyDate), ...names].join(' · '), context);
  }

  async function share(subject: Note | List) {
    const [handout, { handoutText }] = await Promise.all([handoutOf(subject), loadHandouts()]);
    const result = await shareText(handoutText(handout), handout.title);
    if (result === 'copied') toast({ message: t('transfer.sent.copied') });
  }

  async function print(subject: Note | List) {
    const [handout, { handoutPage }] = await Promise.all([handoutOf(subject), loadHandouts()]);
    await withPhotos([handout], (files) => printPage(handoutPage(handout, files)));
  }

  async function saveAsWord(note: Note) {
    const [handout, { wordFile }] = await Promise.all([
      handoutOf(note),
      import('@notebook/formats'),
    ]);
    await withPhotos([handout], (files) => {
      const file = wordFile(handout, files);
      return shareFile({ ...file, content: [file.content] });
    });
  }

  async function printBooklet({ id, name }: Series) {
    const { bookletPage } = await loadHandouts();
    const overview = workspace.seriesParts.overviewOf(id);
    const handouts = await Promise.all(overview.parts.map(handoutOf));
    const booklet = {
      language,
      psalms: workspace.preferences.psalms,
      title: name,
      byline: bylineOf(overview),
      headings: {
        contents: t('notebook.series.booklet.contents'),
        index: t('notebook.series.booklet.index'),
      },
      parts: overview.parts.map((note, at) => ({
        handout: { ...handouts[at]!, title: note.title.trim() || t('common.untitled') },
        references: noteReferences(note),
      })),
    };
    await withPhotos(handouts, (files) => printPage(bookletPage(booklet, files)));
  }

  async function withPhotos(handouts: Handout[], send: (files: PhotoFiles) => Promise<void>) {
    const files = new Map<string, Uint8Array>();
    const blocks = handouts.flatMap((handout) => handout.blocks);
    const ids = new Set(blocks.flatMap(({ photo }) => photo?.id ?? []));
    for (const id of ids) {
      const bytes = await workspace.photos.read(id).catch(() => undefined);
      if (bytes) files.set(id, bytes);
    }
    await send(files);
    const count = ids.size - files.size;
    if (count > 0) toast({ message: t('photos.leftOut', { count }), durationMs: 10_000 });
  }

  const sayFailure = () => toast({ message: t('transfer.sent.failed') });
  return {
    shareNote: (note) => share(note).catch(sayFailure),
    printNote: (note) => print(note).catch(sayFailure),
    saveAsWord: (note) => saveAsWord(note).catch(sayFailure),
    shareList: (list) => share(list).catch(sayFailure),
    printList: (list) => print(list).catch(sayFailure),
    printSeries: (series) => printBooklet(series).catch(sayFailure),
    exportMarkdown: (notes) => exportZip(workspace, notes),
  };
}

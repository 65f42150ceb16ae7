import type { Extension } from '@codemirror/state';
import { EditorView } from '@codemirror/view';
import type { PhotoReport } from '../bridge/messages';

/** Each crosses the bridge as text. */
const largestFile = 50_000_000;

/** Pasted and dropped files go to the app, which makes photos of them. */
export function incomingPictures(report: (report: PhotoReport) => void): Extension {
  async function handOver(files: File[]) {
    for (const file of files) report({ type: 'picture', address: await addressOf(file) });
  }

  return EditorView.domEventHandlers({
    paste({ clipboardData: data }) {
      if (!data?.files.length || hasWords(data.getData('text/html'))) return false;
      void handOver([...data.files]);
      return true;
    },
    dragover: ({ dataTransfer: data }) => data?.types.includes('Files'),
    drop({ dataTransfer: data, clientX: x, clientY: y }, view) {
      if (!data?.files.length) return false;
      // At the end of the paragraph, since nobody aims at a letter.
      const { to } = view.state.doc.lineAt(view.posAtCoords({ x, y }, false));
      view.focus();
      view.dispatch({ selection: { anchor: to } });
      void handOver([...data.files]);
      return true;
    },
  });
}

/** Word puts a picture of the copied words on the clipboard, beside the words. */
function hasWords(html: string): boolean {
  return new DOMParser().parseFromString(html, 'text/html').body.textContent.trim() !== '';
}

/** Empty for a file that is no picture, which the app then says. */
async function addressOf(file: File): Promise<string> {
  if (!file.type.startsWith('image/') || file.size > largestFile) return '';
  const reader = new FileReader();
  reader.readAsDataURL(file);
  await new Promise((resolve) => (reader.onloadend = resolve));
  return (reader.result as string | null) ?? '';
}

const pageId = 'printed-page';

const onPaper = `
html, body { height: auto; overflow: visible; background: none; color-scheme: light }
body > :not(#${pageId}) { display: none !important }
#${pageId} { display: block }`;

/**
 * The page joins the app's own and takes its place on paper. expo-print would print the app's
 * screen, and so would a frame in Chrome and Firefox on iOS.
 */
export async function printPage(html: string): Promise<void> {
  const source = new DOMParser().parseFromString(html, 'text/html');
  const style = Object.assign(document.createElement('style'), {
    media: 'print',
    textContent: source.querySelector('style')!.textContent + onPaper,
  });
  const { lang } = source.documentElement;
  const page = Object.assign(document.createElement('div'), { id: pageId, hidden: true, lang });
  page.append(style, ...source.body.children);
  document.getElementById(pageId)?.remove();
  document.body.append(page);
  await Promise.allSettled([...page.querySelectorAll('img')].map((image) => image.decode()));

  // The browser names the PDF after the page.
  const { title } = document;
  document.title = source.title || title;
  print();
  document.title = title;
  // On phones `print` returns while its dialog is still reading the page.
  for (const type of ['pointerdown', 'keydown']) {
    addEventListener(type, () => page.remove(), { once: true, capture: true });
  }
}

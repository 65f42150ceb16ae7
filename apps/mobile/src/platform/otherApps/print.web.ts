const frameId = 'printed-page';

/** expo-print would print the app's own screen, so the page goes in a frame of its own. */
export async function printPage(html: string): Promise<void> {
  document.getElementById(frameId)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: frameId, srcdoc: html });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });

  // The browser names the PDF after the top page.
  const { title } = document;
  document.title = frame.contentDocument?.title || title;
  frame.contentWindow?.print();
  document.title = title;
}

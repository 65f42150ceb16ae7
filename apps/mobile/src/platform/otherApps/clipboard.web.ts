// expo-clipboard reports success in a browser whatever happened, and copies through a text field
// that loses the focus to any open sheet.
export async function copyText(text: string): Promise<void> {
  try {
    await navigator.clipboard.writeText(text);
  } catch {
    // Plain HTTP has no `navigator.clipboard`.
    if (!copyByCommand(text)) throw new Error('The clipboard refused the text');
  }
}

function copyByCommand(text: string): boolean {
  let isHandedOver = false;
  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  // Safari copies with nothing selected only if this is cancelled.
  addEventListener('beforecopy', (event) => event.preventDefault(), options);
  document.addEventListener(
    'copy',
    (event) => {
      event.clipboardData?.setData('text/plain', text);
      isHandedOver = event.clipboardData !== null;
      event.preventDefault();
      // Or the editor would put its own selection there.
      event.stopPropagation();
    },
    options,
  );
  const isAllowed = document.execCommand('copy');
  listening.abort();
  return isAllowed && isHandedOver;
}

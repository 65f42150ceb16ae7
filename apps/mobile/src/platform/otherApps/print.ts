import { printAsync } from 'expo-print';

/** In points. iOS ignores the page's own margins. */
const margins = { top: 56, right: 56, bottom: 56, left: 56 };

/** Opens the system's print dialog, which also saves a PDF. */
export async function printPage(html: string): Promise<void> {
  try {
    await printAsync({ html, margins });
  } catch (error) {
    // iOS rejects when the user closes the dialog.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

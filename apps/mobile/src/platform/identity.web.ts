import type { NativePrompt } from '@notebook/client';
import type { AttemptRequest } from '@notebook/model';

export const webFlowReturnsTo: AttemptRequest['returnTo'] = 'web';

export function nativePromptFor(): NativePrompt | null {
  return null;
}

/** The whole page goes to the provider, so that none of its scripts ever runs beside the notes. */
export async function openWebFlow(url: string): Promise<string | null> {
  location.assign(url);
  return null;
}

export async function editorAddress(uri: string): Promise<string> {
  return uri;
}

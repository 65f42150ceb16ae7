import type { Page } from './changes';

/** The items of every page, in order. */
export async function allPages<T>(read: (after: string | null) => Promise<Page<T>>): Promise<T[]> {
  let page = await read(null);
  const items = [...page.items];
  while (page.next) items.push(...(page = await read(page.next)).items);
  return items;
}

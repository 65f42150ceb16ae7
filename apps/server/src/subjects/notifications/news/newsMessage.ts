import type { Language } from '@notebook/model';
import { notificationWords } from '../notificationWords';
import type { Message } from '../sending/Courier';
import { newsKinds, type News } from './newsQueries';

export function newsMessage(news: News[], language: Language): Message {
  const words = notificationWords[language];
  const parts = newsKinds.flatMap((kind) => {
    const count = news.reduce((sum, each) => sum + (each.kind === kind ? each.count : 0), 0);
    const [one, many] = words.news[kind];
    if (count === 0) return [];
    return count === 1 ? one : `${count} ${many}`;
  });
  return { topic: 'news', title: words.newsTitle, body: parts.join(' · '), path: screenWith(news) };
}

/** The nearest screen that leads to all of it. */
function screenWith(news: News[]): string {
  const common = (paths: string[]) => (new Set(paths).size === 1 ? paths[0] : undefined);
  return common(news.map(screenOf)) ?? common(news.map(groupOf)) ?? '/groups';
}

function screenOf(news: News): string {
  if (news.kind === 'friend') return '/groups?show=friends';
  return groupOf(news) + (news.share_id ? `/notes/${news.share_id}` : '?tab=prayer');
}

function groupOf({ group_id }: News): string {
  return group_id ? `/groups/${group_id}` : '/groups';
}

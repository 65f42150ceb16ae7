import { router } from 'expo-router';
import { withListBehind } from '@/components/navigation';

/** `next` comes from a link, so anything but a route of the app itself is ignored. */
export function safeRoute(next: unknown): string {
  return typeof next === 'string' && /^\/(?!sign-in)\w[\w /.:%?=&+-]*$/.test(next)
    ? next
    : '/notes';
}

/** Leaves the screens before the notebook, so that Back does not return to them. */
export function enterApp(route: string = '/notes'): void {
  router.dismissTo(route, withListBehind(route));
}

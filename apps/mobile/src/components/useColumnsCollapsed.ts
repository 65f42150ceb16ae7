import { usePathname } from 'expo-router';
import { useWide } from '@/ui';
import { useClient } from './client';

/** The rail and the list hide only around an open note, whose toolbar can bring them back. */
export function useColumnsCollapsed(): boolean {
  const { device } = useClient();
  const wide = useWide();
  const noteIsOpen = /^\/notes\/[^/]+$/.test(usePathname());
  return wide && noteIsOpen && device.get('columnsCollapsed');
}

import { tokenInFragment } from '@notebook/model';
import { useLocalSearchParams } from 'expo-router';

/** Empty for a link that was cut short. */
export function useMailToken(): string {
  return tokenInFragment(useLocalSearchParams<{ '#'?: string }>()['#']) ?? '';
}

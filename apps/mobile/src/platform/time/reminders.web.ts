import type { Reminders } from '@notebook/client';

/** A browser cannot schedule a notification without a push server. */
export const reminders: Reminders | null = null;

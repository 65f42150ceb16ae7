export const lectionaryCalendars = ['US', 'BR', 'ES', 'MX'] as const;

/** The country whose feasts, and transfers of them to Sunday, are followed. */
export type LectionaryCalendar = (typeof lectionaryCalendars)[number];

export function timeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

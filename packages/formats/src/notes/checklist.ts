export function checklistLine(text: string, checked: boolean): string {
  return `- [${checked ? 'x' : ' '}] ${text}`;
}

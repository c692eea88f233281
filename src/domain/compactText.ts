/** Lower case with ASCII digits and no whitespace, for parsing a typed number or time. */
export function toCompactText(text: string): string {
  return text.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

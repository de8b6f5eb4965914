/** Lets an email or Lightning address in `text` wrap before its `@`, instead of inside its domain. For display only. */
export function allowAddressWrap(text: string): string {
  return text.replaceAll(/(\w)@/g, '$1\u200B@');
}

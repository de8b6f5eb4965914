/** Inserts the separators of `DD/MM/YYYY` while the user types, because a number pad has no key for them. */
export function insertDateSlashes(text: string): string {
  return text.replace(/^(\d{2})(\d+)$/, '$1/$2').replace(/^(\d{2}\/\d{2})(\d+)$/, '$1/$2');
}

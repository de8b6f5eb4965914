const DUI_DIGIT_COUNT = 9;

/** Inserts the hyphens of a DUI, or from the tenth digit those of a NIT, because a number pad has no key for them. */
export function insertTaxIdHyphens(text: string): string {
  const digits = text.replace(/\D/g, '');
  const groups =
    digits.length > DUI_DIGIT_COUNT
      ? [digits.slice(0, 4), digits.slice(4, 10), digits.slice(10, 13), digits.slice(13)]
      : [digits.slice(0, 8), digits.slice(8)];
  return groups.filter(Boolean).join('-');
}

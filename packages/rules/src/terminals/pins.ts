/** Letters and digits, with the punctuation that employee numbers have. Nothing that could end a command's field. */
export function isPin(text: string): boolean {
  return /^[A-Za-z0-9][\w./-]{0,39}$/.test(text);
}

/** The one spelling under which a PIN or an employee number is compared. */
export function pinKey(text: string): string {
  const key = text.trim().toUpperCase();
  return /^\d+$/.test(key) ? key.replace(/^0+(?=\d)/, '') : key;
}

/** Control characters, and those that a file system or a `file:` address gives a meaning. */
const RESERVED_CHARACTERS = /[^ -~\u00A0-\uFFFF]|[/\\:*?"<>|#%[\]\u202A-\u202E\u2066-\u2069]/g;

/** At four bytes a character, this keeps the whole name within a file system's 255 bytes. */
const MAX_NAME_LENGTH = 50;

/** `Garage cut sheet.pdf`, from a `name` that the user typed and the kind of document. */
export function createFileName(name: string, documentKind: string): string {
  const safeName = Array.from(name.replace(RESERVED_CHARACTERS, ' ').replace(/^[.\s]+/, ''))
    .slice(0, MAX_NAME_LENGTH)
    .join('');
  return `${safeName} ${documentKind}.pdf`.replace(/\s+/g, ' ').trim();
}

const PLACEHOLDER_PATTERN = /\{(\w+)(?::(\w+))?\}/g;

/** Replaces each `{key}` or `{key:format}` in `template`. */
export function replacePlaceholders(
  template: string,
  getReplacement: (key: string, format: string | undefined) => string,
): string {
  return template.replace(PLACEHOLDER_PATTERN, (_match, key: string, format: string | undefined) =>
    getReplacement(key, format),
  );
}

export function listPlaceholderKeys(template: string): string[] {
  return Array.from(template.matchAll(PLACEHOLDER_PATTERN), ([, key = '']) => key);
}

const MAX_QUOTED_LENGTH = 32;

/** Quotes a user's name for a study or a state, shortened to fit a title or a button. */
export function quoteName(name: string): string {
  const characters = [...name];
  if (characters.length <= MAX_QUOTED_LENGTH) return `“${name}”`;
  return `“${characters
    .slice(0, MAX_QUOTED_LENGTH - 1)
    .join("")
    .trimEnd()}…”`;
}

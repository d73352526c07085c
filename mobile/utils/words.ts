/** `1 order`, `2 orders`. */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

const HONORIFIC = /^(?:dr|mr|mrs|ms|prof|shri|smt)(?:\.\s*|\s+)(?=\S)/i;

/** `AR` for Dr Anita Rao. */
export function initialsOf(name: string): string {
  const [first = '', ...others] = name.trim().replace(HONORIFIC, '').split(/\s+/);
  return [first, ...others.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

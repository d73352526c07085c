/** `1 order`, `2 orders`. */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

const HONORIFIC = /^(?:dr|mr|mrs|ms|prof|shri|smt)(?:\.\s*|\s+)(?=\S)/i;

function namesIn(name: string): string[] {
  return name.trim().replace(HONORIFIC, '').split(/\s+/);
}

/** `Anita` for Dr Anita Rao, and `Ravi` for K. Ravi. */
export function shortName(name: string): string {
  return namesIn(name).find((word) => word.replaceAll('.', '').length > 2) ?? name;
}

/** `AR` for Dr Anita Rao. */
export function initialsOf(name: string): string {
  const [first = '', ...others] = namesIn(name);
  return [first, ...others.slice(-1)]
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

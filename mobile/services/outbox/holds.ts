import type { Item } from './item';

function dependsOn(later: Item, refused: Item): boolean {
  if (later.kind !== 'step' && later.kind !== 'results') return false;
  if (refused.kind !== 'step' && refused.kind !== 'results') return false;
  if (later.input.params.id !== refused.input.params.id) return false;
  if (later.author.id !== refused.author.id) return false;
  // Work done after the refusal came back was done on the order as it really stands.
  if (later.made < refused.made || later.made > (refused.settled ?? 0)) return false;

  if (refused.kind === 'step') return refused.refusal?.code !== 'ALREADY_HANDLED';
  return later.kind === 'step' && later.input.body.step === 'complete_qc';
}

/** The waiting items that a refusal holds back, by id, each with that refusal. */
export function findHolds(items: Item[]): Map<string, Item> {
  const refusals = items.filter((item) => item.state === 'refused');
  const holds = new Map<string, Item>();
  for (const item of items) {
    const cause = item.state === 'waiting' && refusals.find((refused) => dependsOn(item, refused));
    if (cause) holds.set(item.id, cause);
  }
  return holds;
}

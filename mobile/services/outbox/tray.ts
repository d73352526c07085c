import type { Staff } from '@vialdesk/domain/contracts/staff';
import { findHolds } from './holds';
import { isPending, type Item } from './item';

export interface Refused {
  item: Item;
  /** The later work that depends on it. */
  held: Item[];
}

/** One person's items that the server has not applied. */
export interface Pile {
  author: Item['author'];
  items: Item[];
  waiting: Item[];
  refused: Refused[];
}

export interface Tray {
  mine: Pile;
  colleagues: Pile[];
}

function pileOf(author: Item['author'], pending: Item[]): Pile {
  const items = pending.filter((item) => item.author.id === author.id);
  const holds = findHolds(items);
  return {
    author,
    items,
    waiting: items.filter(({ id, state }) => state === 'waiting' && !holds.has(id)),
    refused: items
      .filter(({ state }) => state === 'refused')
      .map((item) => ({ item, held: items.filter(({ id }) => holds.get(id) === item) })),
  };
}

/** Items left by another lab's staff stay on the phone and are shown to nobody here. */
export function trayOf(items: Item[], viewer: Pick<Staff, 'id' | 'name' | 'labId'>): Tray {
  const pending = items.filter((item) => isPending(item) && item.author.labId === viewer.labId);
  const authors = new Map(pending.map(({ author }) => [author.id, author]));
  authors.delete(viewer.id);
  return {
    mine: pileOf(viewer, pending),
    colleagues: [...authors.values()].map((author) => pileOf(author, pending)),
  };
}

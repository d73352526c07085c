import { expect, test } from 'vitest';
import { createOutboxStore } from './store';

test('a rack of steps is announced once, and each is listed by the time it is stored', async () => {
  const outbox = createOutboxStore({ setItem: async () => {} }, async () => {});
  const announced = [];
  outbox.store.subscribe(({ items }) => announced.push(items.length));

  const rack = Array.from({ length: 120 }, (_, made) => ({ id: `step-${made}`, made }));
  await Promise.all(
    rack.map(async (item) => {
      await outbox.add(item);
      expect(outbox.items()).toContain(item);
    }),
  );

  expect(announced).toEqual([120]);
});

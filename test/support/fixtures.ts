import { test as base } from 'vitest';
import { startWorld } from './world';

/** Vitest's `test`, with one server for the file (`world`) and a new `lab` for each test. */
export const test = base.extend({
  server: [
    async ({}, provide) => {
      const world = await startWorld();
      await provide(world);
      await world.stop();
    },
    { scope: 'file' },
  ],
  world: async ({ server }, provide) => {
    await provide(server);
    server.clock.reset();
  },
  lab: async ({ world }, provide) => provide(await world.createLab()),
});

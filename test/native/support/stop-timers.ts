import { afterAll } from '@jest/globals';

// An app never exits, so its timers for clearing files and cached lists would outlive the tests.
const timers = [];
const start = globalThis.setTimeout;

globalThis.setTimeout = (...timer) => {
  timers.push(start(...timer));
  return timers.at(-1);
};

afterAll(() => timers.forEach((timer) => clearTimeout(timer)));

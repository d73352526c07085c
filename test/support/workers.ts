import { availableParallelism } from 'node:os';

/** With more workers than this, their servers would use up PostgreSQL's default 100 connections. */
export const workers = Math.min(4, availableParallelism());

import type { Answer, Endpoint, Sent } from '@vialdesk/domain/contracts/endpoint';
import type { Page } from '@vialdesk/domain/contracts/fields';
import type { Change, Topic } from '@vialdesk/domain/contracts/live';
import type { Api } from '../http/api';

/** Which changes make an answer stale. */
export interface Scope {
  topics: readonly Topic[];
  /** Narrows the topics to one record. */
  id?: string;
}

export interface Traits extends Scope {
  keep: boolean;
  paged: boolean;
}

/** It says all that the cache needs to know, so an answer read from storage needs nothing else. */
export type ResourceKey = readonly [path: string, input: object, traits: Traits];

interface Filling {
  key: ResourceKey;
  value: unknown;
}

interface Options<T> extends Scope {
  /** False for what is not worth storing on the phone, such as a search or a signed link. */
  keep?: boolean;
  /** Other resources whose answers this one contains. */
  fills?(value: T): Filling[];
}

export interface Resource<T> extends Pick<Options<T>, 'fills'> {
  key: ResourceKey;
  fetch(api: Api): Promise<T>;
}

export interface PagedResource<P> extends Pick<Options<P>, 'fills'> {
  key: ResourceKey;
  fetchPage(api: Api, cursor: string | undefined): Promise<P>;
}

/** An answer, which holds every queued write that was applied before the stamp `asOf`. */
export interface Snapshot<T = unknown> {
  value: T;
  asOf: number;
}

export type AnyPage = Page<unknown>;

export function resource<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  { fills, keep = true, ...scope }: Options<Answer<E>>,
): Resource<Answer<E>> {
  return {
    key: [endpoint.path, input, { ...scope, keep, paged: false }],
    fetch: (api) => api.call(endpoint, input),
    fills,
  };
}

export function pagedResource<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  { fills, keep = true, ...scope }: Options<Answer<E>>,
): PagedResource<Answer<E>> {
  const { query } = input as { query?: object };
  return {
    key: [endpoint.path, input, { ...scope, keep, paged: true }],
    fetchPage: (api, cursor) => api.call(endpoint, { ...input, query: { ...query, cursor } }),
    fills,
  };
}

export function filling<T>({ key }: Resource<T>, value: T): Filling {
  return { key, value };
}

export function isAffected(scope: Scope, { topic, id }: Change): boolean {
  return scope.topics.includes(topic) && (!scope.id || !id || scope.id === id);
}

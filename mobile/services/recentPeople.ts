import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { readJson } from './storage';

const personSchema = z.object({
  id: z.string(),
  name: z.string(),
  identifier: z.string(),
  hasPassword: z.boolean(),
});

/** Somebody who has signed in on this device. Nothing here lets anyone sign in as them. */
export type RecentPerson = z.infer<typeof personSchema>;

const KEY = 'vialdesk/recent-people';
const MOST = 6;

/** The latest first. */
export const recentPeople = createStore<RecentPerson[]>(() => []);

// A device that cannot store the list only loses a shortcut.
async function update(change: (people: RecentPerson[]) => RecentPerson[]): Promise<void> {
  const stored = await readJson(AsyncStorage.getItem(KEY));
  const people = change(z.array(personSchema).catch([]).parse(stored));
  recentPeople.setState(people, true);
  await AsyncStorage.setItem(KEY, JSON.stringify(people)).catch(() => undefined);
}

export function loadRecentPeople(): Promise<void> {
  return update((people) => people);
}

export function rememberPerson(person: RecentPerson): Promise<void> {
  const isOther = ({ id, identifier }: RecentPerson): boolean =>
    id !== person.id && identifier !== person.identifier;
  return update((people) => [person, ...people.filter(isOther)].slice(0, MOST));
}

export function rememberHasPassword(id: string): Promise<void> {
  return update((people) =>
    people.map((person) => (person.id === id ? { ...person, hasPassword: true } : person)),
  );
}

export function forgetPeople(which: (person: RecentPerson) => boolean): Promise<void> {
  return update((people) => people.filter((person) => !which(person)));
}

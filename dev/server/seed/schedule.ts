import { dayOf, daysBetween, dayStart, plusDays, weekStart } from '@vialdesk/domain/calendar';
import { readAllNotifications } from '@vialdesk/domain/contracts/notifications';
import { millisecondsInHour, millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { closeDrawer } from './desk-stories';
import { disposal, payout, wastes } from './network-stories';
import type { Acts, Scene, Story } from './story';
import { visit, type Plot } from './visit-stories';

const days = (count: number): number => count * minutesInDay;

/** What gives every screen something to show, by the minutes before now at which each begins. */
const featuredVisits: [number, Plot][] = [
  [days(74), { patient: 'Suresh Patil', tests: ['VITD', 'LIPID', 'KFT'], pays: 'nothing' }],
  [days(41), { patient: 'Anjali Banerjee', tests: ['VITD', 'B12', 'IRON'], pays: 'nothing' }],
  [days(20), { tests: ['ELEC'], twist: 'panic', pays: 'cheque' }],
  [days(19), { patient: 'मीरा अय्यर', tests: ['B12'], pays: 'half' }],
  [days(12), { patient: 'Gurpreet Singh', twist: 'bad sample', pays: 'half' }],
  [days(8), { pays: 'to the owner' }],
  [days(6), { twist: 'no-show' }],
  [days(5), { tests: ['VITD', 'B12', 'CRP'], pays: 'bouncing cheque' }],
  [days(4), { tests: ['ELEC', 'KFT'], twist: 'panic' }],
  [days(3), { pays: 'cheque' }],
  [days(2), { pays: 'post-dated cheque' }],
  [days(1.2), { pays: 'cheque' }],
  [days(1), { tests: ['VITD'], stopsAt: 'processing' }],
  [560, { patient: 'Farida Shaikh', tests: ['LIPID', 'HBA1C'], stopsAt: 'qc' }],
  [340, { patient: 'முருகன் செல்வம்', tests: ['KFT'], twist: 'correction' }],
  [320, { patient: 'Deepa Menon', tests: ['TFT'], twist: 'withdrawal' }],
  [230, { patient: 'लक्ष्मी देवी', tests: ['CBC', 'LFT', 'URINE'], pays: 'twice' }],
  [215, { pays: 'half' }],
  [200, { pays: 'to the owner' }],
  [190, { answer: 'none' }],
  [180, { tests: ['CBC', 'ESR'], stopsAt: 'qc' }],
  [150, { patient: 'Meera Iyer', tests: ['CBC', 'ELEC'], stopsAt: 'processing', pays: 'half' }],
  [130, { tests: ['URINE', 'HBSAG', 'CRP'], stopsAt: 'processing' }],
  [120, { tests: ['PT'], twist: 'bad sample', stopsAt: 'recollect' }],
  [105, { patient: 'Ravi K', tests: ['ELEC'], twist: 'panic', stopsAt: 'processing' }],
  [80, { tests: ['ABG'], stopsAt: 'verified' }],
  [70, { patient: 'Joseph D’Souza', tests: ['TFT'], stopsAt: 'received' }],
  [60, { stopsAt: 'received' }],
  [30, { patient: 'Imran Khan', tests: ['LFT'], stopsAt: 'awaiting' }],
  [20, { stopsAt: 'awaiting', prepaid: true }],
  [5, { patient: 'Kavya Reddy', tests: ['CBC', 'VITD'], answer: 'none' }],
  [1, { answer: 'none' }],
];

function* ordinaryDay(scene: Scene, day: string, age: number): Generator<Story> {
  const { chance } = scene;
  const at = (hour: number): number => dayStart(day).getTime() + hour * millisecondsInHour;
  const visits = age < 10 ? chance.whole(5, 9) : chance.whole(1, 3);
  for (let made = 0; made < visits; made++) {
    const acts = visit(scene, {
      answer: chance.happens(0.03) ? 'reject' : undefined,
      prepaid: chance.happens(0.15),
      pays: chance.happens(0.08) ? chance.pick(['half', 'nothing'] as const) : 'in full',
      twist: chance.happens(0.04) ? 'bad sample' : undefined,
    });
    yield { at: at(chance.between(6.5, 17)), acts };
  }
  yield { at: at(20), acts: closeDrawer(scene, scene.desks[0]) };
  yield { at: at(20.2), acts: closeDrawer(scene, scene.desks[1]) };
  if (day === weekStart(day)) yield { at: at(10), acts: payout(scene, age >= 7 && age < 14) };
}

/** Staff keep up with their feeds, so only the last two hours are unread. */
async function* readFeeds({ owner, technicians, desks }: Scene): Acts {
  for (const person of [owner, ...technicians, ...desks]) {
    await person(readAllNotifications, {});
    yield 1;
  }
}

/** Everything that began in the sample lab between two moments. */
export function storiesBetween(scene: Scene, since: number, now: number): Story[] {
  const ago = (minutes: number): number => now - minutes * millisecondsInMinute;
  const stories: Story[] = [
    ...featuredVisits.map(([minutes, plot]) => ({ at: ago(minutes), acts: visit(scene, plot) })),
    { at: ago(days(16)), acts: disposal(scene, wastes[0], 'approved') },
    { at: ago(days(9)), acts: disposal(scene, wastes[2], 'rejected') },
    { at: ago(days(7)), acts: closeDrawer(scene, scene.owner) },
    { at: ago(days(1)), acts: disposal(scene, wastes[0], 'pending') },
    { at: ago(240), acts: disposal(scene, wastes[1], 'pending') },
    { at: ago(120), acts: readFeeds(scene) },
    { at: ago(90), acts: disposal(scene, wastes[2], 'no photo') },
  ];
  for (let day = dayOf(since); day <= dayOf(now); day = plusDays(day, 1)) {
    stories.push(...ordinaryDay(scene, day, daysBetween(day, dayOf(now))));
  }
  return stories.filter((story) => story.at > since);
}

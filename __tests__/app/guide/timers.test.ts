import { formatCountdown, secondsLeft } from '../../../src/domain/timers';
import { createTimers } from '../../../src/services/timers';
import { MapNotifier } from '../../support/mapNotifier';
import { MINUTE, NOW, stopTheClock } from './signedIn';

stopTheClock();

function start() {
  const notifier = new MapNotifier();
  return { notifier, timers: createTimers(notifier) };
}

test('30 minutes, with the phone locked for 12, leaves 18', async () => {
  const { timers } = start();
  await timers.start('meal');
  const session = timers.state('meal').session!;
  expect(formatCountdown(secondsLeft(session, NOW + 12 * MINUTE))).toBe(
    '18:00',
  );
  expect(secondsLeft(session, NOW + 31 * MINUTE)).toBe(0);
  expect(secondsLeft(session, NOW - MINUTE)).toBe(1800);
});

test.each([
  ['meal', 30, 5, 120],
  ['chew', 20, 5, 60],
] as const)(
  'the %s timer starts at %i and stays from %i to %i',
  (kind, usual, min, max) => {
    const { timers } = start();
    expect(timers.state(kind).length).toBe(usual);
    timers.setLength(kind, min - 1);
    expect(timers.state(kind).length).toBe(min);
    timers.setLength(kind, max + 1);
    expect(timers.state(kind).length).toBe(max);
  },
);

test('a countdown of an hour or more shows its hours', () => {
  expect([5, 3599, 7200].map(formatCountdown)).toEqual([
    '00:05',
    '59:59',
    '2:00:00',
  ]);
});

test('the meal timer schedules an alert, and Stop cancels it however soon', async () => {
  const { timers, notifier } = start();
  await timers.start('meal');
  expect(await notifier.scheduled()).toMatchObject([
    { fireAt: NOW + 30 * MINUTE },
  ]);
  await timers.stop('meal');
  expect(await notifier.scheduled()).toEqual([]);
  await Promise.all([timers.start('meal'), timers.stop('meal')]);
  expect(await notifier.scheduled()).toEqual([]);
});

test('without the permission the meal timer runs, schedules nothing and never asks', async () => {
  const { timers, notifier } = start();
  notifier.answer = 'denied';
  await timers.start('meal');
  expect(timers.state('meal').session).not.toBeNull();
  expect(await notifier.scheduled()).toEqual([]);
  expect(notifier.timesAsked).toBe(0);
});

test('each tap counts a bite and restarts the chew timer, which schedules nothing', async () => {
  const { timers, notifier } = start();
  await timers.start('chew');
  jest.setSystemTime(NOW + 25_000);
  await timers.start('chew');
  const session = timers.state('chew').session!;
  expect([session.bites, secondsLeft(session, Date.now())]).toEqual([2, 20]);
  expect(await notifier.scheduled()).toEqual([]);
  await timers.stop('chew');
  await timers.start('chew');
  expect(timers.state('chew').session?.bites).toBe(1);
});

import { VirtualClock } from '../../../dev/simulation/VirtualClock';

it('leaves a zero-delay timer that a callback sets for the next run', () => {
  const clock = new VirtualClock();
  const callback = jest.fn();
  clock.setTimeout(() => clock.setTimeout(callback, 0), 0);

  clock.runDueTimers();

  expect(callback).not.toHaveBeenCalled();
});

it('returns an interval to its deadlines after a blocked thread', async () => {
  const clock = new VirtualClock();
  const timesMs = [];
  clock.setInterval(() => timesMs.push(clock.getMonotonicMs()), 20);

  clock.blockThread(67);
  await clock.advanceTimeMs(40);

  expect(timesMs).toEqual([67, 80, 100]);
});

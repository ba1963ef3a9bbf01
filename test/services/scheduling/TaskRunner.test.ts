import { VirtualClock } from '../../../dev/simulation/VirtualClock';
import { TaskCancelledError, TaskRunner } from '../../../src/services/scheduling/TaskRunner';

function createRunner() {
  const clock = new VirtualClock();
  const log = [];
  function* runSlowSteps(name, stepCount) {
    for (let index = 0; index < stepCount; index++) {
      clock.blockThread(7);
      log.push(name);
      yield;
    }
  }
  return { clock, log, runSlowSteps, runner: new TaskRunner(clock) };
}

it('lets a timer run between the steps of a task', async () => {
  const { clock, log, runSlowSteps, runner } = createRunner();
  clock.setTimeout(() => log.push('timer'), 5);

  await clock.waitForPromise(runner.runTask(runSlowSteps('task', 2)));

  expect(log).toEqual(['task', 'timer', 'task']);
});

it('leaves half of the thread to other work', async () => {
  const { clock, log, runSlowSteps, runner } = createRunner();
  void runner.runTask(runSlowSteps('import', 100));

  await clock.advanceTimeMs(140);

  expect(log).toHaveLength(10);
});

it('alternates between tasks', async () => {
  const { clock, log, runSlowSteps, runner } = createRunner();
  void runner.runTask(runSlowSteps('import', 2));

  await clock.waitForPromise(runner.runTask(runSlowSteps('export', 2)));

  expect(log).toEqual(['import', 'export', 'import', 'export']);
});

it('runs an urgent task first', async () => {
  const { clock, log, runSlowSteps, runner } = createRunner();
  const ordinaryTask = runner.runTask(runSlowSteps('import', 1));
  void runner.runTask(runSlowSteps('decode', 2), { isUrgent: true });

  await clock.waitForPromise(ordinaryTask);

  expect(log).toEqual(['decode', 'decode', 'import']);
});

it('rejects a cancelled task', async () => {
  const { clock, runSlowSteps, runner } = createRunner();

  const result = runner.runTask(runSlowSteps('import', 2), { signal: { aborted: true } });

  await expect(clock.waitForPromise(result)).rejects.toThrow(TaskCancelledError);
});

import { setImmediate } from 'node:timers/promises';
import {
  copyWithReadAhead,
  runWithWriteBehind,
  waitForAll,
} from '../../src/backup/concurrency';

const rejectWithError = () => Promise.reject(new Error('Injected failure'));

/** Returns an async function that appends its start and end to `events`. */
const createOperation = (events, name) => async item => {
  events.push(`${name} ${item} started`);
  await setImmediate();
  events.push(`${name} ${item} ended`);
};

describe('waitForAll', () => {
  it('rejects after the other promises have settled', async () => {
    const events = [];
    const promises = [rejectWithError(), createOperation(events, 'write')(1)];

    await expect(waitForAll(promises)).rejects.toThrow('Injected failure');

    expect(events).toEqual(['write 1 started', 'write 1 ended']);
  });
});

describe('copyWithReadAhead', () => {
  it('reads exactly one item ahead', async () => {
    const events = [];

    await copyWithReadAhead(
      [1, 2, 3],
      async item => events.push(`read ${item}`),
      async item => events.push(`write ${item}`),
    );

    expect(events).toEqual([
      'read 1',
      'read 2',
      'write 1',
      'read 3',
      'write 2',
      'write 3',
    ]);
  });
});

describe('runWithWriteBehind', () => {
  it('overlaps one write with the production of the next block', async () => {
    const events = [];

    await runWithWriteBehind(
      createOperation(events, 'write'),
      async enqueueBlock => {
        await enqueueBlock(1);
        events.push('block 2 produced');
        await enqueueBlock(2);
      },
    );

    expect(events).toEqual([
      'write 1 started',
      'block 2 produced',
      'write 1 ended',
      'write 2 started',
      'write 2 ended',
    ]);
  });

  it('rejects when the last write fails', async () => {
    await expect(
      runWithWriteBehind(rejectWithError, enqueueBlock => enqueueBlock(1)),
    ).rejects.toThrow('Injected failure');
  });

  it('waits for the pending write when produceBlocks fails', async () => {
    const events = [];

    const promise = runWithWriteBehind(
      createOperation(events, 'write'),
      enqueueBlock => enqueueBlock(1).then(rejectWithError),
    );

    await expect(promise).rejects.toThrow('Injected failure');
    expect(events).toEqual(['write 1 started', 'write 1 ended']);
  });
});

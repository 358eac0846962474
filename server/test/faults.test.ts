import {expect, test} from 'vitest';

import {breakCluster, killRepeatedly} from '../../bench/faults/crashes';
import {floodWhileOthersChat} from '../../bench/faults/crowds';
import {isPostgres} from './support/database';

// These run the built server as a process of its own, so that it can be killed.
const LONG = 180_000;

test.runIf(!isPostgres)(
  'kill -9 under load loses and doubles nothing that was acknowledged',
  async () => {
    expect((await killRepeatedly(3)).problems).toEqual([]);
  },
  LONG,
);

test.runIf(!isPostgres)(
  'floods and rubbish are refused while others keep chatting',
  async () => {
    // A slow machine sends requests no faster than the default allowance refills.
    expect((await floodWhileOthersChat('300')).problems).toEqual([]);
  },
  LONG,
);

test.runIf(isPostgres)(
  'two nodes lose nothing when one is killed and the database crashes',
  async () => {
    const {problems, failedTries} = await breakCluster();
    expect(problems).toEqual([]);
    expect(failedTries).toBeGreaterThan(0);
  },
  LONG,
);

import { randomUUID } from 'node:crypto';

import type { Repo } from '../../src/models/Repo';
import { createRepo } from '../../src/modules/storage';
import { createFaultSwitch, type FaultSwitch, injectFaults } from './faultSwitch';
import { openSqlJsDatabase, type SqlJsDatabase } from './sqlJsDatabase';

export interface TestRepo {
  repo: Repo;
  faults: FaultSwitch;
  /** Direct access, which `faults` does not affect. */
  database: SqlJsDatabase;
}

/** The real repository on sql.js. Pass another's `database.exportFile()` to simulate a restart. */
export async function createTestRepo(file?: Uint8Array): Promise<TestRepo> {
  const database = await openSqlJsDatabase(file);
  const faults = createFaultSwitch();
  const repo = createRepo(
    injectFaults(() => Promise.resolve(database), faults),
    randomUUID,
  );
  return { repo, faults, database };
}

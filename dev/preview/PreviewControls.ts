import type { Repo } from '../../src/models/Repo';
import type { StandIns } from '../standIns/createStandIns';
import type { FaultSwitch } from '../storage/faultSwitch';

export interface PreviewControls extends StandIns {
  repo: Repo;
  faults: FaultSwitch;
}

declare global {
  interface Window {
    /** Lets browser flows, and a developer's console, read and switch the stand-ins. */
    kingpost: PreviewControls;
  }
}

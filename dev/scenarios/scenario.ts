import type { AppData } from '@/domain/appData';
import type { Fakes } from '../createFakes';

/** Returns the data to store, and may put the stand-ins into a matching state. */
export type Scenario = (now: number, fakes: Fakes) => AppData;

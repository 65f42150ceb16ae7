import { Scheduler } from '@notebook/client';
import { clock } from './clock';

export const scheduler = new Scheduler(clock);

export { systemClock as clock } from '@notebook/client';

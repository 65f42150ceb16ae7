export { onChosenServer } from '@notebook/client/servers';

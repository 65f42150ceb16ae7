export { useBrowserBack as useBack } from '../useBrowserBack';

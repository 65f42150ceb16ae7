export { useBrowserBack as useBack } from '../overlays/useBrowserBack';

export { CrashBoundary } from './CrashBoundary';
export { ProfilePanel } from './ProfilePanel';

export { SeriesScreen } from './SeriesScreen';

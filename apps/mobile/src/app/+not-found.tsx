export { NotFoundScreen as default } from '../navigation/fallback-screens';

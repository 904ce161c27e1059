export { NotYetScreen as ResourcesScreen } from '../NotYetScreen';

export { NotYetScreen as CategoryScreen } from '../NotYetScreen';

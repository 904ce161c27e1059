export { NotYetScreen as ExportScreen } from '../NotYetScreen';

export { NotYetScreen as ProgramMapScreen } from '../NotYetScreen';

export { NotYetScreen as PrivacyScreen } from '../NotYetScreen';

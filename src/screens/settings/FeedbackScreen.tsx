export { NotYetScreen as FeedbackScreen } from '../NotYetScreen';

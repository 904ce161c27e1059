export { NotYetScreen as ArticleScreen } from '../NotYetScreen';

import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { articlesIn } from '../../content/articles';
import type { ScreenProps } from '../../navigation/routes';
import { ArticleCards } from './ArticleCards';

export function CategoryScreen({
  route,
}: ScreenProps<'Category'>): ReactElement {
  const { category } = route.params;
  return (
    <Screen title={category}>
      <ArticleCards articles={articlesIn(category)} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { Article } from '../../content/articles';

export function ArticleCards({
  articles,
}: {
  articles: readonly Article[];
}): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Stack>
      {articles.map(({ id, title, sourceOrg }) => (
        <Card key={id} stripe onPress={() => navigate('Article', { id })}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" tone="muted">
            Source: {sourceOrg}
          </Text>
        </Card>
      ))}
    </Stack>
  );
}

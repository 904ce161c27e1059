import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { Badge, Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row, SectionTitle } from '../../components/Layout';
import { Markdown } from '../../components/Markdown';
import { Disclaimer } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { articles } from '../../content/articles';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import { ArticleSource } from './ArticleSource';

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const { largeText } = useTheme();
  const article = articles.find(({ id }) => id === route.params.id);
  if (!article) {
    return (
      <Screen title="Article">
        <EmptyState
          icon={BookOpen}
          title="This article isn't in the app"
          detail="Go back to Resources to find another."
        />
      </Screen>
    );
  }
  return (
    <Screen title="Article">
      <Text
        role="heading"
        aria-level={2}
        variant={largeText ? 'title' : 'figure'}
      >
        {article.title}
      </Text>
      {article.appNotice !== undefined && (
        <Card>
          <Row>
            <Badge tone="highlight">From this app, not the source</Badge>
          </Row>
          <Text variant="button">{article.appNotice}</Text>
        </Card>
      )}
      <Text variant="caption" tone="muted">
        This is a summary that no clinician has reviewed. Your own care team has
        the last word.
      </Text>
      <Markdown>{article.bodyMarkdown}</Markdown>
      <SectionTitle>Source</SectionTitle>
      <ArticleSource article={article} />
      <Disclaimer />
    </Screen>
  );
}

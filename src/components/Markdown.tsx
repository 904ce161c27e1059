import type { ReactElement } from 'react';
import { StyleSheet, Text as Span } from 'react-native';
import MarkdownDisplay, {
  MarkdownIt,
  type ASTNode,
  type RenderRules,
} from 'react-native-markdown-display';
import { space } from '../theme/sizes';
import { Bullets } from './Bullets';
import { Stack } from './Layout';
import { Text } from './Text';

// Images, links and HTML are never parsed, so no text can reach the network.
const parser = MarkdownIt('zero').enable(['heading', 'list', 'emphasis']);

function wordsOf(node: ASTNode): string {
  return node.type === 'text'
    ? node.content
    : node.children.map(wordsOf).join('');
}

/** The library's own blocks have light-only colours and no roles. */
const rules: RenderRules = {
  body: (node, children) => <Stack key={node.key}>{children}</Stack>,
  heading2: node => (
    <Text
      key={node.key}
      role="heading"
      aria-level={2}
      variant="heading"
      tone="figure"
      style={styles.heading}
    >
      {wordsOf(node)}
    </Text>
  ),
  paragraph: (node, children) => <Text key={node.key}>{children}</Text>,
  bullet_list: node => (
    <Bullets key={node.key} items={node.children.map(wordsOf)} />
  ),
  textgroup: (node, children) => <Span key={node.key}>{children}</Span>,
  text: node => node.content,
};

/** Draws `##` headings, paragraphs with bold in them, and plain bullets. */
export function Markdown({ children }: { children: string }): ReactElement {
  return (
    <MarkdownDisplay markdownit={parser} rules={rules}>
      {children}
    </MarkdownDisplay>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: space.sm } });

import MarkdownIt from 'markdown-it';
import { z } from 'zod';
import { privacyPolicy } from '../../../contract/privacyPolicy';
import {
  articles,
  articlesIn,
  categories,
  searchArticles,
} from '../../../src/content/articles';

const words = z.string().min(1);
const articleSchema = z.strictObject({
  id: z.string().regex(/^[a-z]+(-[a-z]+)*$/),
  category: z.enum(categories),
  title: words,
  bodyMarkdown: words,
  sourceOrg: words,
  sourceUrls: z.array(z.url({ protocol: /^https?$/ })).min(1),
  sourceNote: words.optional(),
  appNotice: words.optional(),
  reviewedOn: z.iso.date(),
});

/** Look-alike sites carry the same text, and are not the organization's. */
const creditedOn: Record<string, RegExp> = {
  'www.niddk.nih.gov': /NIDDK/,
  'myhealth.alberta.ca': /^MyHealth\.Alberta\.ca$/,
  'rqhealth.ca': /^Regina Qu'Appelle Health Region/,
  'www.nhs.uk': /NHS/,
  'asmbs.org': /ASMBS/,
  'www.canada.ca': /^Health Canada$/,
  'www.healthlinkbc.ca': /^HealthLink BC$/,
};

it('ships 16 articles that fit the schema, each with its own id', () => {
  z.array(articleSchema).length(16).parse(articles);
  expect(new Set(articles.map(({ id }) => id)).size).toBe(16);
});

it('has several articles in every category', () => {
  expect(categories.map(name => articlesIn(name).length)).toEqual([
    4, 3, 3, 3, 3,
  ]);
});

it.each(articles)("$id credits only its address's owner", article => {
  for (const url of article.sourceUrls) {
    const [, , host] = url.split('/');
    expect(Object.keys(creditedOn)).toContain(host);
    expect(article.sourceOrg).toMatch(creditedOn[host]);
  }
});

it.each([
  ...articles,
  { id: 'the privacy policy', bodyMarkdown: privacyPolicy },
])('$id uses only the Markdown that the app draws', ({ bodyMarkdown }) => {
  const html = new MarkdownIt({ html: true }).render(bodyMarkdown);
  expect(html.match(/<(?!\/|(h2|p|ul|li|strong)>)[^>]*>/g)).toBeNull();
  // A bullet is one run of plain text.
  expect(html.match(/<li>[^<]*<(?!\/li>)/g)).toBeNull();
});

describe('search', () => {
  const idsFor = (search: string) => searchArticles(search).map(({ id }) => id);

  it('covers the titles of all categories', () => {
    expect(idsFor('gastric')).toEqual(['gastric-bypass', 'sleeve-recovery']);
  });

  it('ignores case and accents', () => {
    expect(idsFor(' PROTÉIN ')).toEqual(['fluid-and-protein']);
    expect(idsFor('bmi')).toEqual(['bmi']);
  });

  it('does not look in the text', () => {
    expect(JSON.stringify(articles)).toContain('osteoporosis');
    expect(idsFor('osteoporosis')).toEqual([]);
  });
});

import { useTranslation } from 'react-i18next';
import { Linking, Text, View } from 'react-native';
import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import { isAllowedLink } from 'rifqa-core/Markdown';
import { FONT_FAMILIES } from '../../constants/theme';
import { showToast } from '../../services/toast';
import { ScriptBlock, ScriptText } from './ScriptBlock';

// Any other syntax, HTML included, stays text.
const ENABLED_SYNTAX = [
  'blockquote',
  'emphasis',
  'escape',
  'heading',
  'hr',
  'image',
  'link',
  'linkify',
  'list',
  'newline',
  'strikethrough',
];
const HEADING_VARIANTS = {
  heading1: 'heading',
  heading2: 'strong',
  heading3: 'strong',
  heading4: 'strong',
  heading5: 'strong',
  heading6: 'strong',
};

/** Replaces each image by its description, and each hard break by a newline inside its text. */
function simplifyInlineTokens({ tokens }) {
  for (const token of tokens.flatMap((blockToken) => blockToken.children ?? [])) {
    if (token.type === 'image') Object.assign(token, { type: 'text', children: null });
    if (token.type === 'hardbreak') token.type = 'softbreak';
  }
}

const markdownParser = new MarkdownIt('zero', { linkify: true }).enable(ENABLED_SYNTAX);
markdownParser.validateLink = isAllowedLink;
markdownParser.core.ruler.push('simplify_inline_tokens', simplifyInlineTokens);

const getNodeText = (node) => (node.content ?? '') + node.children.map(getNodeText).join('');

function MarkdownLink({ url, children }) {
  const { t } = useTranslation();
  const openLink = () =>
    Linking.openURL(url).catch(() => showToast(t('markdown.linkFailed'), 'danger'));
  return (
    <Text role="link" className="text-primary underline" onPress={openLink}>
      {children}
    </Text>
  );
}

function renderBlock(node, children) {
  return (
    <ScriptBlock key={node.key} text={getNodeText(node)}>
      {children}
    </ScriptBlock>
  );
}

const renderList = (node, children) => renderBlock(node, <View className="gap-1">{children}</View>);

function renderListItem(node, children, [list]) {
  const firstNumber = Number(list.attributes.start ?? 1);
  return renderBlock(
    node,
    <View className="flex-row gap-2">
      <ScriptText variant="strong" tone="primary">
        {list.type === 'ordered_list' ? `${firstNumber + node.index}.` : '•'}
      </ScriptText>
      <View className="flex-1 gap-1">{children}</View>
    </View>,
  );
}

function renderQuote(node, children) {
  return renderBlock(
    node,
    <View className="flex-row gap-3">
      <View className="w-1 rounded-full bg-primary/40" />
      <View className="flex-1 gap-2 py-1">{children}</View>
    </View>,
  );
}

function renderTextGroup(node, children, [parent]) {
  const headingVariant = HEADING_VARIANTS[parent.type];
  return (
    <ScriptText key={node.key} variant={headingVariant} role={headingVariant && 'heading'}>
      {children}
    </ScriptText>
  );
}

function renderSpan(node, children, style) {
  return (
    <Text key={node.key} style={style}>
      {children}
    </Text>
  );
}

const RENDER_RULES = {
  ...Object.fromEntries(Object.keys(HEADING_VARIANTS).map((type) => [type, renderBlock])),
  body: (node, children) => (
    <View key={node.key} className="gap-2.5">
      {children}
    </View>
  ),
  paragraph: renderBlock,
  bullet_list: renderList,
  ordered_list: renderList,
  list_item: renderListItem,
  blockquote: renderQuote,
  hr: (node) => <View key={node.key} className="my-1 h-px bg-border" />,
  textgroup: renderTextGroup,
  text: (node) => node.content,
  softbreak: () => '\n',
  strong: (node, children) => renderSpan(node, children, { fontFamily: FONT_FAMILIES.bold }),
  em: (node, children) => renderSpan(node, children, { fontStyle: 'italic' }),
  s: (node, children) => renderSpan(node, children, { textDecorationLine: 'line-through' }),
  link: (node, children) => (
    <MarkdownLink key={node.key} url={node.attributes.href}>
      {children}
    </MarkdownLink>
  ),
};

/** Renders user-written Markdown. It runs no HTML, loads no image, and aligns each block by its script. */
export function MarkdownView({ markdown }) {
  return (
    <Markdown markdownit={markdownParser} rules={RENDER_RULES}>
      {markdown}
    </Markdown>
  );
}

import MarkdownIt from 'markdown-it';
import { trustHtml } from 'rifqa-core';
import { isAllowedLink } from 'rifqa-core/Markdown';

const DIRECTIONAL_BLOCK_TAGS = ['p', 'h3', 'ul', 'ol', 'blockquote', 'table'];

const markdown = new MarkdownIt({ html: false, breaks: true, linkify: true });
markdown.validateLink = isAllowedLink;
// An image would be loaded from another host, so only its alternative text is shown.
markdown.renderer.rules.image = (tokens, index) => markdown.utils.escapeHtml(tokens[index].content);

markdown.core.ruler.push('fit_page', ({ tokens }) => {
  for (const token of tokens) {
    // The page itself uses h1 and h2.
    if (token.type.startsWith('heading_')) token.tag = 'h3';
    // Cell alignment is a style attribute, which the content security policy blocks.
    if (token.tag === 'th' || token.tag === 'td') token.attrs = null;
    if (token.level === 0 && token.nesting === 1 && DIRECTIONAL_BLOCK_TAGS.includes(token.tag)) {
      token.attrSet('dir', 'auto');
    }
  }
});

export function renderProfileMarkdown(profileMd) {
  return trustHtml(markdown.render(profileMd));
}

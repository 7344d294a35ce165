import { documentParser } from '@tenant-housing/common/text/markdown';
import MarkdownIt from 'markdown-it';

const parser = documentParser(MarkdownIt);
const INDENT = '    ';

/** A link is followed by its address, since paper cannot be tapped. */
function plainText({ children }) {
  let address = '';
  return children
    .map((token) => {
      if (token.type === 'link_open')
        address = token.markup === 'autolink' ? '' : ` (${token.attrGet('href')})`;
      if (token.type === 'link_close') return address;
      return token.type.endsWith('break') ? '\n' : token.content;
    })
    .join('');
}

/** A document's every word as PDF blocks. Headings, list marks and table rows are kept, and emphasis is not. */
export function markdownBlocks(markdown) {
  const blocks = [];
  // For each open list, its next number, or null when it has bullets.
  const lists = [];
  let mark = '';
  let cells = [];

  function add(text, kind = 'paragraph') {
    blocks.push({ kind, text: INDENT.repeat(Math.max(0, lists.length - 1)) + mark + text });
    mark = '';
  }

  const handlers = {
    bullet_list_open: () => lists.push(null),
    ordered_list_open: (token) => lists.push(Number(token.attrGet('start') ?? 1)),
    bullet_list_close: () => lists.pop(),
    ordered_list_close: () => lists.pop(),
    list_item_open: ({ markup }) =>
      (mark += lists.at(-1) === null ? '•  ' : `${lists[lists.length - 1]++}${markup}  `),
    tr_open: () => (cells = []),
    tr_close: () => add(cells.join('  |  ')),
    fence: ({ content }) => add(content.trimEnd()),
    code_block: ({ content }) => add(content.trimEnd()),
    inline(token, { type: within }) {
      if (['th_open', 'td_open'].includes(within)) cells.push(plainText(token));
      else add(plainText(token), within === 'heading_open' ? 'heading' : 'paragraph');
    },
  };

  parser
    .parse(markdown, {})
    .forEach((token, index, tokens) => handlers[token.type]?.(token, tokens[index - 1]));
  return blocks;
}

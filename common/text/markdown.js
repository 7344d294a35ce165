/**
 * The parser of documents, for the reader and the signed copy alike. HTML stays text, a picture becomes a link to
 * it, and a link can only open a page, a mail or a call. Nothing is struck out, since the copy could not show that.
 */
export function documentParser(MarkdownIt) {
  const parser = MarkdownIt({ html: false }).disable(['image', 'strikethrough']);
  parser.validateLink = (url) => /^(https?|mailto|tel):/i.test(url);
  return parser;
}

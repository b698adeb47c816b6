import type { MarkedToken } from 'marked';
import { createParser } from '../syntax/extensions';
import { BoundedLexer } from '../syntax/lexer';
import { TASK_BOX } from '../syntax/patterns';
import type { Block } from './blocks';

const BOX = new RegExp(`${TASK_BOX.source}(?=\\s|$)`, 'g');

/**
 * Where in the note the box that was rendered with `data-task="index"` has its mark.
 * Code can hold lookalikes, so each candidate is stamped with its position before parsing.
 */
export function taskPosition({ source, from }: Block, index: number): number | undefined {
  const stamped = source.replace(BOX, (box, at: number) => `${box} @${from + at + 1}@`);
  const parser = createParser();
  const positions: number[] = [];
  void parser.walkTokens(new BoundedLexer(parser.defaults).lex(stamped), (token) => {
    const item = token as MarkedToken;
    if (item.type === 'list_item' && item.task)
      positions.push(Number(/\] @(\d+)@/.exec(item.raw)?.[1]));
  });
  return positions[index];
}

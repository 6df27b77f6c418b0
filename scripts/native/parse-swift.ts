import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

export function parseSwift(source: string): SgNode {
  return parse('swift', source).root();
}

/** Returns the 1-based lines of the syntax errors. The parser represents a missing token as an empty leaf. */
export function findSyntaxErrorLines(node: SgNode): number[] {
  const { start, end } = node.range();
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && start.index === end.index);
  return isError ? [start.line + 1] : node.children().flatMap(findSyntaxErrorLines);
}

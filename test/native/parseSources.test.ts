import { readFileSync } from 'node:fs';
import { setFlagsFromString } from 'node:v8';
import { Language, Parser, type Node } from 'web-tree-sitter';
import { findSourceFiles, readSourceFile } from './findSourceFiles';

const GRAMMARS = [
  { name: 'swift', extension: '.swift', invalidSource: 'func start( {' },
  { name: 'kotlin', extension: '.kt', invalidSource: 'fun start( {' },
];

// V8 would optimise the large grammars in the background, which delays the process's exit.
setFlagsFromString('--liftoff-only');

function getErrorLocations(node: Node): string[] {
  if (node.isError || node.isMissing) {
    return [`line ${node.startPosition.row + 1}: ${node.text.slice(0, 60)}`];
  }
  return node.children.flatMap((child) => (child?.hasError ? getErrorLocations(child) : []));
}

describe.each(GRAMMARS)('$name', ({ name, extension, invalidSource }) => {
  let parser: Parser;

  beforeAll(async () => {
    await Parser.init();
    const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${name}.wasm`);
    parser = new Parser();
    parser.setLanguage(await Language.load(new Uint8Array(readFileSync(grammarPath))));
  });

  function findSyntaxErrors(source: string): string[] {
    // The Swift grammar predates macros. Without its `#`, a preview is an ordinary call.
    const tree = parser.parse(source.replaceAll('#Preview', 'Preview'));
    if (!tree) throw new Error(`The ${name} parser returned no tree`);
    const { rootNode } = tree;
    const locations = getErrorLocations(rootNode);
    return rootNode.hasError && locations.length === 0 ? ['unknown line'] : locations;
  }

  test('the parser rejects invalid source', () => {
    expect(findSyntaxErrors(invalidSource)).not.toEqual([]);
  });

  test.each(findSourceFiles(extension))('%s parses', (file) => {
    expect(findSyntaxErrors(readSourceFile(file))).toEqual([]);
  });
});

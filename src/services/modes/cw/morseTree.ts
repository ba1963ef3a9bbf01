import { getMorseCode } from './morse';

/**
 * The relative frequency of each symbol. The steps are small, so that the rare letters of a callsign
 * are not turned into common ones.
 */
const SYMBOL_WEIGHTS: readonly (readonly [symbols: string, weight: number])[] = [
  ['E T A O N I R S', 5],
  ['B C D F G H K L M P Q U W Y 5 9', 2.5],
  ['J V X Z 0 1 2 3 4 6 7 8 = ?', 1.2],
  ['. , / <AR> <KN> <SK>', 0.5],
  ['- <BK> <AS> <HH>', 0.1],
  [`" ' ) : @ <KA> <VE> <SOS>`, 0.03],
];
/** Stands for a sequence of elements that is no Morse character. */
const UNKNOWN_SYMBOL = '*';
const UNKNOWN_WEIGHT = 0.004;

/** A sequence of elements. */
export interface MorseNode {
  symbol: string;
  /** The weight of this sequence as a whole symbol. */
  symbolWeight: number;
  /** The weight of all symbols that begin with this sequence. */
  prefixWeight: number;
  dit?: MorseNode;
  dah?: MorseNode;
}

function createNode(weight = UNKNOWN_WEIGHT): MorseNode {
  return { symbol: UNKNOWN_SYMBOL, symbolWeight: weight, prefixWeight: 2 * weight };
}

export function getChildNode(node: MorseNode, element: 'dit' | 'dah'): MorseNode {
  return node[element] ?? createNode(Math.min(UNKNOWN_WEIGHT, node.prefixWeight / 6));
}

/** Returns the root of the code tree: the empty sequence. */
export function createMorseTree(): MorseNode {
  const root = createNode();
  for (const [symbols, weight] of SYMBOL_WEIGHTS) {
    for (const symbol of symbols.split(' ')) {
      let node = root;
      root.prefixWeight += weight;
      for (const element of getMorseCode(symbol)) {
        node = node[element === '.' ? 'dit' : 'dah'] ??= createNode();
        node.prefixWeight += weight;
      }
      node.symbol = symbol;
      node.symbolWeight = weight;
    }
  }
  return root;
}

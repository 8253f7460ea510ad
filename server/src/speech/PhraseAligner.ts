import { getGapCost, getSubstitutionCosts } from './phonemes';
import type { PhraseNode } from './phraseTries';

/** Alignments that cost this many nats more than the best one are dropped. */
const COST_MARGIN = 8.5;

interface Alignment<Origin> {
  node: PhraseNode;
  /** The cost of the origin and of the edits since, without the phrase's own cost. */
  cost: number;
  origin: Origin;
}

/** Aligns heard phonemes with every phrase of some tries at once, as a pruned edit distance. */
export class PhraseAligner<Origin> {
  alignments: Alignment<Origin>[] = [];
  /** The lowest total cost that any of `alignments` can still reach. */
  private lowestCost = Infinity;
  /** The position of each node in `alignments`. Entries of earlier steps are left in place. */
  private readonly positions: Uint32Array;

  constructor(nodeCount: number) {
    this.positions = new Uint32Array(nodeCount);
  }

  startPhrases(root: PhraseNode, cost: number, origin: Origin): void {
    const maxCost = Math.min(this.lowestCost, cost + root.minCost) + COST_MARGIN;
    if (cost + root.minCost <= maxCost) {
      this.addAlignment(root, cost, origin, maxCost);
    }
  }

  clearAlignments(): void {
    this.alignments = [];
    this.lowestCost = Infinity;
  }

  consumePhoneme(heard: string): void {
    const { alignments } = this;
    const maxCost = this.lowestCost + COST_MARGIN;
    const insertionCost = getGapCost('insertion', heard);
    const substitutionCosts = getSubstitutionCosts(heard);
    this.clearAlignments();
    for (const { node, cost, origin } of alignments) {
      if (cost + insertionCost + node.minCost <= maxCost) {
        this.addAlignment(node, cost + insertionCost, origin, maxCost);
      }
      for (const child of node.children) {
        const childCost = cost + (substitutionCosts[child.phonemeIndex] ?? Infinity);
        if (childCost + child.minCost <= maxCost) {
          this.addAlignment(child, childCost, origin, maxCost);
        }
      }
    }
  }

  /** Records an alignment at `node`, and those that follow from it when phonemes go unheard. */
  private addAlignment(node: PhraseNode, cost: number, origin: Origin, maxCost: number): void {
    const position = this.positions[node.id] ?? 0;
    const existing = position < this.alignments.length ? this.alignments[position] : undefined;
    if (existing?.node !== node) {
      this.positions[node.id] = this.alignments.push({ node, cost, origin }) - 1;
    } else if (cost < existing.cost) {
      existing.cost = cost;
      existing.origin = origin;
    } else {
      return;
    }
    this.lowestCost = Math.min(this.lowestCost, cost + node.minCost);
    for (const child of node.children) {
      if (cost + child.deletionCost + child.minCost <= maxCost) {
        this.addAlignment(child, cost + child.deletionCost, origin, maxCost);
      }
    }
  }
}

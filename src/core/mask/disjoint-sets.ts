const INITIAL_CAPACITY = 1024;

/** Union-find over weighted elements, which are numbered in the order in which they are added. */
export class DisjointSets {
  /** An element's parent, or for a root, the negated weight of its set. */
  private entries = new Int32Array(INITIAL_CAPACITY);
  elementCount = 0;

  addElement(weight: number): void {
    if (this.elementCount === this.entries.length) {
      const entries = new Int32Array(this.elementCount * 2);
      entries.set(this.entries);
      this.entries = entries;
    }
    this.entries[this.elementCount++] = -weight;
  }

  findRoot(element: number): number {
    const { entries } = this;
    let root = element;
    while (entries[root] >= 0) root = entries[root];
    if (root !== element) entries[element] = root;
    return root;
  }

  mergeSets(firstElement: number, secondElement: number): void {
    const { entries } = this;
    // Most merges are of siblings, and without a JIT the two calls below are most of their cost.
    if (entries[firstElement] >= 0 && entries[firstElement] === entries[secondElement]) return;
    const firstRoot = this.findRoot(firstElement);
    const secondRoot = this.findRoot(secondElement);
    if (firstRoot === secondRoot) return;
    const heavierRoot = entries[firstRoot] <= entries[secondRoot] ? firstRoot : secondRoot;
    const lighterRoot = heavierRoot === firstRoot ? secondRoot : firstRoot;
    entries[heavierRoot] += entries[lighterRoot];
    entries[lighterRoot] = heavierRoot;
  }

  /** Returns the weight of the set whose root is `element`, or 0 when `element` is not a root. */
  getRootWeight(element: number): number {
    return Math.max(-this.entries[element], 0);
  }
}

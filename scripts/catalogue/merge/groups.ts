import { groupBy, type NonEmpty } from '../collections';

/** Disjoint sets: every item starts alone. */
export class Groups<T> {
  private readonly parents = new Map<T, T>();

  rootOf(item: T): T {
    const path: T[] = [];
    let root = item;
    for (let next = this.parents.get(root); next; next = this.parents.get(root)) {
      path.push(root);
      root = next;
    }
    for (const step of path) this.parents.set(step, root);
    return root;
  }

  join(a: T, b: T): void {
    const [kept, joining] = [this.rootOf(a), this.rootOf(b)];
    if (kept !== joining) this.parents.set(joining, kept);
  }

  split(items: T[]): NonEmpty<T>[] {
    return [...groupBy(items, (item) => [this.rootOf(item)]).values()];
  }
}

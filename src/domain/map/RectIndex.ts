import { doRectsIntersect, type Rect } from './geometry';

/** More columns than any hall has, so that a row and a column make one key. */
const COLUMN_COUNT = 4096;

/** A spatial hash that tests a rectangle against its neighbors only. */
export class RectIndex {
  private readonly cells = new Map<number, Set<Rect>>();

  constructor(private readonly cellSize: number) {}

  addRect(rect: Rect): void {
    for (const key of this.listKeys(rect)) {
      this.cells.set(key, (this.cells.get(key) ?? new Set<Rect>()).add(rect));
    }
  }

  /** Removes the same object that `addRect` received. */
  removeRect(rect: Rect): void {
    for (const key of this.listKeys(rect)) {
      this.cells.get(key)?.delete(rect);
    }
  }

  intersectsRect(rect: Rect): boolean {
    for (const key of this.listKeys(rect)) {
      for (const other of this.cells.get(key) ?? []) {
        if (doRectsIntersect(rect, other)) {
          return true;
        }
      }
    }
    return false;
  }

  private listKeys({ x, y, width, height }: Rect): number[] {
    const { cellSize } = this;
    const firstColumn = Math.floor(x / cellSize);
    const firstRow = Math.floor(y / cellSize);
    const keys: number[] = [];
    for (let row = firstRow; row * cellSize < y + height; row += 1) {
      for (
        let column = firstColumn;
        column * cellSize < x + width;
        column += 1
      ) {
        keys.push(row * COLUMN_COUNT + column);
      }
    }
    return keys;
  }
}

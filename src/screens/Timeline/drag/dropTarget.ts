/** A row's vertical extent in the list's content, in points. */
export interface RowBounds {
  y: number;
  height: number;
}

/** The index of the row at `contentY`, or null outside the rows. */
export function findRowIndex(rows: RowBounds[], contentY: number): number | null {
  const rowIndex = rows.findIndex(({ y, height }) => contentY >= y && contentY < y + height);
  return rowIndex === -1 ? null : rowIndex;
}

/**
 * The gap nearest to `contentY`, where gap `n` lies before row `n`. Null for the two gaps beside
 * the dragged row, because a drop there moves nothing.
 */
export function findGapIndex(
  rows: RowBounds[],
  contentY: number,
  draggedIndex: number,
): number | null {
  const gapIndex = rows.filter(({ y, height }) => y + height / 2 < contentY).length;
  return gapIndex === draggedIndex || gapIndex === draggedIndex + 1 ? null : gapIndex;
}

/** The row's index after a drop into `gapIndex`. */
export function getIndexAfterDrop(draggedIndex: number, gapIndex: number): number {
  return gapIndex > draggedIndex ? gapIndex - 1 : gapIndex;
}

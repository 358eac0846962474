import {Platform} from 'react-native';

export const ROW_ID = 'message-row';

/**
 * The list reuses its rows wherever they stand in the page, but a browser's Tab key and screen
 * readers follow the page. Phones go by position on screen.
 */
export function sortRowsInPage(scroller: unknown) {
  if (Platform.OS !== 'web' || !(scroller instanceof HTMLElement)) return;
  const cells = [...scroller.querySelectorAll(`[data-testid="${ROW_ID}"]`)]
    .flatMap(row => row.parentElement ?? [])
    .sort((a, b) => a.offsetTop - b.offsetTop);
  // Moving a row would take the focus from it, so the others move around that one.
  const fixed = Math.max(
    0,
    cells.findIndex(cell => cell.contains(document.activeElement)),
  );
  for (let index = fixed - 1; index >= 0; index--) {
    const [cell, below] = cells.slice(index);
    if (cell && cell.nextSibling !== below) below?.before(cell);
  }
  for (let index = fixed; index < cells.length; index++) {
    const [above, cell] = cells.slice(index);
    if (cell && cell.previousSibling !== above) above?.after(cell);
  }
}

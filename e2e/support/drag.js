/** Drags the row of the handle "Reorder <label>" above the row of `targetLabel`. */
async function dragRowAbove(page, label, targetLabel) {
  const getHandle = (rowLabel) => page.getByRole('button', { name: `Reorder ${rowLabel}`, exact: true });
  await getHandle(label).hover();
  const target = await getHandle(targetLabel).boundingBox();
  await page.mouse.down();
  // Small steps let the drag activate before the scroll view does.
  await page.mouse.move(target.x + target.width / 2, target.y, { steps: 60 });
  await page.mouse.up();
}

module.exports = { dragRowAbove };

import { expect, type Page } from '@playwright/test';

/** Scrolls the virtualized list until it mounts `lastText`, and returns all the text it showed. */
export async function scrollMaterialsList(page: Page, lastText: string) {
  const list = page.getByTestId('materials-list');
  let text = '';
  await expect
    .poll(
      async () => {
        text += await list.innerText();
        await list.evaluate((element) => (element.scrollTop += element.clientHeight));
        return text;
      },
      { intervals: [250] },
    )
    .toContain(lastText);
  return text;
}

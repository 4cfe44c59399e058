import { answerPicker } from './support/entry.js';
import { expect, expectAccessible, pdfFile, photoFile, signIn, test } from './support/index.js';
import { addClient, downloadFrom, expectPictures, press } from './support/logbook.js';

const NAVY = [0, 63, 117, 255];
const WHITE = [255, 255, 255, 255];

const sheet = (page, name) => page.getByRole('img', { name, exact: true });

/** The fixture has a navy block in the upper half of each page, and nothing below. */
async function expectDrawn(page, name) {
  const colours = (canvas) =>
    [0.3, 0.8].map((y) => [
      ...canvas.getContext('2d').getImageData(canvas.width / 2, canvas.height * y, 1, 1).data,
    ]);
  await expect
    .poll(() => sheet(page, name).locator('canvas').evaluate(colours))
    .toEqual([NAVY, WHITE]);
}

async function openAsClient({ page, firm, site }, file, fields) {
  const { id } = await firm.addDocument(site.building, { file, ...fields });
  await signIn(page, await addClient(firm, site), `/documents/${id}`);
}

async function startUpload({ page, firm, site }, file) {
  await signIn(page, firm.planner, `/buildings/${site.building.id}/documents`);
  await expect(page.getByText('No documents yet')).toBeVisible();
  await answerPicker(page, page.getByRole('button', { name: 'Upload document' }), file);
  return page.getByRole('dialog', { name: 'Upload document' });
}

test('Acceptance check 11: a planner uploads a PDF report, and it renders for the client', async ({
  page,
  firm,
  site,
  openAs,
}) => {
  const dialog = await startUpload({ page, firm, site }, await pdfFile());
  await expect(dialog.getByRole('textbox', { name: 'Title' })).toHaveValue('report');
  await dialog.getByRole('textbox', { name: 'Title' }).fill('Inspection <i>2027</i>');
  await press(dialog, 'Upload');
  await expect(dialog.getByText('Choose a category')).toBeVisible();
  await expectAccessible(page);
  await dialog.getByRole('combobox', { name: 'Category' }).selectOption({ label: 'Report' });
  await press(dialog, 'Upload');
  await expect(page.getByTestId('document-card')).toContainText('Inspection <i>2027</i>');

  const client = await openAs(await addClient(firm, site));
  await client.getByText('Mill House').click();
  await client.getByRole('tab', { name: 'Documents' }).click();
  await expect(client.getByTestId('document-card')).toContainText('Report');
  await expect(client.getByRole('button', { name: /^(Upload|Delete)/ })).toHaveCount(0);
  await expectAccessible(client);
  await client.getByTestId('document-card').click();
  await expectDrawn(client, 'Page 1 of 1');
  await expectAccessible(client);
});

test('a long PDF draws the pages near the view, zooms in place and downloads', async ({
  page,
  firm,
  site,
}) => {
  const file = await pdfFile({ pages: 40 });
  await openAsClient({ page, firm, site }, file, { title: 'Łódź: 1/2' });
  await expectDrawn(page, 'Page 1 of 40');

  await sheet(page, 'Page 30 of 40').evaluate((element) => element.scrollIntoView());
  await expectDrawn(page, 'Page 30 of 40');
  await expect(page.getByText('Page 30 of 40')).toBeVisible();
  expect(await page.locator('canvas').count()).toBeLessThan(5);

  const canvas = sheet(page, 'Page 30 of 40').locator('canvas');
  const width = await canvas.evaluate((element) => element.width);
  await press(page, 'Zoom in');
  await expect(canvas).toHaveJSProperty('width', width * 1.5);
  await expect(page.getByText('Page 30 of 40')).toBeVisible();

  const saved = await downloadFrom(page, () => press(page, 'Download'));
  expect(saved.name).toBe('Łódź 1 2.pdf');
  expect(saved.buffer.equals(file.buffer)).toBe(true);
});

test('a locked PDF asks for its password', async ({ page, firm, site }) => {
  await openAsClient({ page, firm, site }, await pdfFile({ userPassword: ' open sesame' }));
  const password = page.getByLabel('Document password');
  await password.fill('guess');
  await press(page, 'Open');
  await expect(page.getByText('That password does not open this PDF')).toBeVisible();
  await expectAccessible(page);

  await password.fill(' open sesame');
  await password.press('Enter');
  await expectDrawn(page, 'Page 1 of 1');
});

test('a damaged PDF says so, and can still be downloaded', async ({ page, firm, site }) => {
  const buffer = Buffer.from(`%PDF-1.4\n${'not a page '.repeat(200)}\n%%EOF\n`);
  await openAsClient({ page, firm, site }, { ...(await pdfFile()), buffer });
  await expect(page.getByText('This file cannot be shown here')).toBeVisible();
  const button = page.getByRole('main').getByRole('button', { name: 'Download' });
  expect((await downloadFrom(page, () => button.click())).buffer.equals(buffer)).toBe(true);
});

test('a picture opens and zooms', async ({ page, firm, site }) => {
  await openAsClient({ page, firm, site }, await photoFile(), { title: 'Riser' });
  const zoomIn = page.getByRole('button', { name: 'Zoom in' });
  await zoomIn.waitFor();
  await expectPictures(page.getByRole('main'), 1);
  const widthNow = async () => (await page.getByAltText('Riser').boundingBox()).width;
  const fitted = await widthNow();
  await zoomIn.click();
  await expect.poll(widthNow).toBeCloseTo(fitted * 2, 0);
  await expectAccessible(page);
});

test('a file that is no document is refused, and the form keeps what was typed', async ({
  page,
  firm,
  site,
}) => {
  const buffer = Buffer.from('<html><body>A page</body></html>');
  const dialog = await startUpload({ page, firm, site }, { ...(await pdfFile()), buffer });
  await dialog.getByRole('textbox', { name: 'Title' }).fill('Fire strategy');
  await dialog.getByRole('combobox', { name: 'Category' }).selectOption({ label: 'Other' });
  await press(dialog, 'Upload');
  await expect(dialog.getByRole('alert')).toContainText('PDF');
  await expect(dialog.getByRole('textbox', { name: 'Title' })).toHaveValue('Fire strategy');
});

test('a planner deletes a document', async ({ page, firm, site }) => {
  const { fileUrl } = await firm.addDocument(site.building);
  await signIn(page, firm.planner, `/buildings/${site.building.id}/documents`);
  await press(page, 'Delete Annual inspection');
  await press(page.getByRole('dialog'), 'Delete');
  await expect(page.getByText('No documents yet')).toBeVisible();
  expect((await firm.planner.api.send('GET', fileUrl)).status).toBe(404);
});

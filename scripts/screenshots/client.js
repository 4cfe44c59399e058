export async function tour({ page, shoot }) {
  const tab = (name) => page.getByRole('tab', { name }).click();
  const back = () => page.getByRole('button', { name: 'Back' }).click();

  const hospital = page.getByText('Riverside Community Hospital');
  await hospital.waitFor();
  await shoot('buildings');

  await hospital.click();
  await page.getByText('Fire dampers').waitFor();
  await shoot('maintenance');

  await tab('Logbook');
  const finished = page.getByTestId('logbook-card').filter({ hasText: 'Finished' }).first();
  await finished.waitFor();
  await shoot('logbook');

  await finished.click();
  await page.getByRole('button', { name: 'Show on plan' }).waitFor();
  await shoot('entry');

  await back();
  await tab('Documents');
  const certificate = page.getByText('Fire alarm service certificate');
  await certificate.waitFor();
  await shoot('documents');

  await certificate.click();
  await page.locator('canvas').waitFor();
  await shoot('viewer');
}

/** Clicks the last match, which is the one in the topmost dialog or sheet. */
export function clickControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last().click();
}

/** Clicks a button of the confirm dialog or sheet that is open or about to open. */
export function clickDialogButton(page, name) {
  return clickControl(page.getByRole('dialog'), name);
}

export function fillField(page, label, text) {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator('input:visible, textarea:visible'))
    .fill(text);
}

/** Screens under the current one stay in the page, so text lookups must skip hidden matches. */
export function findText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

/** `file` is a path or `{ name, mimeType, buffer }`. */
export async function chooseFile(page, buttonName, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickControl(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}

/** Renders the document that the app sent to the print dialog as a PDF at `outputPath`. */
export async function savePrintedPdf(page, outputPath) {
  const html = await page.locator('#print-frame').getAttribute('srcdoc');
  const printPage = await page.context().newPage();
  // The document must be on the app's origin to load its fonts.
  await printPage.route('**/printed-document', (route) =>
    route.fulfill({ contentType: 'text/html', body: html }),
  );
  await printPage.goto('/printed-document');
  await printPage.evaluate(() => document.fonts.ready);
  await printPage.pdf({ path: outputPath, preferCSSPageSize: true, printBackground: true });
  await printPage.close();
  return html;
}

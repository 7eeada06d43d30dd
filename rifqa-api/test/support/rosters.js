import ExcelJS from 'exceljs';
import { buildFormData } from '../../../dev/httpClient.js';

/** `sheets` maps each sheet's name to its rows. `editWorkbook` runs before the workbook is written. */
export async function buildWorkbook(sheets, editWorkbook) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  editWorkbook?.(workbook);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

function uploadRoster(admin, path, content, options) {
  return admin.api.post(path, buildFormData({ ...options, file: Buffer.from(content) }));
}

export const previewRoster = (admin, content, options) =>
  uploadRoster(admin, '/people/import?preview=true', content, options);

export const importRoster = (admin, content, options) =>
  uploadRoster(admin, '/people/import', content, options);

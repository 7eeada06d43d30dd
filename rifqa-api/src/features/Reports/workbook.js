import { PassThrough } from 'node:stream';
import { buffer as readBuffer } from 'node:stream/consumers';
import ExcelJS from 'exceljs';

// The '@' format keeps a cell that starts with "=" as text even after it is edited.
const COLUMN_TYPES = {
  text: { width: 30, numFmt: '@' },
  shortText: { width: 18, numFmt: '@' },
  integer: { width: 12, numFmt: '#,##0' },
  riyals: { width: 16, numFmt: '#,##0.00' },
  date: { width: 14, numFmt: 'yyyy-mm-dd' },
  dateTime: { width: 18, numFmt: 'yyyy-mm-dd hh:mm' },
};

function toCellValue({ key, type, valueLabels }, row, language) {
  if (valueLabels) return valueLabels[row[key]][language];
  return type === 'riyals' ? Number(row[key]) : row[key];
}

/** Returns an xlsx file of one sheet. `batches` is an async iterable of arrays of rows. */
export async function writeWorkbook({ title, columns }, language, batches) {
  const stream = new PassThrough();
  const contentPromise = readBuffer(stream);
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  const worksheet = workbook.addWorksheet(title[language], {
    views: [{ state: 'frozen', ySplit: 1, rightToLeft: language === 'ar' }],
  });
  worksheet.columns = columns.map(({ header, type }) => ({
    header: header[language],
    width: COLUMN_TYPES[type].width,
  }));
  worksheet.getRow(1).font = { bold: true };
  worksheet.autoFilter = { from: 'A1', to: { row: 1, column: columns.length } };

  // ExcelJS caches styles by object identity, so the cells of a column share one object.
  const cellStyles = columns.map(({ type }) => ({ numFmt: COLUMN_TYPES[type].numFmt }));
  for await (const rows of batches) {
    for (const row of rows) {
      const sheetRow = worksheet.addRow(
        columns.map((column) => toCellValue(column, row, language)),
      );
      sheetRow.eachCell((cell, columnNumber) => {
        cell.style = cellStyles[columnNumber - 1];
      });
      sheetRow.commit();
    }
  }
  await workbook.commit();
  return contentPromise;
}

import {
  createDefaultDocumentSetting,
  formatDocumentNumber,
  renderQuantityListHtml,
} from '@tallybay/domain';
import { findDocumentSetting } from '../../database/masterQueries';
import { listCountedSerials } from '../../database/scans';
import { selectTerminal } from '../auth/authSlice';
import { defineAsyncThunk } from '../defineThunk';
import { groupByStore, listSummaryRows } from '../inspections/summary';
import { refuseUnless, requireInspection } from '../preconditions';
import { selectSettings } from '../settings/settingsSlice';

/** Returns the customer's setting, or the default on the terminal's paper. */
export function getDocumentSetting({ database, getState }, { customerId }) {
  return (
    findDocumentSetting(database, customerId) ??
    createDefaultDocumentSetting(selectSettings(getState()).defaultPaper)
  );
}

function listPrintedRows(database, inspection, { showSerials }) {
  const serialsByStoreId = groupByStore(
    showSerials ? listCountedSerials(database, inspection.id) : [],
    'serial',
  );
  return listSummaryRows(database, inspection).map(row => ({
    ...row,
    serials: serialsByStoreId.get(row.id) ?? [],
  }));
}

/** `layout` overrides the layout of the customer's document setting. */
export const createQuantityListPdf = defineAsyncThunk(
  async (context, { inspectionId, layout }) => {
    const { database, getState, pdfExporter } = context;
    const inspection = requireInspection(context, inspectionId);
    const terminal = selectTerminal(getState());
    const setting = getDocumentSetting(context, inspection);
    const documentNumber = formatDocumentNumber(inspectionId);

    const html = renderQuantityListHtml({
      documentSetting: { ...setting, layout: layout ?? setting.layout },
      organizationName: terminal.orgName,
      terminalName: terminal.name,
      customerName: inspection.customerName,
      shipDate: inspection.shipDate,
      memo: inspection.memo,
      differenceReason: inspection.differenceReason,
      documentNumber,
      revision: inspection.revision,
      isDraft: inspection.state === 'open',
      hasPlan: inspection.planId !== null,
      printedAt: new Date(),
      storeRows: listPrintedRows(database, inspection, setting),
    });
    const filePath = await pdfExporter.createPdf({
      html,
      paper: setting.paper,
      fileName: `quantity-list-${inspection.shipDate}-${documentNumber}`,
    });
    return { filePath };
  },
  'pdfFailed',
);

// The print dialog doesn't distinguish "no printer" from a cancellation.
export const printQuantityList = defineAsyncThunk(
  async ({ pdfExporter }, filePath) => {
    refuseUnless(await pdfExporter.printPdf(filePath), 'printIncomplete');
  },
  'printIncomplete',
);

export const shareQuantityList = defineAsyncThunk(
  async ({ pdfExporter }, filePath) => {
    await pdfExporter.sharePdf(filePath);
  },
  'shareFailed',
);

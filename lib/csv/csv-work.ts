import { exportCsv } from './export-csv';
import { importCsv } from './import-csv';

/** Loaded on demand as one: Metro moves what two lazy web chunks share into the first download. */
export const csvWork = { exportCsv, importCsv };

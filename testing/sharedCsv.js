import { parse } from 'csv-parse/sync'

/** The rows of a file from `phone.sharedFiles()`, by column name, as a CSV reader other than the app's gives them. */
export const rowsOf = ({ base64 }) => parse(Buffer.from(base64, 'base64'), { bom: true, columns: true })

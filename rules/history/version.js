/** The version of history's stored weeks. Rows only ever gain columns at their end, so earlier versions read as they are. */
export const HISTORY_VERSION = 1

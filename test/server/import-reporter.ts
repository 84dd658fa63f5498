/** Keeps what an import reports, as reasons by line. */
export function createRecordingReporter() {
  const reasons = {};
  const record = (lines, reason) => (reasons[lines.first] = reason);
  return { reasons, skipped: record, leftWithoutMap: record, foundHeader() {}, reached() {} };
}

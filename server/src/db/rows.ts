/** For statements that always give one row, such as an insert with `returning`. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('The statement returned no row.');
  return row;
}

export function byId<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

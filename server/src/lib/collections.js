export const indexBy = (rows, column) => new Map(rows.map((row) => [row[column], row]));

/** Gives a function from a value of `column` to the rows that have it. */
export function groupBy(rows, column) {
  const groups = new Map();
  for (const row of rows) {
    const group = groups.get(row[column]);
    if (group) group.push(row);
    else groups.set(row[column], [row]);
  }
  return (value) => groups.get(value) ?? [];
}

export const pluck = (rows, column) => [...new Set(rows.map((row) => row[column]))].filter(Boolean);

export const chunks = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );

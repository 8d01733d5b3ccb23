/** Whether every word of `searchText` occurs in one of `fields`, ignoring case. */
export function matchesSearch(
  searchText: string,
  ...fields: (string | undefined)[]
): boolean {
  const text = fields.join(' ').toLowerCase();
  return searchText
    .toLowerCase()
    .split(/\s+/)
    .every(word => text.includes(word));
}

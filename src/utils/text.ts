/** Joins the non-empty parts of a subtitle: "1010 · Dec 2026". */
export function joinDetails(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

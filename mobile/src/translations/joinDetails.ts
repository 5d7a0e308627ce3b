/** Joins the present values into one line, such as "Tomato · Ramesh Patil". */
export const joinDetails = (details: (string | null)[]): string =>
  details.filter(Boolean).join(' · ');

/** The product's mark on a 64 by 64 grid: a transit line from home to a pin. */
export const MARK = {
  line: { d: "M13 35v6a9 9 0 0 0 9 9h17", strokeWidth: 5 },
  /** Home, the stop under the pin, and the pin with its hole. */
  shapes: {
    d: "M13 28a5 5 0 1 0 0 10a5 5 0 1 0 0-10zM40 45a5 5 0 1 0 0 10a5 5 0 1 0 0-10zM40 42c-4-4-13-11-13-20a13 13 0 0 1 26 0c0 9-9 16-13 20zM40 17a5 5 0 1 0 0 10a5 5 0 1 0 0-10z",
    fillRule: "evenodd",
  },
} as const;

/** The product's mark on a 64 by 64 grid: a transit line from home (a dot) to a job (a ringed stop). */
export const MARK = {
  line: { d: "M16 46h4a7 7 0 0 0 5-2l11-13", strokeWidth: 6 },
  home: { cx: 15, cy: 46, r: 6 },
  stop: { cx: 42, cy: 24, r: 9.5, strokeWidth: 6 },
} as const;

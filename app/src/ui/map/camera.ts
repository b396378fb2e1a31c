import type { JobMapProps } from "./props";

export const ZOOMS = { min: 3, max: 18 };
export const MOVE_MILLISECONDS = 400;
const MARGIN = 16;

export const fitPadding = ({ top = 0, bottom = 0 }: JobMapProps["inset"] = {}) => ({
  top: top + MARGIN,
  bottom: bottom + MARGIN,
  left: MARGIN,
  right: MARGIN,
});

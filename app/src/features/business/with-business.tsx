import type { ReactNode } from "react";
import type { OutputOf } from "../../api/procedures";
import { useRead } from "../../api/reads";
import { QueryWait } from "../../ui/query-state";
import { Screen } from "../../ui/screen";

export type Business = NonNullable<OutputOf<"business.get">["business"]>;

/** All that a change to the business can alter. */
export const BUSINESS_READS = ["account.get", "business.get", "postings.mine", "postings.own"] as const;

/** Holds a screen back until the business is known. */
export function WithBusiness({ children }: { children(business: Business): ReactNode }) {
  const read = useRead("business.get", {});
  if (read.data?.business) return children(read.data.business);
  return (
    <Screen>
      <QueryWait query={read} shape="page" />
    </Screen>
  );
}

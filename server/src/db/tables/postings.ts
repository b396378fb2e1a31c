import type { JobText } from "@local-job-map/core/contract/job-text";
import type { Category, EmploymentType, MinimumAge, Shift } from "@local-job-map/core/rules/job-terms";
import type { PayType } from "@local-job-map/core/rules/pay";
import type { PostingStatus } from "@local-job-map/core/rules/posting-status";
import type { ServiceAreaId } from "@local-job-map/core/rules/service-areas";
import type { JSONColumnType } from "kysely";

/** A version of a posting as seekers read it, with pay in cents. */
export type StoredJobText = Omit<JobText, "payMin" | "payMax"> & { payMinCents: number; payMaxCents: number | null };

export interface PostingTables {
  employers: { id: string; userId: string; businessName: string; trusted: boolean; createdAt: number };
  locations: {
    id: string;
    employerId: string;
    name: string;
    street: string;
    city: string;
    state: string;
    zip: string;
    lat: number;
    lng: number;
    serviceAreaId: ServiceAreaId | null;
    createdAt: number;
    retiredAt: number | null;
  };
  /** A posting that was ever live is emptied, never deleted, so that every server's map index sees it go. */
  postings: {
    id: string;
    employerId: string;
    locationId: string;
    /** Shared by one job's reposts and its copies at other locations, which count once toward trust. */
    jobId: string;
    status: PostingStatus;
    /** Rises with each change; an edit or a review names the version that it saw. */
    version: number;
    /** From `nextRevision`, on every write that could change what seekers find. */
    revision: number;

    title: string;
    category: Category;
    payType: PayType;
    payMinCents: number;
    payMaxCents: number | null;
    otherPay: string;
    benefits: string;
    schedule: string;
    description: string;
    employmentType: EmploymentType | null;
    shifts: JSONColumnType<Shift[]>;
    noExperience: boolean;
    minimumAge: MinimumAge;
    applyBy: string;
    /** When the apply-by day ends at the location. Queries check it themselves; the status stays `live`. */
    expiresAt: number;
    /** When to offer an extension. Null once offered. */
    remindAt: number | null;

    /** The place as seekers may know it: an area-only posting has no street, and a rounded point. */
    showFullAddress: boolean;
    street: string | null;
    city: string;
    state: string;
    zip: string;
    lat: number;
    lng: number;

    /** What seekers last read, kept only while the posting isn't live. Null if it never was. */
    lastLive: JSONColumnType<StoredJobText | null, string | null, string | null>;
    /** Why staff rejected or removed it. */
    rejectReason: string | null;
    /** Set while it is in the review queue: pending, or live with signs of a scam. */
    waitingSince: number | null;
    createdAt: number;
    updatedAt: number;
    /** When it first went live. */
    liveAt: number | null;
  };
}

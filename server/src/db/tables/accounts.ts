import type { PushPlatform } from "@local-job-map/core/contract/account";
import type { Language } from "@local-job-map/core/rules/language";
import type { Role } from "@local-job-map/core/rules/roles";
import type { ServiceAreaId } from "@local-job-map/core/rules/service-areas";

export interface AccountTables {
  /** A deleted account keeps its row, emptied, so that threads and the staff record stay whole. */
  users: {
    id: string;
    role: Role;
    email: string | null;
    displayName: string;
    birthDate: string | null;
    passwordHash: string | null;
    language: Language;
    mailOn: boolean;
    createdAt: number;
    suspendedAt: number | null;
    deletedAt: number | null;
  };
  sessions: { id: string; userId: string; createdAt: number; expiresAt: number };
  devices: { token: string; platform: PushPlatform; sessionId: string; userId: string };
  signInCodes: { email: string; codeHash: string; triesLeft: number; expiresAt: number };
  homes: {
    userId: string;
    lat: number;
    lng: number;
    street: string;
    city: string;
    state: string;
    zip: string;
    serviceAreaId: ServiceAreaId | null;
    radiusMiles: number;
    /** Rises when the point moves, which expires cached travel times. */
    version: number;
  };
}

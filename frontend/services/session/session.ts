import type { Schemas } from "@/services/api/client"

export type User = Schemas["User"]

export type Session = { token: string; user: User }

export type SessionStage =
  "signed_out" | "deletion_pending" | "phone_unverified" | "ready"

export function getSessionStage(session: Session | null): SessionStage {
  if (!session) return "signed_out"
  if (session.user.deletionRequestedAt) return "deletion_pending"
  return session.user.phoneVerifiedAt ? "ready" : "phone_unverified"
}

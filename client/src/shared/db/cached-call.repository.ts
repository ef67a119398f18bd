import type { CachedCall } from "@/shared/interfaces/cached-call";
import { createRepository } from "./create-repository";

export const cachedCallRepository = createRepository<CachedCall>({
  name: "cached_calls",
  key: "callId",
  columns: { callId: "value", localFile: "value", bytes: "value", reference: "json" },
});

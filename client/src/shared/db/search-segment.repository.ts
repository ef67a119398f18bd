import type { SearchSegment } from "@/shared/interfaces/trail";
import { createRepository } from "./create-repository";

export const searchSegmentRepository = createRepository<SearchSegment>({
  name: "search_segments",
  key: "id",
  columns: { id: "value", trailId: "value", startedAt: "value", positions: "json" },
});

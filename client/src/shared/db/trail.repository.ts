import type { Trail } from "@/shared/interfaces/trail";
import { createRepository } from "./create-repository";

export const trailRepository = createRepository<Trail>({
  name: "trails",
  key: "id",
  columns: { id: "value", name: "value", createdAt: "value", color: "value", recovery: "json" },
});

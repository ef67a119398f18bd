import type { CallReference } from "@spoorlight/common/call-reference";
import { createRepository } from "./create-repository";

export const callCatalogRepository = createRepository<{ id: string; reference: CallReference }>({
  name: "call_catalog",
  key: "id",
  columns: { id: "value", reference: "json" },
});

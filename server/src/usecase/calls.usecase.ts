import type { CallReference } from "@spoorlight/common/call-reference";
import { getClipFileName } from "../domain/clip";

export interface CallsUsecase {
  getCatalog(): CallReference[];
  /** The name comes from the catalog, so `id` never becomes part of a path. */
  findClipFileName(id: string): string | undefined;
}

export function createCallsUsecase(catalog: CallReference[]): CallsUsecase {
  const fileNamesById = new Map(catalog.map((call) => [call.id, getClipFileName(call)]));
  return {
    getCatalog: () => catalog,
    findClipFileName: (id) => fileNamesById.get(id),
  };
}

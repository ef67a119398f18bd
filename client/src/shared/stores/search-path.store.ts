import { createStore, type StoreApi } from "zustand/vanilla";
import type { Database } from "@/shared/db/database";
import { searchSegmentRepository } from "@/shared/db/search-segment.repository";
import { advanceSearchCursor, type SearchCursor } from "@/shared/domain/recovery/search-path";
import type { Unsubscribe } from "@/shared/interfaces/services/system";
import type { SearchSegment } from "@/shared/interfaces/trail";
import type { LocationStore } from "./location.store";
import type { ToastStore } from "./toast.store";

/** The ground walked on the active trail. Only `openSegment` changes with a fix. */
export interface SearchPathState {
  closedSegments: SearchSegment[];
  openSegment: SearchSegment | null;
  /** Holds the trail's stored path until the result is called. */
  loadPath(trailId: string): Unsubscribe;
  /** Keeps GPS on and extends the loaded path until the result is called. */
  startRecording(trailId: string): Unsubscribe;
}

export function createSearchPathStore(
  database: Database,
  location: LocationStore,
  toast: ToastStore,
): StoreApi<SearchPathState> {
  return createStore<SearchPathState>()((set, get) => {
    let hasReportedError = false;

    function reportError(): void {
      if (hasReportedError) return;
      hasReportedError = true;
      toast.getState().showError("Couldn’t save the ground you walked. The phone may be full.");
    }

    function saveSegment(segment: SearchSegment): void {
      const { openSegment, closedSegments } = get();
      if (openSegment && openSegment.id !== segment.id) {
        set({ closedSegments: [...closedSegments, openSegment] });
      }
      set({ openSegment: segment });
      database
        .write((connection) => searchSegmentRepository.upsert(connection, [segment]))
        .catch(reportError);
    }

    return {
      closedSegments: [],
      openSegment: null,
      loadPath(trailId) {
        let isCurrent = true;
        database
          .read((connection) => searchSegmentRepository.listWhere(connection, "trailId", trailId))
          .then((stored) => {
            if (isCurrent) set({ closedSegments: [...stored, ...get().closedSegments] });
          }, reportError);
        return () => {
          isCurrent = false;
          set({ closedSegments: [], openSegment: null });
        };
      },

      startRecording(trailId) {
        let cursor: SearchCursor | null = null;
        hasReportedError = false;
        const releaseWatch = location.getState().acquireWatch();
        const unsubscribe = location.subscribe(({ fix }, previous) => {
          if (!fix || fix === previous.fix) return;
          const previousSegment = cursor?.segment;
          cursor = advanceSearchCursor(cursor, fix, trailId);
          if (cursor && cursor.segment !== previousSegment && cursor.segment.positions.length > 1) {
            saveSegment(cursor.segment);
          }
        });

        return () => {
          unsubscribe();
          releaseWatch();
        };
      },
    };
  });
}

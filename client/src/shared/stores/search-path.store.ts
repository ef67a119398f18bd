import { createStore, type StoreApi } from "zustand/vanilla";
import type { Database } from "@/shared/db/database";
import { searchSegmentRepository } from "@/shared/db/search-segment.repository";
import { advanceSearchCursor, type SearchCursor } from "@/shared/domain/recovery/search-path";
import type { Unsubscribe } from "@/shared/interfaces/services/system";
import type { SearchSegment } from "@/shared/interfaces/trail";
import type { LocationStore } from "./location.store";
import type { ToastStore } from "./toast.store";

/** The ground walked in the running recovery. Only `openSegment` changes with a fix. */
export interface SearchPathState {
  closedSegments: SearchSegment[];
  openSegment: SearchSegment | null;
  /** Loads the trail's path, then keeps GPS on and records until the result is called. */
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
      startRecording(trailId) {
        let cursor: SearchCursor | null = null;
        let isRecording = true;
        hasReportedError = false;

        database
          .read((connection) => searchSegmentRepository.listWhere(connection, "trailId", trailId))
          .then((stored) => {
            if (isRecording) set({ closedSegments: [...stored, ...get().closedSegments] });
          }, reportError);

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
          isRecording = false;
          unsubscribe();
          releaseWatch();
          set({ closedSegments: [], openSegment: null });
        };
      },
    };
  });
}

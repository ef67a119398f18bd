import { z } from "zod";
import { COMPASS_POINTS } from "@/shared/interfaces/geo";
import {
  RECOVERY_STATUSES,
  WAIT_SIGNS,
  type SearchSegment,
  type Trail,
} from "@/shared/interfaces/trail";
import { WAYPOINT_KINDS, type Waypoint } from "@/shared/interfaces/waypoint";
import { MAX_WAIT_MINUTES } from "../recovery/wait";

// Notes and names have no maximum here, because planImport truncates them.

const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());
const accuracySchema = z.number().nonnegative();
const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const waypointSchema: z.ZodType<Waypoint> = positionSchema.extend({
  id: idSchema,
  kind: z.enum(WAYPOINT_KINDS),
  accuracyM: accuracySchema,
  altitudeM: z.number().nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  note: z.string(),
  trailId: idSchema.nullable(),
  goodWinds: z.array(z.enum(COMPASS_POINTS)).transform((winds) => [...new Set(winds)]),
});

const recoverySchema = z.object({
  status: z.enum(RECOVERY_STATUSES),
  shotWaypointId: idSchema,
  shotAt: timestampSchema,
  flightBearingDeg: z.number().min(0).max(360).nullable(),
  wait: z
    .object({ sign: z.enum(WAIT_SIGNS), minutes: z.number().min(0).max(MAX_WAIT_MINUTES) })
    .nullable(),
  found: positionSchema.extend({ accuracyM: accuracySchema, foundAt: timestampSchema }).nullable(),
});

export const trailSchema: z.ZodType<Trail> = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: timestampSchema,
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  recovery: recoverySchema.nullable(),
});

export const searchSegmentSchema: z.ZodType<SearchSegment> = z.object({
  id: idSchema,
  trailId: idSchema,
  startedAt: timestampSchema,
  positions: z.array(positionSchema).min(1),
});

ALTER TABLE "events" ADD COLUMN "entered_elsewhere" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "how_to_apply" text;
--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "contact" text;
--> statement-breakpoint
-- Format 1 did not record that an event came from a town's list. One that may have is closed to applications until an
-- editor opens it: it has nothing that only our own columns give, and two of three signs of such a list.
UPDATE "events" SET "entered_elsewhere" = true
WHERE "type" = 'other' AND NOT "is_sample"
  AND num_nonnulls("payment", "terms", "level", "series", "fastest_pace_sec", "slowest_pace_sec", "rain_policy", "race_id", "course_id") = 0
  AND ("id" ~ '^x[0-9a-f]{16}$')::int
    + (num_nonnulls("organiser", "official_url") > 0)::int
    + (NOT EXISTS (SELECT 1 FROM "entries" WHERE "entries"."event_id" = "events"."id"))::int >= 2;

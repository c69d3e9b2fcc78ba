CREATE TABLE "draws" (
	"round_id" text PRIMARY KEY NOT NULL,
	"seed" text NOT NULL,
	"drawn_at" timestamp (3) with time zone,
	"drawn_order" jsonb,
	"is_organisers_list" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entry_books" (
	"id" text PRIMARY KEY NOT NULL,
	"used_bibs" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"last_application_number" integer DEFAULT 0 NOT NULL,
	"last_queue_number" integer DEFAULT 0 NOT NULL,
	"stock_held" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "place_counts" (
	"pool_id" text NOT NULL,
	"round_id" text NOT NULL,
	"book_id" text NOT NULL,
	"distance_id" text,
	"event_id" text,
	"held" integer DEFAULT 0 NOT NULL,
	"waiting" integer DEFAULT 0 NOT NULL,
	"applied" integer DEFAULT 0 NOT NULL,
	"released" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "place_counts_pool_id_round_id_pk" PRIMARY KEY("pool_id","round_id")
);
--> statement-breakpoint
ALTER TABLE "entries" DROP CONSTRAINT "entries_user_id_users_id_fk";
--> statement-breakpoint
DROP INDEX "entries_roster_id_created_at_index";
--> statement-breakpoint
DROP INDEX "entries_payment_deadline_index";
--> statement-breakpoint
ALTER TABLE "entries" RENAME COLUMN "roster_id" TO "book_id";
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "round_id" text;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "end_reason" text;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "places" integer DEFAULT 1 NOT NULL;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "participants" jsonb DEFAULT '[]' NOT NULL;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "options" jsonb DEFAULT '[]' NOT NULL;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "team_name" text;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "address" jsonb;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "guardian_consent" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "charges" jsonb DEFAULT '[]' NOT NULL;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "waived_yen" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "paid_yen" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "repaid_yen" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "held_until" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "due_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "application_number" integer;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "wants_to_wait" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "queue_number" integer;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "released_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "successor_id" text;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "takes_over_ids" text[] DEFAULT '{}' NOT NULL;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "borrowed_places" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "history" jsonb DEFAULT '[]' NOT NULL;
--> statement-breakpoint
ALTER TABLE "runner_profiles" ADD COLUMN "address" jsonb;
--> statement-breakpoint
ALTER TABLE "place_counts" ADD CONSTRAINT "place_counts_distance_id_race_distances_id_fk" FOREIGN KEY ("distance_id") REFERENCES "public"."race_distances"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "place_counts" ADD CONSTRAINT "place_counts_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "place_counts_book_id_index" ON "place_counts" USING btree ("book_id");
--> statement-breakpoint
CREATE INDEX "entries_book_id_created_at_index" ON "entries" USING btree ("book_id","created_at");
--> statement-breakpoint
CREATE INDEX "entries_due_at_index" ON "entries" USING btree ("due_at") WHERE due_at is not null;
--> statement-breakpoint
CREATE INDEX "entries_waiting" ON "entries" USING btree ("pool_id","round_id","queue_number") WHERE status = 'waitlisted';
--> statement-breakpoint
CREATE INDEX "entries_released" ON "entries" USING btree ("book_id") WHERE released_at is not null;
--> statement-breakpoint
UPDATE "entries" SET
	"round_id" = coalesce("race_id", "event_id") || ':entry',
	"end_reason" = CASE "status" WHEN 'cancelled' THEN 'cancelled' WHEN 'expired' THEN 'unpaid' END,
	"participants" = jsonb_build_array(jsonb_build_object(
		'id', "id", 'isMember', true, 'runner', "runner", 'answers', "answers", 'divisionId', null, 'divisionLabel', null,
		'bibNumber', "bib_number", 'startBlock', null,
		'checkedInAt', to_char("checked_in_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))),
	"charges" = jsonb_build_array(jsonb_build_object('kind', 'fee', 'label', null, 'participant', 0, 'amountYen', "fee_yen")),
	"paid_yen" = (SELECT coalesce(sum("amount_yen"), 0) FROM "payments" WHERE "entry_id" = "entries"."id"),
	"repaid_yen" = (SELECT coalesce(sum("amount_yen"), 0) FROM "payments" WHERE "entry_id" = "entries"."id" AND "refunded_at" IS NOT NULL),
	"held_until" = CASE WHEN "status" = 'pending_payment' THEN "payment_deadline" + interval '72 hours' END,
	"due_at" = CASE WHEN "status" = 'pending_payment' THEN "payment_deadline" END,
	"history" = jsonb_build_array(jsonb_build_object(
		'at', to_char("created_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), 'kind', 'entered'));
--> statement-breakpoint
UPDATE "entries" SET "waived_yen" = "fee_yen"
WHERE "status" IN ('cancelled', 'expired') OR ("status" = 'pending_payment' AND "paid_yen" > 0);
--> statement-breakpoint
ALTER TABLE "entries" ALTER COLUMN "round_id" SET NOT NULL;
--> statement-breakpoint
INSERT INTO "entry_books" ("id", "used_bibs")
SELECT "id", CASE WHEN "last_bib" > 0 THEN jsonb_build_array(jsonb_build_array(1, "last_bib")) ELSE '[]' END FROM "rosters";
--> statement-breakpoint
INSERT INTO "place_counts" ("pool_id", "round_id", "book_id", "distance_id", "event_id", "held")
SELECT "pool_id", "round_id", "book_id", "distance_id", "event_id", count(*) FILTER (WHERE "status" IN ('paid', 'pending_payment'))
FROM "entries" GROUP BY 1, 2, 3, 4, 5;
--> statement-breakpoint
UPDATE "site_values" SET "value" = '{"version": 2}' WHERE "key" = 'format';
--> statement-breakpoint
DROP TABLE "pools" CASCADE;
--> statement-breakpoint
DROP TABLE "rosters" CASCADE;
--> statement-breakpoint
ALTER TABLE "entries" DROP COLUMN "answers";
--> statement-breakpoint
ALTER TABLE "entries" DROP COLUMN "runner";
--> statement-breakpoint
ALTER TABLE "entries" DROP COLUMN "bib_number";
--> statement-breakpoint
ALTER TABLE "entries" DROP COLUMN "checked_in_at";

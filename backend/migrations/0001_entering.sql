CREATE TABLE "entrant_messages" (
	"id" text PRIMARY KEY NOT NULL,
	"race_id" text,
	"event_id" text,
	"words" jsonb NOT NULL,
	"words_en" jsonb,
	"recipients" integer NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
CREATE TABLE "notices" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"entry_id" text,
	"race_id" text,
	"event_id" text,
	"facts" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"is_read" boolean DEFAULT false NOT NULL,
	"mail_due_at" timestamp (3) with time zone,
	"mail_attempts" integer DEFAULT 0 NOT NULL,
	"mail_fault" text,
	"mail_reply" text
);--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "language" text;--> statement-breakpoint
CREATE INDEX "entrant_messages_sent_at_index" ON "entrant_messages" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "notices_user_id_id_index" ON "notices" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "notices_mail_due_at_id_index" ON "notices" USING btree ("mail_due_at","id") WHERE mail_due_at is not null;--> statement-breakpoint
CREATE INDEX "notices_mail_fault_index" ON "notices" USING btree ("mail_fault") WHERE mail_fault is not null;--> statement-breakpoint
CREATE TABLE "race_questions" (
	"id" text NOT NULL,
	"race_id" text NOT NULL,
	"position" smallint DEFAULT 0 NOT NULL,
	"label" text NOT NULL,
	"distance_ids" text[] DEFAULT '{}' NOT NULL,
	"is_required" boolean DEFAULT false NOT NULL,
	"options" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "race_questions_race_id_id_pk" PRIMARY KEY("race_id","id")
);--> statement-breakpoint
CREATE TABLE "race_rounds" (
	"id" text PRIMARY KEY NOT NULL,
	"race_id" text NOT NULL,
	"position" smallint DEFAULT 0 NOT NULL,
	"label" text NOT NULL,
	"distance_ids" text[] DEFAULT '{}' NOT NULL,
	"method" text DEFAULT 'first_come' NOT NULL,
	"opens_at" timestamp (3) with time zone,
	"closes_at" timestamp (3) with time zone,
	"closes_when_full" boolean DEFAULT false NOT NULL,
	"quota" integer,
	"fee_yen" integer,
	"eligibility" text,
	"prefecture_codes" smallint[] DEFAULT '{}' NOT NULL,
	"result_at" timestamp (3) with time zone,
	"losers_round_id" text,
	"url" text
);--> statement-breakpoint
ALTER TABLE "race_distances" ALTER COLUMN "distance_km" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "has_waiting_list" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "date" date;--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "fee_unit" text DEFAULT 'person' NOT NULL;--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "party_min" smallint DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "party_max" smallint DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "elevation_gain_m" integer;--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "bib_from" integer;--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "bib_to" integer;--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "start_blocks" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "divisions" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "closes_when_full" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "asks_address" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "gives_shirt" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "allows_several_distances" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "days_to_pay" smallint DEFAULT 7 NOT NULL;--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "payment_instructions" text;--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "refund_deadline" text;--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "change_deadline" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "tags" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "certifications" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "gifts" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "has_waiting_list" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "race_questions" ADD CONSTRAINT "race_questions_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "race_rounds" ADD CONSTRAINT "race_rounds_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "race_rounds_race_id_index" ON "race_rounds" USING btree ("race_id");--> statement-breakpoint
CREATE TABLE "form_posts" (
	"id" text PRIMARY KEY NOT NULL,
	"answer" text,
	"posted_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
ALTER TABLE "reminder_deliveries" ADD COLUMN "deadline" timestamp (3) with time zone;--> statement-breakpoint
UPDATE "reminder_deliveries" SET "deadline" = CASE WHEN "reminder_id" LIKE 'clip_entry_open:%' THEN "entry_opens_at" ELSE "entry_closes_at" END
FROM "races" WHERE "races"."id" = substring("reminder_id" FROM '^clip_entry_\w+:\d+:(.*)$');--> statement-breakpoint
UPDATE "reminder_deliveries" SET "deadline" = "payment_deadline"
FROM "entries" WHERE "entries"."id" = substring("reminder_id" FROM '^payment_deadline:\d+:(.*)$');--> statement-breakpoint
CREATE TABLE "companions" (
	"user_id" text NOT NULL,
	"id" text NOT NULL,
	"runner" jsonb NOT NULL,
	"tshirt_size" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "companions_user_id_id_pk" PRIMARY KEY("user_id","id")
);--> statement-breakpoint
ALTER TABLE "companions" ADD CONSTRAINT "companions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE TABLE "draws" (
	"round_id" text PRIMARY KEY NOT NULL,
	"seed" text NOT NULL,
	"drawn_at" timestamp (3) with time zone,
	"drawn_order" jsonb,
	"is_organisers_list" boolean DEFAULT false NOT NULL
);--> statement-breakpoint
CREATE TABLE "entry_books" (
	"id" text PRIMARY KEY NOT NULL,
	"used_bibs" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"last_application_number" integer DEFAULT 0 NOT NULL,
	"last_queue_number" integer DEFAULT 0 NOT NULL,
	"stock_held" jsonb DEFAULT '{}'::jsonb NOT NULL
);--> statement-breakpoint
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
);--> statement-breakpoint
ALTER TABLE "entries" DROP CONSTRAINT "entries_user_id_users_id_fk";--> statement-breakpoint
DROP INDEX "entries_roster_id_created_at_index";--> statement-breakpoint
DROP INDEX "entries_payment_deadline_index";--> statement-breakpoint
ALTER TABLE "entries" RENAME COLUMN "roster_id" TO "book_id";--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "round_id" text;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "end_reason" text;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "places" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "participants" jsonb DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "options" jsonb DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "team_name" text;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "address" jsonb;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "guardian_consent" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "charges" jsonb DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "waived_yen" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "paid_yen" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "repaid_yen" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "held_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "due_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "application_number" integer;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "wants_to_wait" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "queue_number" integer;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "released_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "successor_id" text;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "takes_over_ids" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "borrowed_places" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "entries" ADD COLUMN "history" jsonb DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE "runner_profiles" ADD COLUMN "address" jsonb;--> statement-breakpoint
ALTER TABLE "place_counts" ADD CONSTRAINT "place_counts_distance_id_race_distances_id_fk" FOREIGN KEY ("distance_id") REFERENCES "public"."race_distances"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "place_counts" ADD CONSTRAINT "place_counts_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "place_counts_book_id_index" ON "place_counts" USING btree ("book_id");--> statement-breakpoint
CREATE INDEX "entries_book_id_created_at_index" ON "entries" USING btree ("book_id","created_at");--> statement-breakpoint
CREATE INDEX "entries_due_at_index" ON "entries" USING btree ("due_at") WHERE due_at is not null;--> statement-breakpoint
CREATE INDEX "entries_waiting" ON "entries" USING btree ("pool_id","round_id","queue_number") WHERE status = 'waitlisted';--> statement-breakpoint
CREATE INDEX "entries_released" ON "entries" USING btree ("book_id") WHERE released_at is not null;--> statement-breakpoint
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
		'at', to_char("created_at" AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'), 'kind', 'entered'));--> statement-breakpoint
UPDATE "entries" SET "waived_yen" = "fee_yen"
WHERE "status" IN ('cancelled', 'expired') OR ("status" = 'pending_payment' AND "paid_yen" > 0);--> statement-breakpoint
ALTER TABLE "entries" ALTER COLUMN "round_id" SET NOT NULL;--> statement-breakpoint
INSERT INTO "entry_books" ("id", "used_bibs")
SELECT "id", CASE WHEN "last_bib" > 0 THEN jsonb_build_array(jsonb_build_array(1, "last_bib")) ELSE '[]' END FROM "rosters";--> statement-breakpoint
INSERT INTO "place_counts" ("pool_id", "round_id", "book_id", "distance_id", "event_id", "held")
SELECT "pool_id", "round_id", "book_id", "distance_id", "event_id", count(*) FILTER (WHERE "status" IN ('paid', 'pending_payment'))
FROM "entries" GROUP BY 1, 2, 3, 4, 5;--> statement-breakpoint
UPDATE "site_values" SET "value" = '{"version": 2}' WHERE "key" = 'format';--> statement-breakpoint
DROP TABLE "pools" CASCADE;--> statement-breakpoint
DROP TABLE "rosters" CASCADE;--> statement-breakpoint
ALTER TABLE "entries" DROP COLUMN "answers";--> statement-breakpoint
ALTER TABLE "entries" DROP COLUMN "runner";--> statement-breakpoint
ALTER TABLE "entries" DROP COLUMN "bib_number";--> statement-breakpoint
ALTER TABLE "entries" DROP COLUMN "checked_in_at";--> statement-breakpoint
CREATE TABLE "deleted_accounts" (
	"id" text PRIMARY KEY NOT NULL
);--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "mark" text;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "distance_id" text;--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "note" text;--> statement-breakpoint
DROP INDEX "race_records_email_race_id_index";--> statement-breakpoint
ALTER TABLE "race_records" ADD COLUMN "ordinal" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "race_records" ADD COLUMN "rank" integer;--> statement-breakpoint
ALTER TABLE "uploads" ADD COLUMN "subject_id" text;--> statement-breakpoint
CREATE UNIQUE INDEX "race_records_email_race_id_ordinal_index" ON "race_records" USING btree ("email","race_id","ordinal");--> statement-breakpoint
UPDATE "uploads" SET "subject_id" = "course_id";--> statement-breakpoint
ALTER TABLE "uploads" DROP COLUMN "course_id";--> statement-breakpoint
CREATE TABLE "payees" (
	"entry_id" text PRIMARY KEY NOT NULL,
	"account" jsonb,
	"former_member" jsonb,
	"exported_yen" integer
);--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" text PRIMARY KEY NOT NULL,
	"entry_id" text NOT NULL,
	"amount_yen" integer NOT NULL,
	"settled_at" timestamp (3) with time zone NOT NULL,
	"undone_at" timestamp (3) with time zone
);--> statement-breakpoint
ALTER TABLE "payments" ALTER COLUMN "entry_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "call_off_refund_yen" integer;--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "call_off_refund_yen" integer;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "source" text DEFAULT 'editor' NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "statement_key" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "balance_yen" bigint;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "payer_text" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "queue_reason" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "voided_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "returned_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payees" ADD CONSTRAINT "payees_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refunds_entry_id_index" ON "refunds" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "refunds_settled_at_index" ON "refunds" USING btree ("settled_at");--> statement-breakpoint
CREATE INDEX "payments_statement_key_index" ON "payments" USING btree ("statement_key") WHERE statement_key is not null;--> statement-breakpoint
UPDATE "payments" SET "source" = 'portal' WHERE "external_id" IS NOT NULL;--> statement-breakpoint
INSERT INTO "refunds" ("id", "entry_id", "amount_yen", "settled_at")
SELECT "id", "entry_id", "amount_yen", "refunded_at" FROM "payments" WHERE "refunded_at" IS NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" DROP COLUMN "refund_reason";--> statement-breakpoint
ALTER TABLE "payments" DROP COLUMN "refunded_at";--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "entered_elsewhere" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "how_to_apply" text;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "contact" text;--> statement-breakpoint
-- Format 1 did not record that an event came from a town's list. One that may have is closed to applications until an
-- editor opens it: it has nothing that only our own columns give, and two of three signs of such a list.
UPDATE "events" SET "entered_elsewhere" = true
WHERE "type" = 'other' AND NOT "is_sample"
  AND num_nonnulls("payment", "terms", "level", "series", "fastest_pace_sec", "slowest_pace_sec", "rain_policy", "race_id", "course_id") = 0
  AND ("id" ~ '^x[0-9a-f]{16}$')::int
    + (num_nonnulls("organiser", "official_url") > 0)::int
    + (NOT EXISTS (SELECT 1 FROM "entries" WHERE "entries"."event_id" = "events"."id"))::int >= 2;--> statement-breakpoint
CREATE TABLE "distance_profiles" (
	"distance_id" text PRIMARY KEY NOT NULL,
	"track_km" numeric(7, 4) NOT NULL,
	"heights" jsonb NOT NULL
);--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"race_id" text NOT NULL,
	"stars" smallint NOT NULL,
	"comment" text,
	"comment_status" text,
	"written_at" timestamp (3) with time zone NOT NULL
);--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "eligibility" text;--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "reception" text;--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "baggage" text;--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "aid" text;--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "access" text;--> statement-breakpoint
ALTER TABLE "distance_profiles" ADD CONSTRAINT "distance_profiles_distance_id_race_distances_id_fk" FOREIGN KEY ("distance_id") REFERENCES "public"."race_distances"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_user_id_race_id_index" ON "reviews" USING btree ("user_id","race_id");--> statement-breakpoint
CREATE INDEX "reviews_race_id_index" ON "reviews" USING btree ("race_id");--> statement-breakpoint
CREATE INDEX "reviews_waiting" ON "reviews" USING btree ("written_at") WHERE comment_status = 'waiting';--> statement-breakpoint
CREATE TABLE "event_clips" (
	"user_id" text NOT NULL,
	"event_id" text NOT NULL,
	CONSTRAINT "event_clips_user_id_event_id_pk" PRIMARY KEY("user_id","event_id")
);--> statement-breakpoint
CREATE TABLE "follows" (
	"user_id" text NOT NULL,
	"id" text NOT NULL,
	"organiser" text,
	"series" text,
	"first_shown" jsonb NOT NULL,
	CONSTRAINT "follows_user_id_id_pk" PRIMARY KEY("user_id","id")
);--> statement-breakpoint
ALTER TABLE "event_clips" ADD CONSTRAINT "event_clips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_clips" ADD CONSTRAINT "event_clips_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "event_clips_event_id_index" ON "event_clips" USING btree ("event_id");

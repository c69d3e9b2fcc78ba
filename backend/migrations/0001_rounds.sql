CREATE TABLE "race_questions" (
	"id" text NOT NULL,
	"race_id" text NOT NULL,
	"position" smallint DEFAULT 0 NOT NULL,
	"label" text NOT NULL,
	"distance_ids" text[] DEFAULT '{}' NOT NULL,
	"is_required" boolean DEFAULT false NOT NULL,
	"options" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "race_questions_race_id_id_pk" PRIMARY KEY("race_id","id")
);
--> statement-breakpoint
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
);
--> statement-breakpoint
ALTER TABLE "race_distances" ALTER COLUMN "distance_km" DROP NOT NULL;
--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "has_waiting_list" boolean DEFAULT true NOT NULL;
--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "date" date;
--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "fee_unit" text DEFAULT 'person' NOT NULL;
--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "party_min" smallint DEFAULT 1 NOT NULL;
--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "party_max" smallint DEFAULT 1 NOT NULL;
--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "elevation_gain_m" integer;
--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "bib_from" integer;
--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "bib_to" integer;
--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "start_blocks" jsonb DEFAULT '[]'::jsonb NOT NULL;
--> statement-breakpoint
ALTER TABLE "race_distances" ADD COLUMN "divisions" jsonb DEFAULT '[]'::jsonb NOT NULL;
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "closes_when_full" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "asks_address" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "gives_shirt" boolean DEFAULT true NOT NULL;
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "allows_several_distances" boolean DEFAULT false NOT NULL;
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "days_to_pay" smallint DEFAULT 7 NOT NULL;
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "payment_instructions" text;
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "refund_deadline" text;
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "change_deadline" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "tags" text[] DEFAULT '{}' NOT NULL;
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "certifications" text[] DEFAULT '{}' NOT NULL;
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "gifts" text[] DEFAULT '{}' NOT NULL;
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "has_waiting_list" boolean DEFAULT true NOT NULL;
--> statement-breakpoint
ALTER TABLE "race_questions" ADD CONSTRAINT "race_questions_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "race_rounds" ADD CONSTRAINT "race_rounds_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "race_rounds_race_id_index" ON "race_rounds" USING btree ("race_id");

CREATE TABLE "distance_profiles" (
	"distance_id" text PRIMARY KEY NOT NULL,
	"track_km" numeric(7, 4) NOT NULL,
	"heights" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"race_id" text NOT NULL,
	"stars" smallint NOT NULL,
	"comment" text,
	"comment_status" text,
	"written_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "eligibility" text;
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "reception" text;
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "baggage" text;
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "aid" text;
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "access" text;
--> statement-breakpoint
ALTER TABLE "distance_profiles" ADD CONSTRAINT "distance_profiles_distance_id_race_distances_id_fk" FOREIGN KEY ("distance_id") REFERENCES "public"."race_distances"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_user_id_race_id_index" ON "reviews" USING btree ("user_id","race_id");
--> statement-breakpoint
CREATE INDEX "reviews_race_id_index" ON "reviews" USING btree ("race_id");
--> statement-breakpoint
CREATE INDEX "reviews_waiting" ON "reviews" USING btree ("written_at") WHERE comment_status = 'waiting';

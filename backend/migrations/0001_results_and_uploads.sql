DROP INDEX "race_records_email_race_id_index";
--> statement-breakpoint
ALTER TABLE "race_records" ADD COLUMN "ordinal" smallint DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "race_records" ADD COLUMN "rank" integer;
--> statement-breakpoint
ALTER TABLE "uploads" ADD COLUMN "subject_id" text;
--> statement-breakpoint
CREATE UNIQUE INDEX "race_records_email_race_id_ordinal_index" ON "race_records" USING btree ("email","race_id","ordinal");
--> statement-breakpoint
UPDATE "uploads" SET "subject_id" = "course_id";
--> statement-breakpoint
ALTER TABLE "uploads" DROP COLUMN "course_id";

CREATE TABLE "deleted_accounts" (
	"id" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "mark" text;
--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "distance_id" text;
--> statement-breakpoint
ALTER TABLE "plans" ADD COLUMN "note" text;

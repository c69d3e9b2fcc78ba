ALTER TABLE "reminder_deliveries" ADD COLUMN "deadline" timestamp (3) with time zone;
--> statement-breakpoint
UPDATE "reminder_deliveries" SET "deadline" = CASE WHEN "reminder_id" LIKE 'clip_entry_open:%' THEN "entry_opens_at" ELSE "entry_closes_at" END
FROM "races" WHERE "races"."id" = substring("reminder_id" FROM '^clip_entry_\w+:\d+:(.*)$');
--> statement-breakpoint
UPDATE "reminder_deliveries" SET "deadline" = "payment_deadline"
FROM "entries" WHERE "entries"."id" = substring("reminder_id" FROM '^payment_deadline:\d+:(.*)$');

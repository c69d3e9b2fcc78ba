CREATE TABLE "entrant_messages" (
	"id" text PRIMARY KEY NOT NULL,
	"race_id" text,
	"event_id" text,
	"words" jsonb NOT NULL,
	"words_en" jsonb,
	"recipients" integer NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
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
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "language" text;
--> statement-breakpoint
CREATE INDEX "entrant_messages_sent_at_index" ON "entrant_messages" USING btree ("sent_at");
--> statement-breakpoint
CREATE INDEX "notices_user_id_id_index" ON "notices" USING btree ("user_id","id");
--> statement-breakpoint
CREATE INDEX "notices_mail_due_at_id_index" ON "notices" USING btree ("mail_due_at","id") WHERE mail_due_at is not null;
--> statement-breakpoint
CREATE INDEX "notices_mail_fault_index" ON "notices" USING btree ("mail_fault") WHERE mail_fault is not null;

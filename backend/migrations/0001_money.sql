CREATE TABLE "payees" (
	"entry_id" text PRIMARY KEY NOT NULL,
	"account" jsonb,
	"former_member" jsonb,
	"exported_yen" integer
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" text PRIMARY KEY NOT NULL,
	"entry_id" text NOT NULL,
	"amount_yen" integer NOT NULL,
	"settled_at" timestamp (3) with time zone NOT NULL,
	"undone_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "payments" ALTER COLUMN "entry_id" DROP NOT NULL;
--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "call_off_refund_yen" integer;
--> statement-breakpoint
ALTER TABLE "races" ADD COLUMN "call_off_refund_yen" integer;
--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "source" text DEFAULT 'editor' NOT NULL;
--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "statement_key" text;
--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "balance_yen" bigint;
--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "payer_text" text;
--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "queue_reason" text;
--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "voided_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "returned_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "payees" ADD CONSTRAINT "payees_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "refunds_entry_id_index" ON "refunds" USING btree ("entry_id");
--> statement-breakpoint
CREATE INDEX "refunds_settled_at_index" ON "refunds" USING btree ("settled_at");
--> statement-breakpoint
CREATE INDEX "payments_statement_key_index" ON "payments" USING btree ("statement_key") WHERE statement_key is not null;
--> statement-breakpoint
UPDATE "payments" SET "source" = 'portal' WHERE "external_id" IS NOT NULL;
--> statement-breakpoint
INSERT INTO "refunds" ("id", "entry_id", "amount_yen", "settled_at")
SELECT "id", "entry_id", "amount_yen", "refunded_at" FROM "payments" WHERE "refunded_at" IS NOT NULL;
--> statement-breakpoint
ALTER TABLE "payments" DROP COLUMN "refund_reason";
--> statement-breakpoint
ALTER TABLE "payments" DROP COLUMN "refunded_at";

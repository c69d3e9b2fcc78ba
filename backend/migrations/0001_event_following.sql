CREATE TABLE "event_clips" (
	"user_id" text NOT NULL,
	"event_id" text NOT NULL,
	CONSTRAINT "event_clips_user_id_event_id_pk" PRIMARY KEY("user_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"user_id" text NOT NULL,
	"id" text NOT NULL,
	"organiser" text,
	"series" text,
	"first_shown" jsonb NOT NULL,
	CONSTRAINT "follows_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "event_clips" ADD CONSTRAINT "event_clips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "event_clips" ADD CONSTRAINT "event_clips_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "event_clips_event_id_index" ON "event_clips" USING btree ("event_id");

CREATE TABLE "access_tokens" (
	"id" text PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"user_id" text NOT NULL,
	"client_id" text NOT NULL,
	"session_id" text,
	"authorization_code_id" text,
	"scopes" text[] NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"revoked" timestamp with time zone,
	"refresh_id" text,
	CONSTRAINT "access_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "account_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"user_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"email_hash" text NOT NULL,
	"activity" text NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "attempts_email_hash_activity_pk" PRIMARY KEY("email_hash","activity")
);
--> statement-breakpoint
CREATE TABLE "authorization_codes" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"identifier" text NOT NULL,
	"value" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" text NOT NULL,
	"account_id" text NOT NULL,
	"provider_id" text NOT NULL,
	"password" text
);
--> statement-breakpoint
CREATE TABLE "oauth_clients" (
	"id" text PRIMARY KEY NOT NULL,
	"client_id" text NOT NULL,
	"token_endpoint_auth_method" text NOT NULL,
	"skip_consent" boolean NOT NULL,
	CONSTRAINT "oauth_clients_clientId_unique" UNIQUE("client_id")
);
--> statement-breakpoint
CREATE TABLE "portal_sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"user_id" text NOT NULL,
	"token" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ip_address" text,
	"user_agent" text,
	CONSTRAINT "portal_sessions_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"id" text PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"user_id" text NOT NULL,
	"client_id" text NOT NULL,
	"session_id" text,
	"authorization_code_id" text,
	"scopes" text[] NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"revoked" timestamp with time zone,
	"auth_time" timestamp with time zone,
	"rotated_at" timestamp with time zone,
	"rotation_replay_response" text,
	"rotation_replay_expires_at" timestamp with time zone,
	CONSTRAINT "refresh_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"email_verified" boolean DEFAULT false NOT NULL,
	"image" text,
	"is_editor" boolean DEFAULT false NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" text PRIMARY KEY NOT NULL,
	"reading" text,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"kind" text DEFAULT 'magazine' NOT NULL,
	"title" text NOT NULL,
	"url" text,
	"body" text,
	"summary" text,
	"image_url" text,
	"source" text,
	"tags" text[] DEFAULT '{}' NOT NULL,
	"race_ids" text[] DEFAULT '{}' NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"published_until" timestamp (3) with time zone,
	"comment" text,
	"position" integer,
	"target_kind" text,
	"target_id" text
);
--> statement-breakpoint
CREATE TABLE "catalogue_changes" (
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "catalogue_changes_kind_id_pk" PRIMARY KEY("kind","id")
);
--> statement-breakpoint
CREATE TABLE "course_tracks" (
	"course_id" text PRIMARY KEY NOT NULL,
	"gpx" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" text PRIMARY KEY NOT NULL,
	"reading" text,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"name_en" text,
	"prefecture_code" smallint NOT NULL,
	"town" text,
	"nearest_station" text,
	"distance_km" numeric(7, 4) NOT NULL,
	"elevation_gain_m" integer,
	"profile" jsonb,
	"shape" text,
	"surface" text,
	"lighting" text,
	"traffic_signals" smallint,
	"toilets" boolean,
	"water" boolean,
	"lockers" boolean,
	"showers" boolean,
	"shower_hours" text,
	"parking" boolean,
	"distance_markers" boolean,
	"route_text" text,
	"route_text_en" text,
	"directions" text[] DEFAULT '{}' NOT NULL,
	"featured" boolean DEFAULT false NOT NULL,
	"featured_order" integer,
	"featured_reason" text,
	"featured_reason_en" text,
	"themes" text[] DEFAULT '{}' NOT NULL,
	"sources" text[] DEFAULT '{}' NOT NULL,
	"facts_date" date,
	"image_url" text
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" text PRIMARY KEY NOT NULL,
	"reading" text,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"title" text NOT NULL,
	"title_en" text,
	"type" text DEFAULT 'other' NOT NULL,
	"series" text,
	"start_date" date NOT NULL,
	"start_time" text,
	"end_date" date,
	"end_time" text,
	"application_deadline" timestamp (3) with time zone,
	"meeting_point" text,
	"organiser" text,
	"level" text,
	"fastest_pace_sec" smallint,
	"slowest_pace_sec" smallint,
	"distance_km" numeric(7, 4),
	"changing_room" boolean,
	"lockers" boolean,
	"rain_policy" text,
	"what_to_bring" text,
	"fee_yen" integer,
	"payment" text,
	"capacity" integer,
	"race_id" text,
	"course_id" text,
	"prefecture_code" smallint NOT NULL,
	"town" text,
	"venue" text,
	"nearest_station" text,
	"description" text,
	"official_url" text,
	"image_url" text,
	"terms" text,
	"disruption" text,
	"notice" text
);
--> statement-breakpoint
CREATE TABLE "feed_items" (
	"id" text PRIMARY KEY NOT NULL,
	"url" text NOT NULL,
	"cells" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "race_distances" (
	"id" text PRIMARY KEY NOT NULL,
	"race_id" text NOT NULL,
	"position" smallint DEFAULT 0 NOT NULL,
	"label" text NOT NULL,
	"distance_km" numeric(7, 4) NOT NULL,
	"fee_yen" integer,
	"time_limit_min" integer,
	"start_time" text,
	"capacity" integer,
	"gates" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "races" (
	"id" text PRIMARY KEY NOT NULL,
	"reading" text,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"name_en" text,
	"series" text,
	"race_date" date NOT NULL,
	"entry_opens_at" timestamp (3) with time zone,
	"entry_closes_at" timestamp (3) with time zone,
	"rating_avg" numeric(2, 1),
	"rating_count" integer DEFAULT 0 NOT NULL,
	"category" text DEFAULT 'road' NOT NULL,
	"is_castle_marathon" boolean DEFAULT false NOT NULL,
	"bib_pickup" text,
	"entered_elsewhere" boolean DEFAULT false NOT NULL,
	"asks_runner_details" boolean DEFAULT false NOT NULL,
	"prefecture_code" smallint NOT NULL,
	"town" text,
	"venue" text,
	"nearest_station" text,
	"description" text,
	"official_url" text,
	"image_url" text,
	"terms" text,
	"disruption" text,
	"notice" text
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" text PRIMARY KEY NOT NULL,
	"reading" text,
	"aliases" text[] DEFAULT '{}' NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"name" text NOT NULL,
	"name_en" text,
	"prefecture_code" smallint NOT NULL,
	"town" text,
	"members_count" integer,
	"practice_days" text,
	"intro" text
);
--> statement-breakpoint
CREATE TABLE "agreed_terms" (
	"id" text PRIMARY KEY NOT NULL,
	"wording" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text,
	"roster_id" text NOT NULL,
	"pool_id" text NOT NULL,
	"race_id" text,
	"distance_id" text,
	"event_id" text,
	"status" text NOT NULL,
	"fee_yen" integer NOT NULL,
	"pays_at_venue" boolean NOT NULL,
	"terms_id" text NOT NULL,
	"payment_reference" text NOT NULL,
	"payment_deadline" timestamp (3) with time zone,
	"answers" jsonb NOT NULL,
	"runner" jsonb,
	"bib_number" text,
	"confirmed_at" timestamp (3) with time zone,
	"checked_in_at" timestamp (3) with time zone,
	"idempotency_key" text,
	"request_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "entries_paymentReference_unique" UNIQUE("payment_reference")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" text PRIMARY KEY NOT NULL,
	"entry_id" text NOT NULL,
	"external_id" text,
	"amount_yen" integer NOT NULL,
	"paid_at" timestamp (3) with time zone NOT NULL,
	"refund_reason" text,
	"refunded_at" timestamp (3) with time zone,
	CONSTRAINT "payments_externalId_unique" UNIQUE("external_id")
);
--> statement-breakpoint
CREATE TABLE "pools" (
	"id" text PRIMARY KEY NOT NULL,
	"distance_id" text,
	"event_id" text,
	"held" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rosters" (
	"id" text PRIMARY KEY NOT NULL,
	"last_bib" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "runner_profiles" (
	"user_id" text PRIMARY KEY NOT NULL,
	"tshirt_size" text,
	"runner" jsonb
);
--> statement-breakpoint
CREATE TABLE "activity_figures" (
	"user_id" text PRIMARY KEY NOT NULL,
	"mileage_points" integer,
	"reward_points" integer,
	"membership_stage" text
);
--> statement-breakpoint
CREATE TABLE "device_tokens" (
	"token" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"platform" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "month_distances" (
	"user_id" text NOT NULL,
	"month" text NOT NULL,
	"distance_km" numeric(6, 1) NOT NULL,
	CONSTRAINT "month_distances_user_id_month_pk" PRIMARY KEY("user_id","month")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" text NOT NULL,
	"race_id" text NOT NULL,
	"source" text NOT NULL,
	"has_draft" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "portal_calls" (
	"id" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "race_records" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"user_id" text,
	"race_id" text NOT NULL,
	"distance_km" numeric(7, 4) NOT NULL,
	"net_time_sec" integer,
	"gross_time_sec" integer,
	"splits" jsonb,
	"finished" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reminder_deliveries" (
	"user_id" text NOT NULL,
	"reminder_id" text NOT NULL,
	"device_token" text NOT NULL,
	"shown_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "reminder_deliveries_user_id_reminder_id_device_token_pk" PRIMARY KEY("user_id","reminder_id","device_token")
);
--> statement-breakpoint
CREATE TABLE "team_requests" (
	"id" text PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" text NOT NULL,
	"team_id" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "topic_choices" (
	"user_id" text NOT NULL,
	"key" text NOT NULL,
	"enabled" boolean NOT NULL,
	CONSTRAINT "topic_choices_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "editor_changes" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"made_at" timestamp (3) with time zone NOT NULL,
	"editor_email" text NOT NULL,
	"action" text NOT NULL,
	"section" text NOT NULL,
	"subject" text NOT NULL,
	"detail" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" text PRIMARY KEY NOT NULL,
	"editor_id" text NOT NULL,
	"kind" text NOT NULL,
	"course_id" text,
	"file_name" text NOT NULL,
	"content" text,
	"report" jsonb,
	"uploaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "site_values" (
	"key" text PRIMARY KEY NOT NULL,
	"value" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_refresh_id_refresh_tokens_id_fk" FOREIGN KEY ("refresh_id") REFERENCES "public"."refresh_tokens"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_links" ADD CONSTRAINT "account_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portal_sessions" ADD CONSTRAINT "portal_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "course_tracks" ADD CONSTRAINT "course_tracks_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "race_distances" ADD CONSTRAINT "race_distances_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_entry_id_entries_id_fk" FOREIGN KEY ("entry_id") REFERENCES "public"."entries"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pools" ADD CONSTRAINT "pools_distance_id_race_distances_id_fk" FOREIGN KEY ("distance_id") REFERENCES "public"."race_distances"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pools" ADD CONSTRAINT "pools_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runner_profiles" ADD CONSTRAINT "runner_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_figures" ADD CONSTRAINT "activity_figures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "month_distances" ADD CONSTRAINT "month_distances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "race_records" ADD CONSTRAINT "race_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "race_records" ADD CONSTRAINT "race_records_race_id_races_id_fk" FOREIGN KEY ("race_id") REFERENCES "public"."races"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminder_deliveries" ADD CONSTRAINT "reminder_deliveries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_requests" ADD CONSTRAINT "team_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_requests" ADD CONSTRAINT "team_requests_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topic_choices" ADD CONSTRAINT "topic_choices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_editor_id_users_id_fk" FOREIGN KEY ("editor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_tokens_user_id_index" ON "access_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "access_tokens_refresh_id_index" ON "access_tokens" USING btree ("refresh_id");--> statement-breakpoint
CREATE INDEX "access_tokens_authorization_code_id_index" ON "access_tokens" USING btree ("authorization_code_id");--> statement-breakpoint
CREATE INDEX "account_links_user_id_index" ON "account_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "authorization_codes_identifier_index" ON "authorization_codes" USING btree ("identifier");--> statement-breakpoint
CREATE INDEX "credentials_user_id_index" ON "credentials" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "portal_sessions_user_id_index" ON "portal_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_user_id_index" ON "refresh_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_authorization_code_id_index" ON "refresh_tokens" USING btree ("authorization_code_id");--> statement-breakpoint
CREATE INDEX "catalogue_changes_revision_index" ON "catalogue_changes" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "race_distances_race_id_index" ON "race_distances" USING btree ("race_id");--> statement-breakpoint
CREATE INDEX "races_castles" ON "races" USING btree ("race_date") WHERE is_castle_marathon or category = 'castle';--> statement-breakpoint
CREATE UNIQUE INDEX "entries_user_id_idempotency_key_index" ON "entries" USING btree ("user_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "entries_roster_id_created_at_index" ON "entries" USING btree ("roster_id","created_at");--> statement-breakpoint
CREATE INDEX "entries_payment_deadline_index" ON "entries" USING btree ("payment_deadline") WHERE status = 'pending_payment';--> statement-breakpoint
CREATE INDEX "payments_entry_id_index" ON "payments" USING btree ("entry_id");--> statement-breakpoint
CREATE INDEX "device_tokens_user_id_index" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "plans_user_id_race_id_index" ON "plans" USING btree ("user_id","race_id");--> statement-breakpoint
CREATE INDEX "plans_race_id_index" ON "plans" USING btree ("race_id");--> statement-breakpoint
CREATE INDEX "portal_calls_expires_at_index" ON "portal_calls" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "race_records_email_race_id_index" ON "race_records" USING btree ("email","race_id");--> statement-breakpoint
CREATE INDEX "race_records_user_id_index" ON "race_records" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "race_records_race_id_index" ON "race_records" USING btree ("race_id");--> statement-breakpoint
CREATE INDEX "team_requests_user_id_index" ON "team_requests" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "team_requests_one_standing" ON "team_requests" USING btree ("team_id","user_id") WHERE status <> 'declined';
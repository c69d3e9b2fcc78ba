CREATE TABLE "form_posts" (
	"id" text PRIMARY KEY NOT NULL,
	"answer" text,
	"posted_at" timestamp (3) with time zone NOT NULL
);

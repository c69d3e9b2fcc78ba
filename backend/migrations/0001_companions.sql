CREATE TABLE "companions" (
	"user_id" text NOT NULL,
	"id" text NOT NULL,
	"runner" jsonb NOT NULL,
	"tshirt_size" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "companions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "companions" ADD CONSTRAINT "companions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;

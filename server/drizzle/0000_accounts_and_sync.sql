CREATE TABLE "places" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lon" double precision NOT NULL,
	"is_public" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "identity" (
	"name" text PRIMARY KEY NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"activity" text NOT NULL,
	"started_at" bigint NOT NULL,
	"utc_offset_min" integer NOT NULL,
	"duration_sec" integer NOT NULL,
	"water_temp" integer,
	"air_temp" integer,
	"sauna_temp" integer,
	"place_id" uuid,
	"source" text NOT NULL,
	"visibility" text NOT NULL,
	"local_date" date NOT NULL,
	"cold_sec" integer NOT NULL,
	"heat_sec" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_commits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"last_seq" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"seq" bigint NOT NULL,
	"data" text,
	"external_key" text,
	CONSTRAINT "sync_records_user_id_kind_id_pk" PRIMARY KEY("user_id","kind","id")
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"handle" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"recovery_hash" text NOT NULL,
	"is_pro" boolean DEFAULT false NOT NULL,
	"billing_plan" text,
	"created_at" bigint NOT NULL,
	CONSTRAINT "users_handle_unique" UNIQUE("handle")
);
--> statement-breakpoint
ALTER TABLE "places" ADD CONSTRAINT "places_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_commits" ADD CONSTRAINT "sync_commits_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "places_by_user" ON "places" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_start" ON "sessions" USING btree ("user_id","started_at","id");--> statement-breakpoint
CREATE INDEX "sessions_by_day" ON "sessions" USING btree ("user_id","local_date");--> statement-breakpoint
CREATE INDEX "sessions_by_place" ON "sessions" USING btree ("place_id","started_at");--> statement-breakpoint
CREATE UNIQUE INDEX "sync_commits_in_order" ON "sync_commits" USING btree ("user_id","last_seq");--> statement-breakpoint
CREATE UNIQUE INDEX "sync_records_in_order" ON "sync_records" USING btree ("user_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "sync_records_by_external_key" ON "sync_records" USING btree ("user_id","external_key");--> statement-breakpoint
CREATE INDEX "tokens_by_user" ON "tokens" USING btree ("user_id");
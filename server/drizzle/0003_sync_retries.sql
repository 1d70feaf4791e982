ALTER TABLE "sync_records" ADD COLUMN "author" text;--> statement-breakpoint
ALTER TABLE "sync_records" ADD COLUMN "uploads" text[] DEFAULT '{}' NOT NULL;
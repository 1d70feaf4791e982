CREATE TABLE `health_exports` (
	`session_id` text PRIMARY KEY NOT NULL,
	`written_stamp` integer
);
--> statement-breakpoint
CREATE TABLE `watch_inbox` (
	`external_id` text PRIMARY KEY NOT NULL,
	`profile_id` integer NOT NULL,
	`session` text NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);

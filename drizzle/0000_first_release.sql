CREATE TABLE `device_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`server_url` text,
	`user_id` text,
	`settings` text NOT NULL,
	`clock_skew_ms` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `profiles_account` ON `profiles` (`server_url`,`user_id`);--> statement-breakpoint
CREATE TABLE `record_versions` (
	`profile_id` integer NOT NULL,
	`kind` text NOT NULL,
	`id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	PRIMARY KEY(`profile_id`, `kind`, `id`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`profile_id` integer NOT NULL,
	`id` text NOT NULL,
	`activity` text NOT NULL,
	`started_at` integer NOT NULL,
	`utc_offset_min` integer NOT NULL,
	`duration_sec` integer NOT NULL,
	`target_sec` integer,
	`rounds` text NOT NULL,
	`water_temp` integer,
	`air_temp` integer,
	`sauna_temp` integer,
	`place_id` text,
	`feel` integer,
	`note` text NOT NULL,
	`source` text NOT NULL,
	`external_id` text,
	`visibility` text NOT NULL,
	`local_date` text NOT NULL,
	`monday` text NOT NULL,
	`cold_sec` integer NOT NULL,
	`heat_sec` integer NOT NULL,
	`longest_cold_sec` integer NOT NULL,
	PRIMARY KEY(`profile_id`, `id`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_by_start` ON `sessions` (`profile_id`,`started_at`);--> statement-breakpoint
CREATE INDEX `sessions_by_day` ON `sessions` (`profile_id`,`local_date`);--> statement-breakpoint
CREATE INDEX `sessions_by_week` ON `sessions` (`profile_id`,`monday`,`cold_sec`,`heat_sec`);
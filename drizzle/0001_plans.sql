CREATE TABLE `plans` (
	`profile_id` integer NOT NULL,
	`id` text NOT NULL,
	`created_at` integer NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	`stay_weeks` text NOT NULL,
	`terms` text NOT NULL,
	PRIMARY KEY(`profile_id`, `id`),
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);

ALTER TABLE `profiles` ADD `user` text;--> statement-breakpoint
ALTER TABLE `profiles` ADD `signed_in` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `profiles` ADD `database_id` text;--> statement-breakpoint
ALTER TABLE `profiles` ADD `cursor` text;--> statement-breakpoint
ALTER TABLE `record_versions` ADD `base_updated_at` integer;--> statement-breakpoint
ALTER TABLE `record_versions` ADD `unsent` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `record_versions` ADD `refusal` text;--> statement-breakpoint
CREATE INDEX `record_versions_unsent` ON `record_versions` (`profile_id`,`unsent`,`refusal`,`kind`);
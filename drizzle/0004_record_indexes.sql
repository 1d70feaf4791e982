CREATE INDEX `sessions_by_activity` ON `sessions` (`profile_id`,`activity`,`started_at`,`utc_offset_min`);--> statement-breakpoint
CREATE INDEX `sessions_by_longest_cold` ON `sessions` (`profile_id`,`longest_cold_sec`,`started_at`);--> statement-breakpoint
CREATE INDEX `sessions_by_water` ON `sessions` (`profile_id`,`water_temp`,`started_at`);--> statement-breakpoint
CREATE INDEX `sessions_by_sauna` ON `sessions` (`profile_id`,`sauna_temp`,`started_at`);
DROP INDEX "sessions_by_start";--> statement-breakpoint
DROP INDEX "sessions_by_day";--> statement-breakpoint
CREATE INDEX "sessions_by_start" ON "sessions" USING btree ("user_id","started_at","id","visibility");--> statement-breakpoint
CREATE INDEX "sessions_by_day" ON "sessions" USING btree ("user_id","local_date","visibility","source","cold_sec","heat_sec");
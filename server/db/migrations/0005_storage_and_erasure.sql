ALTER TABLE "media" ADD COLUMN "bytes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
CREATE INDEX "reports_subject" ON "reports" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "reports_reporter" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "delivered_media_file" ON "delivered_media" USING btree ("media_id");--> statement-breakpoint
CREATE INDEX "holds_surfer_all" ON "holds" USING btree ("surfer_id");--> statement-breakpoint
CREATE INDEX "media_owner" ON "media" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "notifications_reminding_of" ON "notifications" USING btree ("about_id") WHERE kind = 'session_reminder';--> statement-breakpoint
CREATE INDEX "payment_operations_cards" ON "payment_operations" USING btree ("surfer_id") WHERE kind = 'authorize';--> statement-breakpoint
CREATE INDEX "blocks_blocked" ON "blocks" USING btree ("blocked_id");
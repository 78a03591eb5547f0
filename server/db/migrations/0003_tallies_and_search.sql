CREATE TABLE "beach_tallies" (
	"beach_id" uuid PRIMARY KEY NOT NULL,
	"all_vendors" integer DEFAULT 0 NOT NULL,
	"visible_vendors" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX "bookings_status" ON "bookings" USING btree ("status","start_at","id");--> statement-breakpoint
CREATE INDEX "users_email_search" ON "users" USING gin ("email" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "vendors_applied" ON "vendors" USING btree ("applied_at","id");
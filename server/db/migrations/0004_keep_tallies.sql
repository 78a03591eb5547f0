CREATE FUNCTION "tally_beaches"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	-- One transaction at a time, so that two never meet the same tallies in opposite orders.
	PERFORM pg_advisory_xact_lock(9410231);
	INSERT INTO "beach_tallies" AS tally
	SELECT beach_id, sum(change), sum(change * visible::int)
	FROM (
		SELECT unnest(OLD.beach_ids), -1, OLD.visible
		UNION ALL SELECT unnest(NEW.beach_ids), 1, NEW.visible
	) changes (beach_id, change, visible)
	GROUP BY beach_id
	ON CONFLICT (beach_id) DO UPDATE SET
		all_vendors = tally.all_vendors + excluded.all_vendors,
		visible_vendors = tally.visible_vendors + excluded.visible_vendors;
	RETURN NULL;
END $$;
--> statement-breakpoint
-- Deferred to the commit, so that a transaction that holds the tallies waits for no other lock.
CREATE CONSTRAINT TRIGGER "vendors_tally_added" AFTER INSERT OR DELETE ON "vendors"
	INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION "tally_beaches"();
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER "vendors_tally_changed" AFTER UPDATE ON "vendors"
	INITIALLY DEFERRED FOR EACH ROW
	WHEN (OLD.beach_ids <> NEW.beach_ids OR OLD.visible <> NEW.visible)
	EXECUTE FUNCTION "tally_beaches"();
--> statement-breakpoint
INSERT INTO "beach_tallies"
SELECT unnest(beach_ids), count(*), count(*) FILTER (WHERE visible) FROM "vendors" GROUP BY 1;

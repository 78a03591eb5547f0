ALTER TABLE "vendors" ADD COLUMN "star_counts" integer[] DEFAULT '{0,0,0,0,0}' NOT NULL;--> statement-breakpoint
CREATE FUNCTION "tally_stars"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	IF TG_OP = 'INSERT' THEN
		UPDATE "vendors" SET star_counts[NEW.stars] = star_counts[NEW.stars] + 1 WHERE id = NEW.vendor_id;
	ELSE
		UPDATE "vendors" SET star_counts[OLD.stars] = star_counts[OLD.stars] - 1 WHERE id = OLD.vendor_id;
	END IF;
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER "reviews_tally" AFTER INSERT OR DELETE ON "reviews"
	FOR EACH ROW EXECUTE FUNCTION "tally_stars"();
--> statement-breakpoint
UPDATE "vendors" SET star_counts = array(
	SELECT (SELECT count(*) FROM "reviews" WHERE vendor_id = "vendors".id AND stars = given)
	FROM generate_series(1, 5) given ORDER BY given
) WHERE rating_count > 0;

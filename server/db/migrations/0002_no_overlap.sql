-- The vendor's row lock prevents clashes. This stops any that slip past it.
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_never_overlap"
	EXCLUDE USING gist ("vendor_id" WITH =, tstzrange("start_at", "end_at") WITH &&)
	WHERE (status in ('requested', 'confirmed', 'in_progress'));

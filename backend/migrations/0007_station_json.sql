-- GET /stations only joins these texts. The function is immutable because it fixes the time zone and format.
CREATE FUNCTION station_json(
	id uuid, name text, type text, lat double precision, lon double precision, equipment text[], status text,
	origin text, source jsonb, created_by uuid, confirmed_by uuid, updated_at timestamptz
) RETURNS text LANGUAGE sql IMMUTABLE AS $$
	SELECT row_to_json(station)::text FROM (
		SELECT id, name, type, lat, lon, equipment, status, origin, source,
			created_by AS "createdBy", confirmed_by AS "confirmedBy",
			to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt"
	) station
$$;--> statement-breakpoint
ALTER TABLE "stations" ADD COLUMN "as_json" text GENERATED ALWAYS AS (
	station_json(id, name, type, lat, lon, equipment, status, origin, source, created_by, confirmed_by, updated_at)
) STORED;

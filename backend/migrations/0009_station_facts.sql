ALTER TABLE "stations" DROP COLUMN "as_json";--> statement-breakpoint
DROP FUNCTION station_json;--> statement-breakpoint
ALTER TABLE "stations" ADD COLUMN "facts" jsonb;--> statement-breakpoint
ALTER TABLE "stations" ADD COLUMN "trail" jsonb;--> statement-breakpoint
ALTER TABLE "stations" ADD COLUMN "broken" text[];--> statement-breakpoint
ALTER TABLE "stations" ADD COLUMN "data_date" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "stations" ADD COLUMN "left_source" boolean;--> statement-breakpoint
CREATE INDEX "stations_updated_at_index" ON "stations" USING btree ("updated_at");--> statement-breakpoint
UPDATE "stations" SET "source" = "source" - 'licence' WHERE "source"->>'licence' = 'Licence not stated';--> statement-breakpoint
UPDATE "stations" SET "data_date" = "updated_at" WHERE "origin" = 'community';--> statement-breakpoint
-- GET /stations only joins these texts. The function is immutable because it fixes the time zone and format.
CREATE FUNCTION station_json(
	id uuid, name text, type text, lat double precision, lon double precision, equipment text[], status text,
	origin text, source jsonb, created_by uuid, confirmed_by uuid, updated_at timestamptz,
	facts jsonb, trail jsonb, broken text[], data_date timestamptz, left_source boolean
) RETURNS text LANGUAGE sql IMMUTABLE AS $$
	SELECT row_to_json(station)::text FROM (
		SELECT id, name, type, lat, lon, equipment, status, origin, source,
			created_by AS "createdBy", confirmed_by AS "confirmedBy",
			to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "updatedAt",
			facts, trail, broken,
			to_char(data_date AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "dataDate",
			left_source AS "leftSource"
	) station
$$;--> statement-breakpoint
-- An index entry holds at most 2,700 bytes.
CREATE FUNCTION null_if_too_long_for_index(content text) RETURNS text LANGUAGE plpgsql IMMUTABLE AS $$
	BEGIN RETURN CASE WHEN octet_length(content) <= 2500 THEN content END; END
$$;--> statement-breakpoint
ALTER TABLE "stations" ADD COLUMN "as_json" text GENERATED ALWAYS AS (
	null_if_too_long_for_index(station_json(
		id, name, type, lat, lon, equipment, status, origin, source, created_by, confirmed_by, updated_at,
		facts, trail, broken, data_date, left_source
	))
) STORED;--> statement-breakpoint
CREATE INDEX "stations_position" ON "stations" USING btree ("lat", "lon", "id") INCLUDE ("as_json");--> statement-breakpoint
CREATE INDEX "stations_by_strip" ON "stations" USING btree ((floor("lat" * 4)::int), "lon") INCLUDE ("lat", "id", "as_json");

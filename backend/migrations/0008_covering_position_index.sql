-- With the JSON included, a page of stations is read from an index alone, and not from a table page for each.
DROP INDEX "stations_position";--> statement-breakpoint
CREATE INDEX "stations_position" ON "stations" USING btree ("lat", "lon", "id") INCLUDE ("as_json");--> statement-breakpoint
-- Strips of a quarter degree of latitude, each sorted by longitude.
CREATE INDEX "stations_by_strip" ON "stations" USING btree ((floor("lat" * 4)::int), "lon") INCLUDE ("lat", "id", "as_json");

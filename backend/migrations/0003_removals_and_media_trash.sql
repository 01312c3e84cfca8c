CREATE TABLE "media_trash" (
	"path" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "station_removals" (
	"station_id" uuid PRIMARY KEY NOT NULL,
	"status_before" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "station_removals" ADD CONSTRAINT "station_removals_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE cascade ON UPDATE no action;
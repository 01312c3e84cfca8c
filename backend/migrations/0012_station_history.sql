CREATE TABLE "contributors" (
	"alias" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"barred_at" timestamp (3) with time zone,
	"day_ends_at" timestamp (3) with time zone,
	"spent" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "contributors_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "station_edit_rejections" (
	"edit_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "station_edit_rejections_edit_id_user_id_pk" PRIMARY KEY("edit_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "station_history" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "station_history_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"station_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"aliases" uuid[] NOT NULL,
	"subject_id" uuid,
	"before" jsonb NOT NULL,
	"after" jsonb NOT NULL,
	"undone_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "tip_reports" (
	"tip_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"dismissed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "tip_reports_tip_id_user_id_pk" PRIMARY KEY("tip_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "station_tips" (
	"id" uuid PRIMARY KEY NOT NULL,
	"station_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "photo_reports" ADD COLUMN "dismissed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "station_edits" ADD COLUMN "changes" jsonb;--> statement-breakpoint
ALTER TABLE "station_reports" ADD COLUMN "dismissed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "contributors" ADD CONSTRAINT "contributors_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_edit_rejections" ADD CONSTRAINT "station_edit_rejections_edit_id_station_edits_id_fk" FOREIGN KEY ("edit_id") REFERENCES "public"."station_edits"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_edit_rejections" ADD CONSTRAINT "station_edit_rejections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_history" ADD CONSTRAINT "station_history_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tip_reports" ADD CONSTRAINT "tip_reports_tip_id_station_tips_id_fk" FOREIGN KEY ("tip_id") REFERENCES "public"."station_tips"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tip_reports" ADD CONSTRAINT "tip_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_tips" ADD CONSTRAINT "station_tips_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "station_tips" ADD CONSTRAINT "station_tips_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "station_edit_rejections_user_id_index" ON "station_edit_rejections" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "station_history_station_id_id_index" ON "station_history" USING btree ("station_id","id");--> statement-breakpoint
CREATE INDEX "tip_reports_user_id_index" ON "tip_reports" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "station_tips_station_id_created_at_id_index" ON "station_tips" USING btree ("station_id","created_at","id");--> statement-breakpoint
CREATE INDEX "station_tips_user_id_index" ON "station_tips" USING btree ("user_id");--> statement-breakpoint
-- A proposal held every field. An open one keeps what it would change, and a closed one all that it said.
UPDATE "station_edits" edit SET "changes" = jsonb_strip_nulls(jsonb_build_object(
	'name', CASE WHEN edit.state <> 'open' OR edit.name <> station.name THEN edit.name END,
	'type', CASE WHEN edit.state <> 'open' OR edit.type <> station.type THEN edit.type END,
	'position', CASE WHEN edit.state <> 'open' OR abs(edit.lat - station.lat) + abs(edit.lon - station.lon) > 0.00002
		THEN jsonb_build_object('lat', edit.lat, 'lon', edit.lon) END,
	'pieces', (
		SELECT jsonb_object_agg(piece, piece = ANY(edit.equipment)) FROM unnest(edit.equipment || station.equipment) piece
		WHERE edit.state <> 'open' OR (piece = ANY(edit.equipment)) <> (piece = ANY(station.equipment))
	)
)) FROM "stations" station WHERE station.id = edit.station_id;--> statement-breakpoint
UPDATE "station_edits" SET "state" = 'superseded' WHERE "changes" = '{}';--> statement-breakpoint
ALTER TABLE "station_edits" ALTER COLUMN "changes" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "station_edits" DROP COLUMN "name";--> statement-breakpoint
ALTER TABLE "station_edits" DROP COLUMN "type";--> statement-breakpoint
ALTER TABLE "station_edits" DROP COLUMN "lat";--> statement-breakpoint
ALTER TABLE "station_edits" DROP COLUMN "lon";--> statement-breakpoint
ALTER TABLE "station_edits" DROP COLUMN "equipment";

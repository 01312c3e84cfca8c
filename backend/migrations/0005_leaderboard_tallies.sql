CREATE TABLE "leaderboard_tallies" (
	"run_id" uuid NOT NULL,
	"allows_manual" boolean NOT NULL,
	"from_ms" integer NOT NULL,
	"athletes" integer NOT NULL,
	CONSTRAINT "leaderboard_tallies_run_id_allows_manual_from_ms_pk" PRIMARY KEY("run_id","allows_manual","from_ms")
);
--> statement-breakpoint
ALTER TABLE "leaderboard_tallies" ADD CONSTRAINT "leaderboard_tallies_run_id_runs_id_fk" FOREIGN KEY ("run_id") REFERENCES "public"."runs"("id") ON DELETE cascade ON UPDATE no action;
CREATE TABLE "cohort_members" (
	"user_id" uuid NOT NULL,
	"sex" text NOT NULL,
	"weight_band" smallint NOT NULL,
	"birth_year" smallint NOT NULL,
	"has_strength" boolean NOT NULL,
	"last_session_date" text,
	"total" smallint NOT NULL,
	CONSTRAINT "cohort_members_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
ALTER TABLE "cohort_members" ADD CONSTRAINT "cohort_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "cohort_members_cohort_index" ON "cohort_members" USING btree ("sex","weight_band","birth_year","has_strength","last_session_date","total");
CREATE TABLE "oauth_states" (
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"state_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "oauth_states_user_id_provider_pk" PRIMARY KEY("user_id","provider")
);
--> statement-breakpoint
CREATE TABLE "provider_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"encrypted_tokens" text NOT NULL,
	"token_expires_at" timestamp with time zone,
	"connected_at" timestamp with time zone NOT NULL,
	"last_sync_at" timestamp with time zone,
	"last_import_at" timestamp with time zone,
	"next_import_at" timestamp with time zone,
	"error" text,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp with time zone,
	"is_last_upload_rejected" boolean DEFAULT false NOT NULL,
	"readiness_score" jsonb
);
--> statement-breakpoint
CREATE TABLE "provider_rate_limits" (
	"provider" text PRIMARY KEY NOT NULL,
	"ends_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "provider_uploads" (
	"link_id" uuid NOT NULL,
	"session_id" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"upload_id" text,
	"queued_at" timestamp with time zone NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "provider_uploads_link_id_session_id_pk" PRIMARY KEY("link_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "workout_identities" (
	"user_id" uuid NOT NULL,
	"session_id" text NOT NULL,
	"started_at" timestamp with time zone,
	"ended_at" timestamp with time zone,
	"source_id_hashes" text[] NOT NULL,
	CONSTRAINT "workout_identities_user_id_session_id_pk" PRIMARY KEY("user_id","session_id")
);
--> statement-breakpoint
ALTER TABLE "oauth_states" ADD CONSTRAINT "oauth_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_links" ADD CONSTRAINT "provider_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_uploads" ADD CONSTRAINT "provider_uploads_link_id_provider_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."provider_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_identities" ADD CONSTRAINT "workout_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "oauth_states_hash_index" ON "oauth_states" USING btree ("state_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "provider_links_user_index" ON "provider_links" USING btree ("user_id","provider");--> statement-breakpoint
CREATE INDEX "provider_links_next_import_index" ON "provider_links" USING btree ("next_import_at");--> statement-breakpoint
CREATE INDEX "provider_uploads_pending_index" ON "provider_uploads" USING btree ("link_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "workout_identities_time_index" ON "workout_identities" USING btree ("user_id","ended_at");--> statement-breakpoint
CREATE INDEX "workout_identities_source_index" ON "workout_identities" USING gin ("source_id_hashes");
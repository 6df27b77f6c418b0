CREATE TABLE "apple_nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "session_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"email" text NOT NULL,
	"ip_address_hash" text NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"is_used" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"apple_subject" text,
	"encrypted_apple_refresh_token" text,
	"sync_sequence" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_apple_subject_unique" UNIQUE("apple_subject")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"period_hash" text PRIMARY KEY NOT NULL,
	"reported_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "store_events" (
	"store" text NOT NULL,
	"event_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "store_events_store_event_id_pk" PRIMARY KEY("store","event_id")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"store" text NOT NULL,
	"subscription_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"replaced_subscription_id" text,
	"plan" text NOT NULL,
	"started_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"is_revoked" boolean NOT NULL,
	"reported_at" timestamp with time zone NOT NULL,
	"renewal_status" text NOT NULL,
	"grace_ends_at" timestamp with time zone,
	"renewal_reported_at" timestamp with time zone,
	CONSTRAINT "subscriptions_store_subscription_id_pk" PRIMARY KEY("store","subscription_id")
);
--> statement-breakpoint
CREATE TABLE "trials" (
	"user_id" uuid NOT NULL,
	"ends_at" timestamp with time zone NOT NULL,
	CONSTRAINT "trials_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "coach_memories" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"body" json NOT NULL,
	CONSTRAINT "coach_memories_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "coach_messages" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "coach_messages_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"body" json NOT NULL,
	CONSTRAINT "coach_messages_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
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
	"external_id" text,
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
CREATE TABLE "documents" (
	"user_id" uuid NOT NULL,
	"id" text NOT NULL,
	"type" text NOT NULL,
	"updated_at" bigint NOT NULL,
	"device_id" uuid NOT NULL,
	"is_deleted" boolean NOT NULL,
	"body" json NOT NULL,
	"body_length" integer NOT NULL,
	"sequence" bigint NOT NULL,
	CONSTRAINT "documents_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "session_tokens" ADD CONSTRAINT "session_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_events" ADD CONSTRAINT "store_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trials" ADD CONSTRAINT "trials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_memories" ADD CONSTRAINT "coach_memories_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_messages" ADD CONSTRAINT "coach_messages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "oauth_states" ADD CONSTRAINT "oauth_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_links" ADD CONSTRAINT "provider_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_uploads" ADD CONSTRAINT "provider_uploads_link_id_provider_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."provider_links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workout_identities" ADD CONSTRAINT "workout_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cohort_members" ADD CONSTRAINT "cohort_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "apple_nonces_expires_at_index" ON "apple_nonces" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "session_tokens_user_index" ON "session_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_email_index" ON "sign_in_codes" USING btree ("email");--> statement-breakpoint
CREATE INDEX "sign_in_codes_ip_address_index" ON "sign_in_codes" USING btree ("ip_address_hash");--> statement-breakpoint
CREATE INDEX "sign_in_codes_created_at_index" ON "sign_in_codes" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "store_events_user_index" ON "store_events" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_replaced_index" ON "subscriptions" USING btree ("replaced_subscription_id");--> statement-breakpoint
CREATE INDEX "coach_messages_sequence_index" ON "coach_messages" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE UNIQUE INDEX "oauth_states_hash_index" ON "oauth_states" USING btree ("state_hash");--> statement-breakpoint
CREATE UNIQUE INDEX "provider_links_user_index" ON "provider_links" USING btree ("user_id","provider");--> statement-breakpoint
CREATE INDEX "provider_links_next_import_index" ON "provider_links" USING btree ("next_import_at");--> statement-breakpoint
CREATE INDEX "provider_uploads_pending_index" ON "provider_uploads" USING btree ("link_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "workout_identities_time_index" ON "workout_identities" USING btree ("user_id","ended_at");--> statement-breakpoint
CREATE INDEX "workout_identities_source_index" ON "workout_identities" USING gin ("source_id_hashes");--> statement-breakpoint
CREATE INDEX "cohort_members_cohort_index" ON "cohort_members" USING btree ("sex","weight_band","birth_year","has_strength","last_session_date","total");--> statement-breakpoint
CREATE UNIQUE INDEX "documents_sequence_index" ON "documents" USING btree ("user_id","sequence") WHERE "documents"."sequence" is not null;
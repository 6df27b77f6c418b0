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
ALTER TABLE "store_events" ADD CONSTRAINT "store_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "store_events_user_index" ON "store_events" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_user_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "subscriptions_replaced_index" ON "subscriptions" USING btree ("replaced_subscription_id");
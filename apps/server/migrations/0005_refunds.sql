CREATE TABLE "refunds" (
	"period_hash" text PRIMARY KEY NOT NULL,
	"reported_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);

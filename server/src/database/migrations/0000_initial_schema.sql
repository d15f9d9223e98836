CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"time_zone" text NOT NULL,
	"resets_at" bigint NOT NULL,
	"used_count" integer DEFAULT 0 NOT NULL,
	"web_search_count" integer DEFAULT 0 NOT NULL,
	"spent_points" integer DEFAULT 0 NOT NULL,
	"purchased_points" integer DEFAULT 0 NOT NULL,
	"subscription" jsonb,
	"is_sandbox" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"account_id" uuid NOT NULL,
	"linked_at" bigint NOT NULL,
	CONSTRAINT "installations_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"environment" text NOT NULL,
	"transaction_id" text NOT NULL,
	"owner_ids" text[] NOT NULL,
	"product_id" text NOT NULL,
	"points" integer NOT NULL,
	"purchased_at" bigint NOT NULL,
	"expires_at" bigint,
	"revoked_at" bigint,
	"is_trial" boolean NOT NULL,
	"observed_at" bigint NOT NULL,
	"renewal" jsonb,
	"needs_acknowledgement" boolean NOT NULL,
	"acknowledgement_attempted_at" bigint NOT NULL,
	"has_used_trial" boolean NOT NULL,
	"is_claimed" boolean NOT NULL,
	"account_id" uuid,
	CONSTRAINT "purchases_store_environment_transaction_id_pk" PRIMARY KEY("store","environment","transaction_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "reservations" (
	"idempotency_key" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"source" text NOT NULL,
	"status" text DEFAULT 'reserved' NOT NULL,
	"resets_at" bigint NOT NULL,
	"can_search_web" boolean NOT NULL,
	"repeat_count" integer DEFAULT 0 NOT NULL,
	"created_at" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "installations" ADD CONSTRAINT "installations_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reservations" ADD CONSTRAINT "reservations_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "installations_account_id_index" ON "installations" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "purchases_account_id_index" ON "purchases" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "purchases_owner_ids_index" ON "purchases" USING gin ("owner_ids") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "purchases_acknowledgement_attempted_at_index" ON "purchases" USING btree ("acknowledgement_attempted_at") WHERE "purchases"."needs_acknowledgement";--> statement-breakpoint
CREATE INDEX "reservations_status_created_at_index" ON "reservations" USING btree ("status","created_at");
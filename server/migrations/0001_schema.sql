CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"blocker_name" text,
	"blocked_name" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id")
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "password_resets_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" text NOT NULL,
	"display_name" text NOT NULL,
	"zip" text NOT NULL,
	"approx_lat" double precision,
	"approx_lng" double precision,
	"market_id" uuid,
	"suspended_until" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "assistant_actions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"summary" text NOT NULL,
	"steps" jsonb NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "baskets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"market_id" uuid NOT NULL,
	"title" text NOT NULL,
	"price_cents" integer NOT NULL,
	"listing_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cautious_sellers" (
	"user_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid NOT NULL,
	"listing_title" text NOT NULL,
	"listing_type" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"requester_id" uuid NOT NULL,
	"message" text NOT NULL,
	"status" text NOT NULL,
	"held" boolean NOT NULL,
	"thread_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drafts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"origin" text NOT NULL,
	"source_photo_key" uuid,
	"photos" uuid[] DEFAULT '{}' NOT NULL,
	"siglip2_base_look" text,
	"seen_as" text,
	"item_id" text,
	"title" text NOT NULL,
	"variety" text,
	"description" text NOT NULL,
	"category_id" text NOT NULL,
	"unit" text,
	"suggested_price_cents" integer,
	"price_basis" jsonb NOT NULL,
	"confidence" text NOT NULL,
	"alternative_ids" text[] DEFAULT '{}' NOT NULL,
	"mixed_harvest" boolean DEFAULT false NOT NULL,
	"like_draft_ids" uuid[] DEFAULT '{}' NOT NULL,
	"remembered_listing_id" uuid,
	"status" text DEFAULT 'open' NOT NULL,
	"listing_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seller_memories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"listing_id" uuid,
	"item_id" text,
	"title" text NOT NULL,
	"variety" text,
	"price_cents" integer,
	"unit" text,
	"siglip2_base_look" text,
	"seen_as" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "drops" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"market_id" uuid NOT NULL,
	"title" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text NOT NULL,
	"listing_ids" uuid[] NOT NULL,
	"cancelled_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_listings" (
	"event_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "event_listings_event_id_listing_id_pk" PRIMARY KEY("event_id","listing_id")
);
--> statement-breakpoint
CREATE TABLE "event_reads" (
	"user_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	CONSTRAINT "event_reads_user_id_event_id_pk" PRIMARY KEY("user_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"user_id" uuid NOT NULL,
	"market_id" uuid NOT NULL,
	"listings_since" timestamp (3) with time zone,
	"drops_since" timestamp (3) with time zone,
	"seen_through" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "follows_user_id_market_id_pk" PRIMARY KEY("user_id","market_id")
);
--> statement-breakpoint
CREATE TABLE "market_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"market_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"drop_id" uuid,
	"first_at" timestamp (3) with time zone NOT NULL,
	"last_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "market_events_dropId_kind_unique" UNIQUE("drop_id","kind")
);
--> statement-breakpoint
CREATE TABLE "restock_alerts" (
	"listing_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "restock_alerts_listing_id_user_id_pk" PRIMARY KEY("listing_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "grow_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"log_id" uuid NOT NULL,
	"stage" text NOT NULL,
	"crop" text NOT NULL,
	"note" text NOT NULL,
	"photos" uuid[] NOT NULL,
	"date" date NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "grow_logs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"plot_listing_id" uuid,
	"grower_id" uuid NOT NULL,
	"owner_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "grow_logs_plotListingId_growerId_unique" UNIQUE("plot_listing_id","grower_id")
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"market_id" uuid NOT NULL,
	"type" text NOT NULL,
	"title" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"category_id" text NOT NULL,
	"price_cents" integer,
	"unit" text,
	"quantity" integer,
	"photos" uuid[] DEFAULT '{}' NOT NULL,
	"ingredients" text,
	"allergens" text,
	"plot_size_sqft" integer,
	"available_from" date,
	"available_until" date,
	"plot_terms" text,
	"permit_ids" uuid[] DEFAULT '{}' NOT NULL,
	"pickup_spot_id" uuid NOT NULL,
	"area" text NOT NULL,
	"approx_lat" double precision NOT NULL,
	"approx_lng" double precision NOT NULL,
	"status" text NOT NULL,
	"status_reason" text,
	"sold_out" boolean DEFAULT false NOT NULL,
	"needs_approval" boolean DEFAULT false NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"content_version" integer DEFAULT 1 NOT NULL,
	"published_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"position" "cube" GENERATED ALWAYS AS (cube(array[cos(radians(approx_lat)) * cos(radians(approx_lng)), cos(radians(approx_lat)) * sin(radians(approx_lng)), sin(radians(approx_lat))])) STORED,
	"search" "tsvector" NOT NULL,
	CONSTRAINT "listings_stock" CHECK (quantity >= 0)
);
--> statement-breakpoint
CREATE TABLE "permits" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"file_key" uuid NOT NULL,
	"content_type" text NOT NULL,
	"category_id" text NOT NULL,
	"expires_on" date,
	"lapsed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"word" text PRIMARY KEY NOT NULL,
	"stem" text NOT NULL,
	"witness_id" uuid NOT NULL,
	"uses" integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "markets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text,
	"story" text DEFAULT '' NOT NULL,
	"cover_key" uuid,
	"held_words" jsonb,
	"removed_words" jsonb,
	"words_version" integer DEFAULT 1 NOT NULL,
	"payment_handles" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"delivery_enabled" boolean DEFAULT false NOT NULL,
	"delivery_radius_mi" double precision DEFAULT 5 NOT NULL,
	"delivery_fee_cents" integer DEFAULT 0 NOT NULL,
	"paused" boolean DEFAULT false NOT NULL,
	"paused_at" timestamp (3) with time zone,
	CONSTRAINT "markets_ownerId_unique" UNIQUE("owner_id")
);
--> statement-breakpoint
CREATE TABLE "spots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"market_id" uuid NOT NULL,
	"label" text NOT NULL,
	"zip" text NOT NULL,
	"area" text NOT NULL,
	"offset_north_mi" double precision NOT NULL,
	"offset_east_mi" double precision NOT NULL,
	"approx_lat" double precision NOT NULL,
	"approx_lng" double precision NOT NULL,
	"estimated" boolean NOT NULL,
	"time_zone" text NOT NULL,
	"hours" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"directions" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "file_removals" (
	"key" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"placeholder" text NOT NULL,
	"sealed" boolean DEFAULT false NOT NULL,
	"check_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"thread_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" text NOT NULL,
	"kind" text NOT NULL,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "messages_in_order" UNIQUE("thread_id","seq"),
	CONSTRAINT "messages_sent_once" UNIQUE("sender_id","thread_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "thread_sides" (
	"thread_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"other_id" uuid,
	"role" text NOT NULL,
	"read_seq" integer DEFAULT 0 NOT NULL,
	"unread_count" integer DEFAULT 0 NOT NULL,
	"last_activity_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "thread_sides_thread_id_user_id_pk" PRIMARY KEY("thread_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"source_type" text NOT NULL,
	"source_id" uuid NOT NULL,
	"listing_id" uuid,
	"spot_id" uuid,
	"subject" text NOT NULL,
	"opening" text NOT NULL,
	"payee" text NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"frozen_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "threads_sourceId_unique" UNIQUE("source_id")
);
--> statement-breakpoint
CREATE TABLE "case_log" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "case_log_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"case_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"event" jsonb NOT NULL,
	"author_id" uuid,
	"author_name" text,
	"text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"owner_id" uuid,
	"title" text NOT NULL,
	"complaints" jsonb NOT NULL,
	"screening" jsonb,
	"appeals" jsonb NOT NULL,
	"opened_by_staff" boolean NOT NULL,
	"version" integer NOT NULL,
	"open" boolean NOT NULL,
	"urgent" boolean NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	"last_outcome" text,
	"held_by" uuid,
	"held_until" timestamp (3) with time zone,
	CONSTRAINT "cases_targetId_targetType_unique" UNIQUE("target_id","target_type")
);
--> statement-breakpoint
CREATE TABLE "decisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"subject_id" uuid NOT NULL,
	"moderator_id" uuid NOT NULL,
	"moderator_name" text NOT NULL,
	"outcome" text NOT NULL,
	"reason" text NOT NULL,
	"removed" boolean NOT NULL,
	"warned" boolean NOT NULL,
	"warned_buyers" boolean NOT NULL,
	"suspended_until" timestamp (3) with time zone,
	"taken" jsonb NOT NULL,
	"appeal_text" text,
	"appeal_answer" text,
	"reversed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "decisions_caseId_version_unique" UNIQUE("case_id","version")
);
--> statement-breakpoint
CREATE TABLE "evidence" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"report_id" uuid,
	"owner_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"format" smallint DEFAULT 1 NOT NULL,
	"content" jsonb NOT NULL,
	"photos" uuid[] NOT NULL,
	"frozen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "moderators" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"personal_user_id" uuid,
	"digest_sent_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "queue_tallies" (
	"shard" integer PRIMARY KEY NOT NULL,
	"all" integer NOT NULL,
	"urgent" integer NOT NULL,
	"reports" integer NOT NULL,
	"screenings" integer NOT NULL,
	"appeals" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report_links" (
	"report_id" uuid NOT NULL,
	"earlier_user_id" uuid NOT NULL,
	CONSTRAINT "report_links_report_id_earlier_user_id_pk" PRIMARY KEY("report_id","earlier_user_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"accused_id" uuid,
	"voice" uuid NOT NULL,
	"reason" text NOT NULL,
	"text" text NOT NULL,
	"status" text NOT NULL,
	"outcome" text,
	"decision_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "stock_reasons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "stock_reasons_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"outcome" text NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "threat_alerts" (
	"moderator_id" uuid NOT NULL,
	"case_id" uuid NOT NULL,
	"send_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "threat_alerts_moderator_id_case_id_pk" PRIMARY KEY("moderator_id","case_id")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"source" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"date" date NOT NULL,
	"note" text NOT NULL,
	"expense_category" text,
	"miles" double precision,
	"order_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "ledger_entries_orderId_unique" UNIQUE("order_id")
);
--> statement-breakpoint
CREATE TABLE "switches" (
	"name" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "order_goods" (
	"order_id" uuid NOT NULL,
	"listing_id" uuid NOT NULL,
	"units" integer NOT NULL,
	"taken" boolean DEFAULT false NOT NULL,
	CONSTRAINT "order_goods_order_id_listing_id_pk" PRIMARY KEY("order_id","listing_id")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"market_id" uuid,
	"market_name" text NOT NULL,
	"seller_id" uuid,
	"buyer_id" uuid,
	"lines" jsonb NOT NULL,
	"mode" text NOT NULL,
	"spot_id" uuid,
	"spot_label" text NOT NULL,
	"time_zone" text NOT NULL,
	"pickup_window_start" timestamp (3) with time zone,
	"pickup_window_end" timestamp (3) with time zone,
	"drop_id" uuid,
	"delivery_address" text,
	"delivery_zip" text,
	"delivery_distance_mi" integer,
	"delivery_fee_cents" integer NOT NULL,
	"total_cents" integer NOT NULL,
	"status" text NOT NULL,
	"cancel_cause" text,
	"held" boolean NOT NULL,
	"thread_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vanished_listings" (
	"listing_id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"format" smallint DEFAULT 1 NOT NULL,
	"evidence" jsonb NOT NULL,
	"photos" uuid[] NOT NULL,
	"kept_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alert_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"alerts_on" boolean DEFAULT true NOT NULL,
	"email_updates" boolean DEFAULT false NOT NULL,
	"email_messages" boolean DEFAULT false NOT NULL,
	"email_pace" text DEFAULT 'daily' NOT NULL,
	"email_confirmed" boolean DEFAULT false NOT NULL,
	"confirm_token_hash" text,
	"confirm_by" timestamp (3) with time zone,
	"unsubscribe_token" text NOT NULL,
	"mailed_through" timestamp (3) with time zone NOT NULL,
	"digest_due_at" timestamp (3) with time zone,
	CONSTRAINT "alert_settings_confirmTokenHash_unique" UNIQUE("confirm_token_hash"),
	CONSTRAINT "alert_settings_unsubscribeToken_unique" UNIQUE("unsubscribe_token")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"about_user_id" uuid,
	"predates_suspension" boolean DEFAULT false NOT NULL,
	"listing_id" uuid,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"link" text NOT NULL,
	"read_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempt_counts" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"stored" jsonb,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"payload" "bytea"
);
--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_actions" ADD CONSTRAINT "assistant_actions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "baskets" ADD CONSTRAINT "baskets_market_id_markets_id_fk" FOREIGN KEY ("market_id") REFERENCES "public"."markets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cautious_sellers" ADD CONSTRAINT "cautious_sellers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drafts" ADD CONSTRAINT "drafts_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drafts" ADD CONSTRAINT "drafts_remembered_listing_id_listings_id_fk" FOREIGN KEY ("remembered_listing_id") REFERENCES "public"."listings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drafts" ADD CONSTRAINT "drafts_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seller_memories" ADD CONSTRAINT "seller_memories_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "seller_memories" ADD CONSTRAINT "seller_memories_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drops" ADD CONSTRAINT "drops_market_id_markets_id_fk" FOREIGN KEY ("market_id") REFERENCES "public"."markets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_listings" ADD CONSTRAINT "event_listings_event_id_market_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."market_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_listings" ADD CONSTRAINT "event_listings_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_reads" ADD CONSTRAINT "event_reads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_reads" ADD CONSTRAINT "event_reads_event_id_market_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."market_events"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_market_id_markets_id_fk" FOREIGN KEY ("market_id") REFERENCES "public"."markets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "market_events" ADD CONSTRAINT "market_events_market_id_markets_id_fk" FOREIGN KEY ("market_id") REFERENCES "public"."markets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "market_events" ADD CONSTRAINT "market_events_drop_id_drops_id_fk" FOREIGN KEY ("drop_id") REFERENCES "public"."drops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "restock_alerts" ADD CONSTRAINT "restock_alerts_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "restock_alerts" ADD CONSTRAINT "restock_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grow_entries" ADD CONSTRAINT "grow_entries_log_id_grow_logs_id_fk" FOREIGN KEY ("log_id") REFERENCES "public"."grow_logs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grow_logs" ADD CONSTRAINT "grow_logs_plot_listing_id_listings_id_fk" FOREIGN KEY ("plot_listing_id") REFERENCES "public"."listings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grow_logs" ADD CONSTRAINT "grow_logs_grower_id_users_id_fk" FOREIGN KEY ("grower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grow_logs" ADD CONSTRAINT "grow_logs_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_market_id_markets_id_fk" FOREIGN KEY ("market_id") REFERENCES "public"."markets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_pickup_spot_id_spots_id_fk" FOREIGN KEY ("pickup_spot_id") REFERENCES "public"."spots"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permits" ADD CONSTRAINT "permits_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "permits" ADD CONSTRAINT "permits_file_key_media_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."media"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "markets" ADD CONSTRAINT "markets_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spots" ADD CONSTRAINT "spots_market_id_markets_id_fk" FOREIGN KEY ("market_id") REFERENCES "public"."markets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_sides" ADD CONSTRAINT "thread_sides_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_sides" ADD CONSTRAINT "thread_sides_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_sides" ADD CONSTRAINT "thread_sides_other_id_users_id_fk" FOREIGN KEY ("other_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_spot_id_spots_id_fk" FOREIGN KEY ("spot_id") REFERENCES "public"."spots"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "case_log" ADD CONSTRAINT "case_log_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_subject_id_users_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evidence" ADD CONSTRAINT "evidence_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evidence" ADD CONSTRAINT "evidence_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evidence" ADD CONSTRAINT "evidence_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderators" ADD CONSTRAINT "moderators_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderators" ADD CONSTRAINT "moderators_personal_user_id_users_id_fk" FOREIGN KEY ("personal_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_links" ADD CONSTRAINT "report_links_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_links" ADD CONSTRAINT "report_links_earlier_user_id_users_id_fk" FOREIGN KEY ("earlier_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_accused_id_users_id_fk" FOREIGN KEY ("accused_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_decision_id_decisions_id_fk" FOREIGN KEY ("decision_id") REFERENCES "public"."decisions"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threat_alerts" ADD CONSTRAINT "threat_alerts_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threat_alerts" ADD CONSTRAINT "threat_alerts_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_goods" ADD CONSTRAINT "order_goods_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_market_id_markets_id_fk" FOREIGN KEY ("market_id") REFERENCES "public"."markets"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vanished_listings" ADD CONSTRAINT "vanished_listings_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_settings" ADD CONSTRAINT "alert_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_about_user_id_users_id_fk" FOREIGN KEY ("about_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "blocks_blocked_id_index" ON "blocks" USING btree ("blocked_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "users_suspended_until_index" ON "users" USING btree ("suspended_until") WHERE suspended_until is not null;--> statement-breakpoint
CREATE INDEX "assistant_actions_owner_id_index" ON "assistant_actions" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "assistant_actions_created_at_index" ON "assistant_actions" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "baskets_market_id_index" ON "baskets" USING btree ("market_id");--> statement-breakpoint
CREATE UNIQUE INDEX "claims_one_pending" ON "claims" USING btree ("listing_id","requester_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "claims_listing_id_requester_id_index" ON "claims" USING btree ("listing_id","requester_id");--> statement-breakpoint
CREATE INDEX "claims_owner_id_created_at_id_index" ON "claims" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "claims_waiting" ON "claims" USING btree ("owner_id","created_at","id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "claims_requester_id_created_at_id_index" ON "claims" USING btree ("requester_id","created_at","id");--> statement-breakpoint
CREATE INDEX "drafts_owner_id_status_created_at_id_index" ON "drafts" USING btree ("owner_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "drafts_source_photo_key_index" ON "drafts" USING btree ("source_photo_key");--> statement-breakpoint
CREATE INDEX "drafts_photos" ON "drafts" USING gin ("photos") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "drafts_listing_id_index" ON "drafts" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "drafts_remembered_listing_id_index" ON "drafts" USING btree ("remembered_listing_id");--> statement-breakpoint
CREATE INDEX "drafts_closed" ON "drafts" USING btree ("created_at") WHERE status <> 'open';--> statement-breakpoint
CREATE INDEX "seller_memories_owner_id_created_at_index" ON "seller_memories" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "seller_memories_owner_id_item_id_index" ON "seller_memories" USING btree ("owner_id","item_id");--> statement-breakpoint
CREATE INDEX "seller_memories_listing_id_index" ON "seller_memories" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "drops_market_id_ends_at_index" ON "drops" USING btree ("market_id","ends_at");--> statement-breakpoint
CREATE INDEX "drops_ends_at_index" ON "drops" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "event_listings_listing_id_index" ON "event_listings" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "event_reads_event_id_index" ON "event_reads" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "follows_market_id_listings_since_index" ON "follows" USING btree ("market_id","listings_since");--> statement-breakpoint
CREATE INDEX "market_events_market_id_last_at_index" ON "market_events" USING btree ("market_id","last_at");--> statement-breakpoint
CREATE INDEX "market_events_last_at_index" ON "market_events" USING btree ("last_at");--> statement-breakpoint
CREATE INDEX "restock_alerts_user_id_index" ON "restock_alerts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "grow_entries_log_id_date_created_at_id_index" ON "grow_entries" USING btree ("log_id","date","created_at","id");--> statement-breakpoint
CREATE INDEX "grow_entries_photos" ON "grow_entries" USING gin ("photos");--> statement-breakpoint
CREATE INDEX "grow_logs_grower_id_index" ON "grow_logs" USING btree ("grower_id");--> statement-breakpoint
CREATE INDEX "grow_logs_owner_id_index" ON "grow_logs" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "listings_nearby" ON "listings" USING gist ("position","category_id","type","published_at",point(approx_lng, approx_lat),search tsvector_ops(siglen=256)) WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_newest" ON "listings" USING btree ("published_at","id") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_newest_by_category" ON "listings" USING btree ("category_id","published_at") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_words" ON "listings" USING gin ("search") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "listings_photos" ON "listings" USING gin ("photos") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "listings_expiring" ON "listings" USING btree ("expires_at") WHERE status in ('active', 'sold_out');--> statement-breakpoint
CREATE INDEX "listings_owner_id_created_at_id_index" ON "listings" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "listings_market_id_published_at_id_index" ON "listings" USING btree ("market_id","published_at","id");--> statement-breakpoint
CREATE INDEX "listings_pickup_spot_id_index" ON "listings" USING btree ("pickup_spot_id");--> statement-breakpoint
CREATE INDEX "permits_owner_id_index" ON "permits" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "permits_file_key_index" ON "permits" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "permits_expires_on_index" ON "permits" USING btree ("expires_on") WHERE not lapsed;--> statement-breakpoint
CREATE INDEX "search_words_prefix" ON "search_words" USING btree ("word" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "search_words_alike" ON "search_words" USING gin ("word" gin_trgm_ops) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "search_words_stem_index" ON "search_words" USING btree ("stem");--> statement-breakpoint
CREATE INDEX "search_words_witness_id_index" ON "search_words" USING btree ("witness_id");--> statement-breakpoint
CREATE INDEX "markets_cover_key_index" ON "markets" USING btree ("cover_key");--> statement-breakpoint
CREATE INDEX "spots_market_id_index" ON "spots" USING btree ("market_id");--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "media_check_at_index" ON "media" USING btree ("check_at");--> statement-breakpoint
CREATE INDEX "thread_sides_user_id_last_activity_at_thread_id_index" ON "thread_sides" USING btree ("user_id","last_activity_at","thread_id");--> statement-breakpoint
CREATE INDEX "thread_sides_other_id_user_id_index" ON "thread_sides" USING btree ("other_id","user_id");--> statement-breakpoint
CREATE INDEX "thread_sides_unread" ON "thread_sides" USING btree ("user_id") WHERE unread_count > 0;--> statement-breakpoint
CREATE INDEX "threads_listing_id_index" ON "threads" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "threads_spot_id_index" ON "threads" USING btree ("spot_id");--> statement-breakpoint
CREATE INDEX "case_log_case_id_seq_index" ON "case_log" USING btree ("case_id","seq");--> statement-breakpoint
CREATE INDEX "case_log_author_id_index" ON "case_log" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "cases_queue_all" ON "cases" USING btree ((not urgent),"due_at","id") WHERE open;--> statement-breakpoint
CREATE INDEX "cases_queue_urgent" ON "cases" USING btree ((not urgent),"due_at","id") WHERE urgent;--> statement-breakpoint
CREATE INDEX "cases_queue_reports" ON "cases" USING btree ((not urgent),"due_at","id") WHERE complaints <> '[]';--> statement-breakpoint
CREATE INDEX "cases_queue_screenings" ON "cases" USING btree ((not urgent),"due_at","id") WHERE screening is not null;--> statement-breakpoint
CREATE INDEX "cases_queue_appeals" ON "cases" USING btree ((not urgent),"due_at","id") WHERE appeals <> '[]';--> statement-breakpoint
CREATE INDEX "cases_oldest" ON "cases" USING btree ("opened_at","id") WHERE open;--> statement-breakpoint
CREATE INDEX "cases_closed" ON "cases" USING btree ("closed_at","id") WHERE closed_at is not null;--> statement-breakpoint
CREATE INDEX "cases_held" ON "cases" USING btree ("held_by") WHERE held_by is not null;--> statement-breakpoint
CREATE INDEX "cases_owner_id_index" ON "cases" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "decisions_subject_id_created_at_index" ON "decisions" USING btree ("subject_id","created_at");--> statement-breakpoint
CREATE INDEX "evidence_case_id_version_index" ON "evidence" USING btree ("case_id","version");--> statement-breakpoint
CREATE INDEX "evidence_report_id_index" ON "evidence" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "evidence_owner_id_index" ON "evidence" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "evidence_photos" ON "evidence" USING gin ("photos") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "report_links_earlier_user_id_index" ON "report_links" USING btree ("earlier_user_id");--> statement-breakpoint
CREATE INDEX "reports_case_id_reporter_id_index" ON "reports" USING btree ("case_id","reporter_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_created_at_id_index" ON "reports" USING btree ("reporter_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reports_accused_id_index" ON "reports" USING btree ("accused_id");--> statement-breakpoint
CREATE INDEX "reports_decision_id_index" ON "reports" USING btree ("decision_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_owner_id_date_created_at_id_index" ON "ledger_entries" USING btree ("owner_id","date","created_at","id");--> statement-breakpoint
CREATE INDEX "order_goods_listing_id_index" ON "order_goods" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "orders_market_id_index" ON "orders" USING btree ("market_id");--> statement-breakpoint
CREATE INDEX "orders_buyer_id_created_at_id_index" ON "orders" USING btree ("buyer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_seller_id_created_at_id_index" ON "orders" USING btree ("seller_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_open" ON "orders" USING btree ("seller_id","created_at","id") WHERE status in ('requested', 'accepted');--> statement-breakpoint
CREATE INDEX "orders_lapsing" ON "orders" USING btree ("pickup_window_end") WHERE status = 'requested';--> statement-breakpoint
CREATE INDEX "vanished_listings_owner_id_index" ON "vanished_listings" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "vanished_listings_kept_until_index" ON "vanished_listings" USING btree ("kept_until");--> statement-breakpoint
CREATE INDEX "vanished_listings_photos" ON "vanished_listings" USING gin ("photos") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "alert_settings_digest_due_at_index" ON "alert_settings" USING btree ("digest_due_at") WHERE digest_due_at is not null;--> statement-breakpoint
CREATE INDEX "notices_user_id_created_at_index" ON "notices" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "notices_about_user_id_index" ON "notices" USING btree ("about_user_id");--> statement-breakpoint
CREATE INDEX "notices_listing_id_index" ON "notices" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "notices_created_at_index" ON "notices" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");
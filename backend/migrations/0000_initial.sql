CREATE SEQUENCE "public"."self_bill_serials" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE SEQUENCE "public"."receipt_serials" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "account_links" (
	"user_id" uuid NOT NULL,
	"customer_no" text NOT NULL,
	"role" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "account_links_user_id_customer_no_pk" PRIMARY KEY("user_id","customer_no")
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"customer_no" text PRIMARY KEY NOT NULL,
	"segment" text NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"area_code" text NOT NULL,
	"registered_mobile" text NOT NULL,
	"email" text,
	"imported_mobile" text,
	"imported_email" text,
	"replaced_contacts" text[] DEFAULT '{}' NOT NULL,
	"cycle_months" integer NOT NULL,
	"seed_reading" integer NOT NULL,
	"seed_reading_on" date,
	"outstanding" bigint DEFAULT 0 NOT NULL,
	"records_from" timestamp with time zone DEFAULT 'epoch' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "office_actions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "office_actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp with time zone NOT NULL,
	"operator" text NOT NULL,
	"action" text NOT NULL,
	"outcome" text NOT NULL,
	"detail" text
);
--> statement-breakpoint
CREATE TABLE "bills" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"bill_no" text NOT NULL,
	"customer_no" text NOT NULL,
	"source" text NOT NULL,
	"period_from" date NOT NULL,
	"period_to" date NOT NULL,
	"issued_on" date NOT NULL,
	"due_date" date NOT NULL,
	"open_reading" integer NOT NULL,
	"close_reading" integer NOT NULL,
	"scm" numeric(15, 3) NOT NULL,
	"lines" jsonb NOT NULL,
	"total" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"paid" bigint DEFAULT 0 NOT NULL,
	"voided_at" timestamp with time zone,
	"replaced_by" uuid,
	CONSTRAINT "bills_bill_no_unique" UNIQUE("bill_no")
);
--> statement-breakpoint
CREATE TABLE "road_network" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"attribution" text NOT NULL,
	"roads" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stations" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"hours" text DEFAULT '' NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"withdrawn_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "complaints" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reference" text NOT NULL,
	"kind" text NOT NULL,
	"customer_no" text,
	"station_id" text,
	"by_user_id" uuid,
	"category" text NOT NULL,
	"text" text NOT NULL,
	"about" text DEFAULT '' NOT NULL,
	"photo_id" uuid,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "complaints_reference_unique" UNIQUE("reference"),
	CONSTRAINT "complaints_png_has_account" CHECK ((kind = 'png') = (customer_no is not null))
);
--> statement-breakpoint
CREATE TABLE "connection_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reference" text NOT NULL,
	"name" text NOT NULL,
	"mobile" text NOT NULL,
	"address" text NOT NULL,
	"pincode" text NOT NULL,
	"segment" text NOT NULL,
	"language" text NOT NULL,
	"status" text NOT NULL,
	"consented_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "connection_requests_reference_unique" UNIQUE("reference")
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"kind" text NOT NULL,
	"id" text NOT NULL,
	"language" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"published_at" date NOT NULL,
	"position" integer GENERATED ALWAYS AS IDENTITY (sequence name "articles_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"withdrawn_at" timestamp with time zone,
	CONSTRAINT "articles_kind_id_language_pk" PRIMARY KEY("kind","id","language")
);
--> statement-breakpoint
CREATE TABLE "emergency_contacts" (
	"id" text NOT NULL,
	"language" text NOT NULL,
	"area_code" text NOT NULL,
	"area_name" text NOT NULL,
	"label" text NOT NULL,
	"phone" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"position" integer NOT NULL,
	"withdrawn_at" timestamp with time zone,
	CONSTRAINT "emergency_contacts_id_language_pk" PRIMARY KEY("id","language")
);
--> statement-breakpoint
CREATE TABLE "exceptions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "exceptions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"subject" text NOT NULL,
	"customer_no" text NOT NULL,
	"detail" text NOT NULL,
	"raised_at" timestamp with time zone NOT NULL,
	"resolved_at" timestamp with time zone,
	CONSTRAINT "exceptions_kind_subject_unique" UNIQUE("kind","subject")
);
--> statement-breakpoint
CREATE TABLE "feed_versions" (
	"feed" text PRIMARY KEY NOT NULL,
	"version" uuid DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"body_hash" text NOT NULL,
	"created_id" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quotas" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "allocations" (
	"source_id" uuid NOT NULL,
	"bill_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	CONSTRAINT "allocations_source_id_bill_id_pk" PRIMARY KEY("source_id","bill_id"),
	CONSTRAINT "allocations_positive" CHECK (amount > 0)
);
--> statement-breakpoint
CREATE TABLE "credits" (
	"source_id" uuid PRIMARY KEY NOT NULL,
	"customer_no" text NOT NULL,
	"named_bill_id" uuid,
	"amount" bigint NOT NULL,
	"received_at" timestamp with time zone NOT NULL,
	CONSTRAINT "credits_positive" CHECK (amount > 0)
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"source_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"customer_no" text NOT NULL,
	"amount" bigint NOT NULL,
	"effective_on" date NOT NULL,
	"posted_at" timestamp with time zone NOT NULL,
	CONSTRAINT "ledger_entries_source_id_kind_pk" PRIMARY KEY("source_id","kind")
);
--> statement-breakpoint
CREATE TABLE "meter_changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "meter_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"customer_no" text NOT NULL,
	"changed_on" date NOT NULL,
	"old_meter_final" integer NOT NULL,
	"new_meter_start" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "meter_readings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"customer_no" text NOT NULL,
	"value" integer NOT NULL,
	"photo_id" uuid,
	"submitted_at" timestamp with time zone NOT NULL,
	"bill_id" uuid NOT NULL,
	CONSTRAINT "meter_readings_one_a_bill" UNIQUE("bill_id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reference" text NOT NULL,
	"provider_ref" text,
	"receipt_no" text,
	"customer_no" text NOT NULL,
	"bill_id" uuid,
	"service_request_id" uuid,
	"amount" bigint NOT NULL,
	"status" text NOT NULL,
	"channel" text NOT NULL,
	"by_user_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"paid_at" timestamp with time zone,
	"payer_hash" text,
	"language" text,
	"page_url" text,
	"failure" text,
	"ask_at" timestamp with time zone,
	"released_at" timestamp with time zone,
	"refund" text,
	"refund_started_at" timestamp with time zone,
	CONSTRAINT "payments_reference_unique" UNIQUE("reference"),
	CONSTRAINT "payments_provider_ref_unique" UNIQUE("provider_ref"),
	CONSTRAINT "payments_receipt_no_unique" UNIQUE("receipt_no"),
	CONSTRAINT "payments_positive" CHECK (amount > 0)
);
--> statement-breakpoint
CREATE TABLE "contact_changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "contact_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"customer_no" text NOT NULL,
	"kind" text NOT NULL,
	"old_value" text,
	"new_value" text,
	"reason" text NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guest_invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"customer_no" text NOT NULL,
	"invited_by" uuid NOT NULL,
	"target" text NOT NULL,
	"status" text NOT NULL,
	"guest_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"accepted_at" timestamp with time zone,
	"ended_at" timestamp with time zone,
	CONSTRAINT "guest_invites_customerNo_target_unique" UNIQUE("customer_no","target")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uploaded_by" uuid,
	"erased_with" uuid,
	"digest" text NOT NULL,
	"jpeg" "bytea" NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL,
	"is_attached" boolean DEFAULT false NOT NULL,
	CONSTRAINT "photos_once_a_user" UNIQUE("uploaded_by","digest")
);
--> statement-breakpoint
CREATE TABLE "rates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"code" text NOT NULL,
	"segment" text,
	"label" text NOT NULL,
	"label_gu" text,
	"label_hi" text,
	"unit" text NOT NULL,
	"price" numeric(14, 4) NOT NULL,
	"effective_from" date NOT NULL,
	CONSTRAINT "rates_one_per_day" UNIQUE NULLS NOT DISTINCT("code","segment","effective_from")
);
--> statement-breakpoint
CREATE TABLE "service_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reference" text NOT NULL,
	"customer_no" text NOT NULL,
	"type" text NOT NULL,
	"status" text NOT NULL,
	"fee" bigint NOT NULL,
	"fee_lines" jsonb NOT NULL,
	"preferred_date" date NOT NULL,
	"visit_date" date,
	"note" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "service_requests_reference_unique" UNIQUE("reference")
);
--> statement-breakpoint
CREATE TABLE "timeline_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "timeline_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"subject_id" uuid NOT NULL,
	"status" text NOT NULL,
	"note" text,
	"date" date,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "updates" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "updates_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"customer_no" text,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"status" text NOT NULL,
	"reference" text,
	"amount" bigint,
	"date" date,
	"created_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"slot_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempts" integer NOT NULL,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"mobile" text,
	"email" text,
	"language" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"deletion_requested_at" timestamp with time zone,
	CONSTRAINT "users_mobile_unique" UNIQUE("mobile"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "account_links" ADD CONSTRAINT "account_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_links" ADD CONSTRAINT "account_links_customer_no_accounts_customer_no_fk" FOREIGN KEY ("customer_no") REFERENCES "public"."accounts"("customer_no") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_customer_no_accounts_customer_no_fk" FOREIGN KEY ("customer_no") REFERENCES "public"."accounts"("customer_no") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_customer_no_accounts_customer_no_fk" FOREIGN KEY ("customer_no") REFERENCES "public"."accounts"("customer_no") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_station_id_stations_id_fk" FOREIGN KEY ("station_id") REFERENCES "public"."stations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_by_user_id_users_id_fk" FOREIGN KEY ("by_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_changes" ADD CONSTRAINT "meter_changes_customer_no_accounts_customer_no_fk" FOREIGN KEY ("customer_no") REFERENCES "public"."accounts"("customer_no") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_readings" ADD CONSTRAINT "meter_readings_customer_no_accounts_customer_no_fk" FOREIGN KEY ("customer_no") REFERENCES "public"."accounts"("customer_no") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_readings" ADD CONSTRAINT "meter_readings_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meter_readings" ADD CONSTRAINT "meter_readings_bill_id_bills_id_fk" FOREIGN KEY ("bill_id") REFERENCES "public"."bills"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_customer_no_accounts_customer_no_fk" FOREIGN KEY ("customer_no") REFERENCES "public"."accounts"("customer_no") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_bill_id_bills_id_fk" FOREIGN KEY ("bill_id") REFERENCES "public"."bills"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_service_request_id_service_requests_id_fk" FOREIGN KEY ("service_request_id") REFERENCES "public"."service_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_by_user_id_users_id_fk" FOREIGN KEY ("by_user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_changes" ADD CONSTRAINT "contact_changes_customer_no_accounts_customer_no_fk" FOREIGN KEY ("customer_no") REFERENCES "public"."accounts"("customer_no") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guest_invites" ADD CONSTRAINT "guest_invites_customer_no_accounts_customer_no_fk" FOREIGN KEY ("customer_no") REFERENCES "public"."accounts"("customer_no") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guest_invites" ADD CONSTRAINT "guest_invites_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guest_invites" ADD CONSTRAINT "guest_invites_guest_id_users_id_fk" FOREIGN KEY ("guest_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_erased_with_users_id_fk" FOREIGN KEY ("erased_with") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_customer_no_accounts_customer_no_fk" FOREIGN KEY ("customer_no") REFERENCES "public"."accounts"("customer_no") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "updates" ADD CONSTRAINT "updates_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "account_links_customer_no_index" ON "account_links" USING btree ("customer_no");--> statement-breakpoint
CREATE UNIQUE INDEX "account_links_one_owner" ON "account_links" USING btree ("customer_no") WHERE role = 'owner';--> statement-breakpoint
CREATE INDEX "bills_customer_no_period_to_index" ON "bills" USING btree ("customer_no","period_to");--> statement-breakpoint
CREATE INDEX "bills_unpaid" ON "bills" USING btree ("customer_no") WHERE voided_at is null and paid < total;--> statement-breakpoint
CREATE INDEX "complaints_customer_no_index" ON "complaints" USING btree ("customer_no");--> statement-breakpoint
CREATE INDEX "complaints_by_user_id_index" ON "complaints" USING btree ("by_user_id");--> statement-breakpoint
CREATE INDEX "complaints_photo_id_index" ON "complaints" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "connection_requests_mobile_index" ON "connection_requests" USING btree ("mobile");--> statement-breakpoint
CREATE INDEX "allocations_bill_id_index" ON "allocations" USING btree ("bill_id");--> statement-breakpoint
CREATE INDEX "credits_customer_no_index" ON "credits" USING btree ("customer_no");--> statement-breakpoint
CREATE INDEX "ledger_entries_customer_no_index" ON "ledger_entries" USING btree ("customer_no");--> statement-breakpoint
CREATE INDEX "meter_changes_customer_no_index" ON "meter_changes" USING btree ("customer_no");--> statement-breakpoint
CREATE INDEX "meter_readings_submitted_at_index" ON "meter_readings" USING btree ("submitted_at");--> statement-breakpoint
CREATE INDEX "meter_readings_photo_id_index" ON "meter_readings" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "payments_customer_no_created_at_index" ON "payments" USING btree ("customer_no","created_at");--> statement-breakpoint
CREATE INDEX "payments_by_time" ON "payments" USING btree (coalesce(paid_at, created_at));--> statement-breakpoint
CREATE INDEX "payments_open" ON "payments" USING btree ("customer_no") WHERE status in ('initiated', 'pending');--> statement-breakpoint
CREATE INDEX "payments_ask_at_index" ON "payments" USING btree ("ask_at") WHERE ask_at is not null;--> statement-breakpoint
CREATE INDEX "payments_service_request_id_index" ON "payments" USING btree ("service_request_id") WHERE service_request_id is not null;--> statement-breakpoint
CREATE INDEX "payments_by_user_id_index" ON "payments" USING btree ("by_user_id") WHERE by_user_id is not null;--> statement-breakpoint
CREATE INDEX "guest_invites_target_index" ON "guest_invites" USING btree ("target");--> statement-breakpoint
CREATE INDEX "guest_invites_guest_id_index" ON "guest_invites" USING btree ("guest_id");--> statement-breakpoint
CREATE INDEX "guest_invites_invited_by_index" ON "guest_invites" USING btree ("invited_by");--> statement-breakpoint
CREATE INDEX "photos_erased_with_index" ON "photos" USING btree ("erased_with");--> statement-breakpoint
CREATE INDEX "photos_unattached" ON "photos" USING btree ("uploaded_at") WHERE not is_attached;--> statement-breakpoint
CREATE INDEX "service_requests_customer_no_index" ON "service_requests" USING btree ("customer_no");--> statement-breakpoint
CREATE UNIQUE INDEX "service_requests_one_open" ON "service_requests" USING btree ("customer_no","type") WHERE status not in ('completed', 'cancelled');--> statement-breakpoint
CREATE INDEX "timeline_entries_subject_id_index" ON "timeline_entries" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "updates_user_id_id_index" ON "updates" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "updates_unread" ON "updates" USING btree ("user_id","id") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");
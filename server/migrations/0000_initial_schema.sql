CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "suspensions" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"suspended_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "suspensions_user_id_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"role" text DEFAULT 'user' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "entitlement_challenges" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"source" text NOT NULL,
	"granted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchase_seats" (
	"purchase_hash" text NOT NULL,
	"address_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone,
	CONSTRAINT "purchase_seats_purchase_hash_address_hash_pk" PRIMARY KEY("purchase_hash","address_hash")
);
--> statement-breakpoint
CREATE TABLE "limit_uses" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "limit_uses_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"key" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "request_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "orphaned_directories" (
	"path" text PRIMARY KEY NOT NULL,
	"marked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "properties" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"street" text NOT NULL,
	"city" text NOT NULL,
	"region" text NOT NULL,
	"postal_code" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"place_id" text,
	"status" text DEFAULT 'active' NOT NULL,
	"import_key" text NOT NULL,
	"moderator_features" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "properties_import_key_unique" UNIQUE("import_key")
);
--> statement-breakpoint
CREATE TABLE "property_maps" (
	"id" uuid PRIMARY KEY NOT NULL,
	"property_id" uuid NOT NULL,
	"image_path" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"source_upload_id" uuid,
	"is_current" boolean NOT NULL,
	"pins" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lookup_logs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"res_id" text NOT NULL,
	"found" boolean DEFAULT false NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "resident_profiles" (
	"res_id" text PRIMARY KEY NOT NULL,
	"first_name" text NOT NULL,
	"street" text NOT NULL,
	"city" text,
	"region" text,
	"postal_code" text,
	"phone" text NOT NULL,
	"unit_number" text NOT NULL,
	"building_number" text,
	"unit_floor" integer,
	"gate_code" text,
	"delivery_notes" text,
	"property_id" uuid,
	"active" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"user_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	"last_opened_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favorites_user_id_property_id_pk" PRIMARY KEY("user_id","property_id")
);
--> statement-breakpoint
ALTER TABLE "favorites" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"text" text NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notes_one_per_property" UNIQUE("user_id","property_id"),
	CONSTRAINT "notes_length" CHECK (char_length(text) <= 2000)
);
--> statement-breakpoint
ALTER TABLE "notes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "search_entries" (
	"property_id" uuid PRIMARY KEY NOT NULL,
	"spot" "point" NOT NULL,
	"terms" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_words" (
	"word" text PRIMARY KEY NOT NULL,
	"typo_keys" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "survey_tallies" (
	"property_id" uuid PRIMARY KEY NOT NULL,
	"survey_count" integer NOT NULL,
	"answer_totals" integer[] NOT NULL,
	"feature_votes" jsonb NOT NULL,
	"ages_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "surveys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"property_id" uuid NOT NULL,
	"answers" smallint[] NOT NULL,
	"features_seen" text[] DEFAULT '{}' NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"counts_until" timestamp (3) with time zone NOT NULL,
	"is_latest" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "decisions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "decisions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"moderator_id" uuid,
	"action" text NOT NULL,
	"property_id" uuid,
	"upload_id" uuid,
	"map_id" uuid,
	"detail" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"property_id" uuid,
	"new_name" text,
	"new_address" text,
	"comment" text,
	"lat" double precision,
	"lng" double precision,
	"image_path" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"reject_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspensions" ADD CONSTRAINT "suspensions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlement_challenges" ADD CONSTRAINT "entitlement_challenges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "property_maps" ADD CONSTRAINT "property_maps_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lookup_logs" ADD CONSTRAINT "lookup_logs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "resident_profiles" ADD CONSTRAINT "resident_profiles_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "survey_tallies" ADD CONSTRAINT "survey_tallies_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "surveys" ADD CONSTRAINT "surveys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "surveys" ADD CONSTRAINT "surveys_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_upload_id_uploads_id_fk" FOREIGN KEY ("upload_id") REFERENCES "public"."uploads"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchase_seats_address_hash_index" ON "purchase_seats" USING btree ("address_hash");--> statement-breakpoint
CREATE INDEX "limit_uses_key_expires_at_index" ON "limit_uses" USING btree ("key","expires_at");--> statement-breakpoint
CREATE INDEX "properties_hidden_index" ON "properties" USING btree ("updated_at") WHERE status = 'hidden';--> statement-breakpoint
CREATE INDEX "property_maps_property_id_index" ON "property_maps" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "property_maps_source_upload_id_index" ON "property_maps" USING btree ("source_upload_id");--> statement-breakpoint
CREATE UNIQUE INDEX "property_maps_one_current" ON "property_maps" USING btree ("property_id") WHERE is_current;--> statement-breakpoint
CREATE INDEX "property_maps_newly_mapped" ON "property_maps" USING btree ("added_at") WHERE is_current;--> statement-breakpoint
CREATE INDEX "lookup_logs_res_id_at_index" ON "lookup_logs" USING btree ("res_id","at");--> statement-breakpoint
CREATE INDEX "lookup_logs_user_id_index" ON "lookup_logs" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "search_entries_spot_index" ON "search_entries" USING gist ("spot");--> statement-breakpoint
CREATE INDEX "search_entries_terms_index" ON "search_entries" USING gin ("terms");--> statement-breakpoint
CREATE INDEX "search_words_typo_keys_index" ON "search_words" USING gin ("typo_keys") WITH (fastupdate=false);--> statement-breakpoint
CREATE INDEX "surveys_user_id_index" ON "surveys" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "surveys_one_latest" ON "surveys" USING btree ("property_id","user_id") WHERE is_latest;--> statement-breakpoint
CREATE INDEX "decisions_moderator_id_index" ON "decisions" USING btree ("moderator_id");--> statement-breakpoint
CREATE INDEX "decisions_property_id_index" ON "decisions" USING btree ("property_id");--> statement-breakpoint
CREATE INDEX "decisions_upload_id_index" ON "decisions" USING btree ("upload_id");--> statement-breakpoint
CREATE INDEX "uploads_user_id_created_at_index" ON "uploads" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "uploads_pending_index" ON "uploads" USING btree ("created_at","id") WHERE status = 'pending';--> statement-breakpoint
CREATE POLICY "own_favorites" ON "favorites" AS PERMISSIVE FOR ALL TO public USING (user_id = nullif(current_setting('whichdoor.user_id', true), '')::uuid) WITH CHECK (user_id = nullif(current_setting('whichdoor.user_id', true), '')::uuid);--> statement-breakpoint
CREATE POLICY "own_notes" ON "notes" AS PERMISSIVE FOR ALL TO public USING (user_id = nullif(current_setting('whichdoor.user_id', true), '')::uuid) WITH CHECK (user_id = nullif(current_setting('whichdoor.user_id', true), '')::uuid);
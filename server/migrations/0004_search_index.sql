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
ALTER TABLE "search_entries" ADD CONSTRAINT "search_entries_property_id_properties_id_fk" FOREIGN KEY ("property_id") REFERENCES "public"."properties"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "search_entries_spot_index" ON "search_entries" USING gist ("spot");--> statement-breakpoint
CREATE INDEX "search_entries_terms_index" ON "search_entries" USING gin ("terms");--> statement-breakpoint
CREATE INDEX "search_words_typo_keys_index" ON "search_words" USING gin ("typo_keys") WITH (fastupdate=false);
ALTER TABLE "loose_folders" RENAME TO "orphaned_directories";--> statement-breakpoint
ALTER TABLE "orphaned_directories" RENAME COLUMN "since" TO "marked_at";

-- Every request writes to this table, and its rows need not survive a crash, so it skips the WAL.
ALTER TABLE "request_counts" SET UNLOGGED;

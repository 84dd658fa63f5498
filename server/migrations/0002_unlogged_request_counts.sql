-- Written on every request and worth nothing after a crash, so it skips the write-ahead log.
ALTER TABLE "request_counts" SET UNLOGGED;

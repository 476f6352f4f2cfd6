-- Every request counts a hit, and need not wait for the disk to do so. A crash
-- of the database empties the table, which only starts each allowance afresh.
ALTER TABLE "rate_limits" SET UNLOGGED;

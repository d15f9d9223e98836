-- Every AI request updates its tier's spend counter. In a logged table those updates would queue behind
-- one WAL flush each. The cost is that a PostgreSQL crash or failover resets the counters.
ALTER TABLE "rate_limits" SET UNLOGGED;
